import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';

/** `id` names the notice and its occurrence, such as `longBleeding:2027-03-01`. `date` is the day of dismissal. */
export const noticeDismissalSchema = z.strictObject({
  id: z.string().min(1),
  date: localDateSchema,
});

export type NoticeDismissal = z.infer<typeof noticeDismissalSchema>;
