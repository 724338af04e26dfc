import { useLingui } from '@lingui/react/macro';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isCompletedCycle } from '@/domain/cycle/cycleKinds';
import { getYear } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';

/** The dates of `cycle`. The last date carries its year unless that is the current year. */
export function useCycleDatesText(cycle: Cycle): string {
  const { t } = useLingui();
  const { formatDate, formatDateRange } = useFormats();
  const isThisYear = getYear(useToday()) === getYear(cycle.endDate ?? cycle.startDate);
  if (!isCompletedCycle(cycle)) {
    const date = formatDate(cycle.startDate, isThisYear ? 'short' : 'shortWithYear');
    return t`Since ${date}`;
  }
  return isThisYear
    ? formatDateRange(cycle)
    : `${formatDate(cycle.startDate, 'short')} – ${formatDate(cycle.endDate, 'shortWithYear')}`;
}
