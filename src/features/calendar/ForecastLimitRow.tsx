import { useLingui } from '@lingui/react/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { isPeriodOverdue } from '@/domain/cycle/isPeriodOverdue';
import type { LocalDate } from '@/domain/dates/localDate';
import { PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useVisiblePredictions } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';
import { LockedRow } from '@/ui/LockedRow';

/** Says why days up to `endDate` have no predictions, so that a blank month does not read as "no period". */
export function ForecastLimitRow({ endDate }: { endDate: LocalDate }): ReactElement | null {
  const { t, i18n } = useLingui();
  const today = useToday();
  const { predictions, pauseReason, status } = useCycleAnalysis();
  const firstLockedPrediction = predictions[useVisiblePredictions().length];
  if (endDate < today) {
    return null;
  }
  if (pauseReason || isPeriodOverdue(status)) {
    const subtitle = pauseReason
      ? i18n._(PAUSE_MESSAGES[pauseReason])
      : t`They start again when you log your next period.`;
    return <ListRow icon={Info} tone="neutral" title={t`No predictions for now`} subtitle={subtitle} />;
  }
  if (firstLockedPrediction && firstLockedPrediction.startDate <= endDate) {
    return (
      <LockedRow
        icon={CalendarRange}
        title={t`Later periods`}
        subtitle={t`The free version predicts your next two periods.`}
      />
    );
  }
  return null;
}
