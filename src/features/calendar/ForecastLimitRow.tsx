import { useLingui } from '@lingui/react/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { FORECAST_MONTH_COUNT } from '@/domain/cycle/buildForecast';
import { isPeriodOverdue } from '@/domain/cycle/isPeriodOverdue';
import type { LocalDate } from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useVisiblePredictions } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';
import { LockedRow } from '@/ui/LockedRow';

/** Says why days up to `endDate` have no predictions, so that a blank month does not read as "no period". */
export function ForecastLimitRow({ endDate }: { endDate: LocalDate }): ReactElement | null {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const today = useToday();
  const { predictions, pauseReason, status } = useCycleAnalysis();
  const firstLockedPrediction = predictions[useVisiblePredictions().length];
  if (endDate < today || status === 'empty') {
    return null;
  }
  if (predictions.length === 0 || isPeriodOverdue(status)) {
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
  const horizonDate = addMonths(today, FORECAST_MONTH_COUNT);
  if (endDate > horizonDate) {
    const date = formatDate(horizonDate, 'longWithYear');
    return (
      <ListRow
        icon={Info}
        tone="neutral"
        title={t`Predictions end on ${date}`}
        subtitle={t`They reach 12 months ahead.`}
      />
    );
  }
  return null;
}
