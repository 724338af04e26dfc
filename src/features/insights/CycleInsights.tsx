import { useLingui } from '@lingui/react/macro';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useIsPremium, useProfile } from '@/storage/readHooks';
import { AddPeriodDatesButton } from '@/ui/dayLog/AddPeriodDatesButton';
import { DeferredContent } from '@/ui/DeferredContent';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/Section';

import { ForecastLinks } from './ForecastLinks';
import { CycleHistoryLink } from './history/CycleHistoryLink';
import { RecentCycles } from './history/RecentCycles';
import { CycleDaySection } from './trends/CycleDaySection';
import { CycleLengthCard } from './trends/CycleLengthCard';
import { LockedTrends } from './trends/LockedTrends';
import { PatternSection } from './trends/PatternSection';
import { UsualLengths } from './UsualLengths';

function FullInsights(): ReactElement {
  return useIsPremium() ? (
    <>
      <UsualLengths />
      <CycleLengthCard />
      <PatternSection />
      <DeferredContent>
        <CycleDaySection />
        <RecentCycles />
        <ForecastLinks />
      </DeferredContent>
    </>
  ) : (
    <>
      <UsualLengths />
      <RecentCycles />
      <DeferredContent>
        <ForecastLinks />
        <LockedTrends />
      </DeferredContent>
    </>
  );
}

function EmptyInsights(): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={ChartLine}
      title={t`Insights start with a period`}
      message={t`Add the periods you remember to see your usual lengths and how each cycle compares.`}
    >
      <AddPeriodDatesButton />
    </EmptyState>
  );
}

/** The whole Insights tab in cycle mode, and a section after that mode's own in every other mode. */
export function CycleInsights(): ReactElement | null {
  const { t } = useLingui();
  const { mode } = useProfile();
  const hasCycles = useCycleAnalysis().cycles.length > 0;
  if (mode === 'cycle') {
    return hasCycles ? <FullInsights /> : <EmptyInsights />;
  }
  if (!hasCycles) {
    return null;
  }
  const isBrief = mode === 'pregnancy' || mode === 'postpartum';
  return <Section title={t`Your cycles`}>{isBrief ? <CycleHistoryLink /> : <FullInsights />}</Section>;
}
