import { z } from 'zod';

export const calendarLinkSchema = z.strictObject({
  isEnabled: z.boolean().default(false),
  includesFertileWindows: z.boolean().default(false),
  /** The account that the user consented to. */
  account: z.strictObject({ id: z.string(), name: z.string(), isOnDevice: z.boolean() }).optional(),
  /** Remains set after sync is turned off, until the calendar has been deleted. */
  deviceCalendarId: z.string().optional(),
  /** The title that the app last wrote. A title that the user chose stays until this one changes. */
  calendarTitle: z.string().optional(),
  /** The events that the app created. It deletes no others. */
  eventIds: z.array(z.string()).default([]),
  /** Why the last synchronization was incomplete. */
  problem: z.enum(['permissionRevoked', 'calendarDeleted', 'writeFailed']).optional(),
});

export type CalendarLink = z.infer<typeof calendarLinkSchema>;
