import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement, ReactNode } from 'react';

import { buildWheel } from '@/domain/cycle/buildWheel';
import { PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { EmptyState } from '@/ui/EmptyState';

import { CycleActions } from './CycleActions';
import { CycleWheel } from './CycleWheel';
import { FirstPeriodPrompt } from './FirstPeriodPrompt';
import { StaleLogNotice } from './StaleLogNotice';
import { UnconfirmedBleedingNotice } from './UnconfirmedBleedingNotice';

type CycleOverviewProps = {
  /** Shown on hormones when there is neither a pack nor a predicted bleed to draw. */
  courseWheel: ReactNode;
};

/** The wheel with its actions, or the empty or paused state in its position. */
export function CycleOverview({ courseWheel }: CycleOverviewProps): ReactElement {
  const { t, i18n } = useLingui();
  const analysis = useCycleAnalysis();
  const wheel = buildWheel(analysis, useToday());
  if (analysis.pauseReason) {
    return (
      <>
        <UnconfirmedBleedingNotice />
        <EmptyState
          icon={Moon}
          title={t`Predictions are paused`}
          message={i18n._(PAUSE_MESSAGES[analysis.pauseReason])}
        />
        <CycleActions />
      </>
    );
  }
  if (!wheel && !analysis.hormonalCourse) {
    return <FirstPeriodPrompt />;
  }
  return (
    <>
      <StaleLogNotice />
      {wheel ? <CycleWheel wheel={wheel} /> : courseWheel}
      <CycleActions />
    </>
  );
}
