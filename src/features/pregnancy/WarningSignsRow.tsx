import type { ReactElement } from 'react';

import { areWarningSignsRelevant, hasBabyInFirstYear } from '@/domain/pregnancy/warningSigns';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { WarningSignsLink } from '@/ui/pregnancy/WarningSignsLink';

export function WarningSignsRow(): ReactElement | null {
  const history = useCycleHistory();
  const today = useToday();
  // A deleted pregnancy leaves no date to count from, only the wait for the next period.
  const isAwaitingPeriod = useCycleAnalysis().pauseReason === 'afterPregnancy';
  if (!isAwaitingPeriod && !areWarningSignsRelevant(history, today)) {
    return null;
  }
  const { mode } = history.profile;
  if (mode === 'pregnancy') {
    return <WarningSignsLink topic="pregnancy" />;
  }
  const isBabyShown = mode === 'postpartum' && hasBabyInFirstYear(history.babies, today);
  return <WarningSignsLink topic={isBabyShown ? 'infant' : 'recovery'} />;
}
