import { z } from 'zod';

/** Every event that may leave the device. Parsing strips any other field. */
export const analyticsEventSchema = z.discriminatedUnion('name', [
  // The name of any other screen, such as the kick counter, would be health data.
  z.object({ name: z.literal('screen_view'), screen: z.enum(['home', 'calendar', 'insights', 'settings', 'premium']) }),
  z.object({ name: z.literal('premium_purchased') }),
  z.object({ name: z.literal('sync_enabled') }),
]);

export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;
export type AnalyticsScreenName = Extract<AnalyticsEvent, { name: 'screen_view' }>['screen'];
