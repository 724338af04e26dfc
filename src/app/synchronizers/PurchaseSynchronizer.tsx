import { useEffect, useEffectEvent } from 'react';

import { PREMIUM_PRODUCT_CODE } from '@/domain/premium/entitlement';
import { useApplyPaymentResult } from '@/features/premium/useApplyPaymentResult';
import { usePurchaseCheck } from '@/features/premium/usePurchaseCheck';
import { useServices } from '@/services/ServicesContext';
import { useResumeEffect } from '@/services/useResumeEffect';

/** Unlocks Premium for a purchase that completes after its screen has closed, or while the app is not running. */
export function PurchaseSynchronizer(): null {
  const { paymentProvider } = useServices();
  const applyPaymentResult = useApplyPaymentResult();
  const checkPurchase = usePurchaseCheck();
  const handleResult = useEffectEvent(applyPaymentResult);
  const handleLaunch = useEffectEvent(checkPurchase);

  useEffect(() => {
    const removeListener = paymentProvider.addPurchaseListener(PREMIUM_PRODUCT_CODE, (result) => handleResult(result));
    void handleLaunch();
    return removeListener;
  }, [paymentProvider]);

  useResumeEffect(() => void checkPurchase());
  return null;
}
