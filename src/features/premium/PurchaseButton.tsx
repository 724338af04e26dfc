import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/forms/FieldError';

import { usePrice } from './usePrice';

type PurchaseButtonProps = { isBusy: boolean; onPress: () => void };

/** Offers the purchase only once the store has named its price. */
export function PurchaseButton({ isBusy, onPress }: PurchaseButtonProps): ReactElement {
  const { t } = useLingui();
  const { price, reloadPrice } = usePrice();

  if (isBusy || price.status === 'loading') {
    return <Button label={t`Waiting for the store…`} isBusy onPress={onPress} />;
  }
  if (price.status === 'available') {
    const { displayPrice } = price;
    return <Button label={t`Buy once for ${displayPrice}`} onPress={onPress} />;
  }
  const message =
    price.status === 'unavailable'
      ? t`Check that you’re signed in to the store and that this phone allows purchases.`
      : t`Can’t reach the store to get the price. Check your connection.`;
  return (
    <>
      <FieldError message={message} />
      <Button label={t`Try again`} onPress={reloadPrice} />
    </>
  );
}
