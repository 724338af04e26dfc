import type { ReactElement } from 'react';

import { findFertilityOutlook } from '@/domain/conceive/fertilityStage';
import { BestDaysCard } from '@/features/conceive/BestDaysCard';
import { ConceiveRows, PregnancyTestRow } from '@/features/conceive/ConceiveRows';
import { DailySignTiles } from '@/features/conceive/DailySignTiles';
import { FertilityOverview } from '@/features/conceive/FertilityOverview';
import { ContraceptionCard } from '@/features/contraception/ContraceptionCard';
import { CourseWheel } from '@/features/contraception/CourseWheel';
import { ConfidenceBadge } from '@/features/cycle/ConfidenceBadge';
import { CycleActions } from '@/features/cycle/CycleActions';
import { CycleOverview } from '@/features/cycle/CycleOverview';
import { CycleTitle } from '@/features/cycle/CycleTitle';
import { FertileWindowRow } from '@/features/cycle/FertileWindowRow';
import { TodaySummaryCard } from '@/features/dayLog/TodaySummaryCard';
import { ModeChip } from '@/features/modes/ModeChip';
import { BleedingAfterMarkerNotice } from '@/features/perimenopause/BleedingAfterMarkerNotice';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Screen } from '@/ui/screen/Screen';

import { CycleInsightCards } from './CycleInsightCards';
import { HomeFooter } from './HomeFooter';
import { HomeNotices } from './HomeNotices';

export function ConceiveHome(): ReactElement {
  const today = useToday();
  const analysis = useCycleAnalysis();
  const outlook = findFertilityOutlook(analysis);
  const cycle = analysis.cycles.at(-1);
  const ovulation = analysis.status !== 'stale' && cycle?.fertileWindow ? cycle.ovulation : null;
  const isPastFertileWindow = analysis.status !== 'current' || today > (cycle?.fertileWindow?.endDate ?? today);
  return (
    <Screen glow="fertile">
      <CycleTitle accessory={<ModeChip />} />
      <BleedingAfterMarkerNotice />
      {outlook ? (
        <>
          <FertilityOverview outlook={outlook} badge={<ConfidenceBadge />} />
          <CycleActions />
        </>
      ) : (
        <CycleOverview courseWheel={<CourseWheel />} />
      )}
      <HomeNotices />
      <ContraceptionCard />
      {isPastFertileWindow && <PregnancyTestRow />}
      <DailySignTiles />
      {ovulation ? <BestDaysCard ovulation={ovulation} /> : <FertileWindowRow />}
      {!isPastFertileWindow && <PregnancyTestRow />}
      <ConceiveRows />
      <CycleInsightCards />
      <TodaySummaryCard />
      <HomeFooter />
    </Screen>
  );
}
