import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { AddPeriodDatesButton } from '@/ui/dayLog/AddPeriodDatesButton';
import { EmptyState } from '@/ui/EmptyState';

export function ForecastUnavailable(): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const { status, pauseReason, predictions } = useCycleAnalysis();
  if (pauseReason) {
    return <EmptyState icon={Moon} title={t`Predictions are paused`} message={i18n._(PAUSE_MESSAGES[pauseReason])} />;
  }
  if (status === 'empty') {
    return (
      <EmptyState
        icon={CalendarRange}
        title={t`No predictions yet`}
        message={t`One date is enough to start. Predictions get better with each cycle.`}
      >
        <AddPeriodDatesButton />
      </EmptyState>
    );
  }
  const expectedDate = predictions[0] && formatDate(predictions[0].startDate, 'longWithYear');
  return (
    <EmptyState
      icon={CalendarClock}
      title={expectedDate ? t`Expected ${expectedDate}` : t`No predictions for now`}
      message={t`Predictions start again when you log your next period.`}
    >
      <AddPeriodDatesButton />
    </EmptyState>
  );
}
