import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { PREMIUM_PRODUCT_CODE } from '@/domain/premium/entitlement';
import type { PaymentResult } from '@/services/PaymentProvider';
import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';

import { useApplyPaymentResult } from './useApplyPaymentResult';
import { type TimeoutResult, watchStoreRequest } from './watchStoreRequest';

export type PaymentAction = 'purchase' | 'restore';

export type PaymentAttempt = {
  action: PaymentAction;
  status: (PaymentResult | TimeoutResult)['status'] | 'inProgress';
};

type Payment = {
  attempt: PaymentAttempt | null;
  startAttempt: (action: PaymentAction) => void;
  clearAttempt: () => void;
};

export function usePayment(): Payment {
  const { clock, paymentProvider, randomSource } = useServices();
  const store = useStore();
  const applyPaymentResult = useApplyPaymentResult();
  const [attempt, setAttempt] = useState<PaymentAttempt | null>(null);
  // The second tap of a double tap can arrive before `attempt` has been rendered.
  const isInProgressRef = useRef(false);
  const stopWatchingRef = useRef<() => void>(null);

  // Finds a purchase that this install did not start, such as a redeemed code or one from before a reinstall.
  const handleResult = useEffectEvent(applyPaymentResult);
  useEffect(
    () => void paymentProvider.findPurchase(PREMIUM_PRODUCT_CODE).then((result) => handleResult(result)),
    [paymentProvider],
  );

  function startAttempt(action: PaymentAction): void {
    if (isInProgressRef.current) {
      return;
    }
    isInProgressRef.current = true;
    setAttempt({ action, status: 'inProgress' });
    void store.saveChanges([patchSettings('entitlement', { purchaseStartedAt: clock.getNow() })]);

    // The id is used once and never stored, so the store cannot link its account to analytics events.
    const request =
      action === 'purchase'
        ? paymentProvider.purchase(PREMIUM_PRODUCT_CODE, randomSource.createId())
        : paymentProvider.restorePurchase(PREMIUM_PRODUCT_CODE);
    void request.then(applyPaymentResult);

    stopWatchingRef.current?.();
    stopWatchingRef.current = watchStoreRequest(clock, request, ({ status }) => {
      isInProgressRef.current = false;
      setAttempt({ action, status });
    });
  }

  return { attempt, startAttempt, clearAttempt: () => setAttempt(null) };
}
