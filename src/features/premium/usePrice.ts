import { useEffect, useState } from 'react';

import { PREMIUM_PRODUCT_CODE } from '@/domain/premium/entitlement';
import type { PriceResult } from '@/services/PaymentProvider';
import { useServices } from '@/services/ServicesContext';

import { type TimeoutResult, watchStoreRequest } from './watchStoreRequest';

type PriceState = PriceResult | TimeoutResult | { status: 'loading' };

/** The store's own localized price of Premium. */
export function usePrice(): { price: PriceState; reloadPrice: () => void } {
  const { clock, paymentProvider } = useServices();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(
    () => watchStoreRequest(clock, paymentProvider.fetchPrice(PREMIUM_PRODUCT_CODE), setPrice),
    [clock, paymentProvider, retryCount],
  );

  function reloadPrice(): void {
    setPrice({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }
  return { price, reloadPrice };
}
