import { z } from 'zod';

/** The identifier of the non-consumable product in both stores. */
export const PREMIUM_PRODUCT_CODE = 'premium_lifetime';

export const entitlementSchema = z.strictObject({
  isPremium: z.boolean().default(false),
  purchaseReference: z.string().optional(),
});
