import type { ReactElement } from 'react';

import { areWarningSignsRelevant } from '@/domain/pregnancy/warningSigns';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { WarningSignsLink } from '@/ui/pregnancy/WarningSignsLink';

export function WarningSignsRow(): ReactElement | null {
  const history = useCycleHistory();
  const today = useToday();
  // A deleted pregnancy leaves no date to count from, only the wait for the next period.
  const isAwaitingPeriod = useCycleAnalysis().pauseReason === 'afterPregnancy';
  return isAwaitingPeriod || areWarningSignsRelevant(history, today) ? (
    <WarningSignsLink isPregnant={history.profile.mode === 'pregnancy'} />
  ) : null;
}
