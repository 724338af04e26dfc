import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/dates/localDate';
import { useProfile } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { ImportLayout } from './ImportLayout';
import { PeriodTimeline } from './PeriodTimeline';

type CompletionStepProps = {
  dayCount: number;
  periods: readonly DateRange[];
  isUndoing: boolean;
  onUndo: () => unknown;
};

export function CompletionStep({ dayCount, periods, isUndoing, onUndo }: CompletionStepProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { isOnboarded } = useProfile();
  const title = t`Your history is here`;
  useAnnouncement(title);

  function leaveImport(): void {
    // An import from the welcome screen precedes the disclaimer, which is the first onboarding step.
    navigation.dispatch(
      isOnboarded
        ? StackActions.popTo('Tabs', { screen: 'Today' })
        : StackActions.replace('Onboarding', { stepIndex: 0 }),
    );
  }

  return (
    <ImportLayout
      footer={
        <>
          <Button label={t`Continue`} isDisabled={isUndoing} onPress={leaveImport} />
          <Button label={t`Undo the import`} variant="text" isBusy={isUndoing} onPress={onUndo} />
        </>
      }
    >
      <EmptyState
        icon={Check}
        tone="fertile"
        title={title}
        message={t`${plural(dayCount, { one: '# day imported', other: '# days imported' })}`}
      />
      <PeriodTimeline periods={periods} />
      <Text variant="caption" color="textMuted" align="center">
        {t`Your log is encrypted here. The original file is still where you saved it, so delete it if others could see it.`}
      </Text>
    </ImportLayout>
  );
}
