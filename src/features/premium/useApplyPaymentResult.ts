import { useRecordEvent } from '@/services/AnalyticsContext';
import type { PaymentResult } from '@/services/PaymentProvider';
import { patchSettings } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';

/** Unlocks Premium for a paid `result`. It is idempotent, because one purchase can be reported more than once. */
export function useApplyPaymentResult(): (result: PaymentResult) => void {
  const store = useStore();
  const recordEvent = useRecordEvent();

  return (result) => {
    if (!('reference' in result) || store.getSettings('entitlement').isPremium) {
      return;
    }
    void store.saveChanges([patchSettings('entitlement', { isPremium: true, purchaseReference: result.reference })]);
    if (result.status === 'success') {
      recordEvent({ name: 'premium_purchased' });
    }
  };
}
