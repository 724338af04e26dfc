import { useLingui } from '@lingui/react/macro';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isCompletedCycle } from '@/domain/cycle/cyclePredicates';
import { MAXIMUM_LONG_CYCLE_DAYS } from '@/domain/cycle/selectEligibleLengths';
import { isSameYear } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';

/** The dates of `cycle`. The last date carries its year unless that is the current year; over 180 days, both do. */
export function useCycleDatesText(cycle: Cycle): string {
  const { t } = useLingui();
  const { formatDate, formatDateRange } = useFormats();
  const isThisYear = isSameYear(useToday(), cycle.endDate ?? cycle.startDate);
  if (!isCompletedCycle(cycle)) {
    const date = formatDate(cycle.startDate, isThisYear ? 'short' : 'shortWithYear');
    return t`Since ${date}`;
  }
  if (cycle.lengthDays > MAXIMUM_LONG_CYCLE_DAYS) {
    return `${formatDate(cycle.startDate, 'shortWithYear')} – ${formatDate(cycle.endDate, 'shortWithYear')}`;
  }
  return isThisYear
    ? formatDateRange(cycle)
    : `${formatDate(cycle.startDate, 'short')} – ${formatDate(cycle.endDate, 'shortWithYear')}`;
}
