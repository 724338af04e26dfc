import { z } from 'zod';

export const calendarLinkSchema = z.strictObject({
  isEnabled: z.boolean().default(false),
  includesFertileWindows: z.boolean().default(false),
  deviceCalendarId: z.string().optional(),
});
