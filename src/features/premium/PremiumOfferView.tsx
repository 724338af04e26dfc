import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { PremiumOverview } from './PremiumOverview';
import { PurchaseButton } from './PurchaseButton';
import type { PaymentAction, PaymentAttempt } from './usePayment';

type PremiumOfferViewProps = { attempt: PaymentAttempt | null; onStartAttempt: (action: PaymentAction) => void };

export function PremiumOfferView({ attempt, onStartAttempt }: PremiumOfferViewProps): ReactElement {
  const { t } = useLingui();
  const runningAction = attempt?.status === 'inProgress' ? attempt.action : null;
  return (
    <Screen
      title={t`Premium`}
      footer={
        <>
          {attempt?.status === 'cancelled' && (
            <Text role="alert" variant="captionStrong" align="center">{t`Canceled. Nothing was charged.`}</Text>
          )}
          <PurchaseButton isBusy={runningAction === 'purchase'} onPress={() => onStartAttempt('purchase')} />
          <Button
            label={t`Restore my purchase`}
            variant="text"
            isBusy={runningAction === 'restore'}
            onPress={() => onStartAttempt('restore')}
          />
        </>
      }
    >
      <PremiumOverview title={t`Premium, once and for good`} message={t`One payment. No subscription.`} />
      <Text variant="caption" color="textMuted" align="center">
        {t`Logging, reminders, backups, import, export and safety messages are free for everyone. The store never sees what you log.`}
      </Text>
    </Screen>
  );
}
