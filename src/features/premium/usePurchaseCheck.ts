import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { PREMIUM_PRODUCT_CODE } from '@/domain/premium/entitlement';
import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';

import { useApplyPaymentResult } from './useApplyPaymentResult';

// iOS reports a purchase that awaits approval as `notOwned`, so that status alone does not settle a request.
const APPROVAL_TIMEOUT_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

/** The returned function asks the store for the outcome of an unsettled purchase, and otherwise does not contact it. */
export function usePurchaseCheck(): () => Promise<void> {
  const { clock, paymentProvider } = useServices();
  const store = useStore();
  const applyPaymentResult = useApplyPaymentResult();

  return async () => {
    const { purchaseStartedAt } = store.getSettings('entitlement');
    if (purchaseStartedAt === undefined) {
      return;
    }
    const result = await paymentProvider.findPurchase(PREMIUM_PRODUCT_CODE);
    applyPaymentResult(result);
    const hasTimedOut = clock.getNow() - purchaseStartedAt >= APPROVAL_TIMEOUT_MILLISECONDS;
    // After `success` the transaction can still be unfinished, and the next check finishes it.
    const isSettled = result.status === 'alreadyOwned' || (result.status === 'notOwned' && hasTimedOut);
    const isLatestRequest = store.getSettings('entitlement').purchaseStartedAt === purchaseStartedAt;
    if (isSettled && isLatestRequest) {
      await store.saveChanges([patchSettings('entitlement', { purchaseStartedAt: undefined })]);
    }
  };
}
