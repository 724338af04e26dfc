import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { PaymentProblem } from './paymentProblems';
import { PaymentStages } from './PaymentStages';

type PaymentProblemViewProps = { problem: PaymentProblem; onRetry: () => void; onDismiss: () => void };

export function PaymentProblemView({ problem, onRetry, onDismiss }: PaymentProblemViewProps): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const title = i18n._(problem.title);
  useAnnouncement(title);

  const footer = problem.isRetryable ? (
    <>
      <Button label={t`Try again`} onPress={onRetry} />
      <Button label={t`Not now`} variant="text" onPress={onDismiss} />
    </>
  ) : (
    <Button label={t`Done`} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen title={t`Premium`} glow={problem.tone} footer={footer}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState icon={problem.icon} tone={problem.tone} title={title} message={i18n._(problem.message)} />
        <PaymentStages problem={problem} />
        <Text
          variant="caption"
          color="textMuted"
          align="center"
        >{t`Your entries and the free features aren’t affected.`}</Text>
      </Column>
    </Screen>
  );
}
