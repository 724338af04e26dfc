import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';

/** The identifier of the non-consumable product in both stores. */
export const PREMIUM_PRODUCT_CODE = 'premium_lifetime';

export const entitlementSchema = z.strictObject({
  isPremium: z.boolean().default(false),
  purchaseReference: z.string().optional(),
  /** When the user last asked to buy or restore. Absent once the store has settled that request. */
  purchaseStartedAt: instantSchema.optional(),
});
