import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useDataDeletion } from '@/services/DataDeletionContext';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';

import { DELETION_STEPS, DeletionStepList } from './DeletionStepList';

export function DeletionReportScreen({ route, navigation }: ScreenProps<'DeletionReport'>): ReactElement {
  const { t } = useLingui();
  const { isDeleting, startDeletion } = useDataDeletion();
  const { failedSteps, calendarId } = route.params;
  const attemptedSteps = DELETION_STEPS.filter((step) => step !== 'calendar' || calendarId !== undefined);
  const completedSteps = attemptedSteps.filter((step) => !failedSteps.includes(step));

  async function retryDeletion(): Promise<void> {
    if ((await startDeletion(calendarId)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t`Delete all data`}
      glow="warning"
      footer={<Button label={t`Try again`} isBusy={isDeleting} onPress={retryDeletion} />}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t`Something is left`}
        message={t`Your phone didn’t finish every step. Try again to delete the rest.`}
      />
      <DeletionStepList title={t`May still be on this phone`} steps={failedSteps} />
      {failedSteps.includes('calendar') && (
        <Notice
          tone="neutral"
          icon={CalendarDays}
          message={t`Allow calendar access and try again, or delete the calendar in your calendar app.`}
        />
      )}
      {completedSteps.length > 0 && <DeletionStepList title={t`Already deleted`} steps={completedSteps} isCompleted />}
    </Screen>
  );
}
