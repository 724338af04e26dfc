import { useRef, useState } from 'react';

import { PREMIUM_PRODUCT_CODE } from '@/domain/premium/entitlement';
import type { PaymentResult } from '@/services/PaymentProvider';
import { useServices } from '@/services/ServicesContext';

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
  const applyPaymentResult = useApplyPaymentResult();
  const [attempt, setAttempt] = useState<PaymentAttempt | null>(null);
  // The second tap of a double tap can arrive before `attempt` has been rendered.
  const isInProgressRef = useRef(false);
  const stopWatchingRef = useRef<() => void>(null);

  function startAttempt(action: PaymentAction): void {
    if (isInProgressRef.current) {
      return;
    }
    isInProgressRef.current = true;
    setAttempt({ action, status: 'inProgress' });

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
