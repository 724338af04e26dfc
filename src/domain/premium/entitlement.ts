import { z } from 'zod';

export const entitlementSchema = z.strictObject({
  isPremium: z.boolean().default(false),
  purchaseReference: z.string().optional(),
});
