import type { ReactElement } from 'react';

import { ContraceptionCard } from '@/features/contraception/ContraceptionCard';
import { CourseWheel } from '@/features/contraception/CourseWheel';
import { CycleOverview } from '@/features/cycle/CycleOverview';
import { CycleTitle } from '@/features/cycle/CycleTitle';
import { FertileWindowRow } from '@/features/cycle/FertileWindowRow';
import { TodaySummaryCard } from '@/features/dayLog/TodaySummaryCard';
import { ModeChip } from '@/features/modes/ModeChip';
import { BleedingAfterMarkerNotice } from '@/features/perimenopause/BleedingAfterMarkerNotice';
import { Screen } from '@/ui/screen/Screen';

import { CycleInsightCards } from './CycleInsightCards';
import { HomeFooter } from './HomeFooter';
import { HomeNotices } from './HomeNotices';

export function CycleHome(): ReactElement {
  return (
    <Screen glow="accent">
      <CycleTitle accessory={<ModeChip />} />
      <BleedingAfterMarkerNotice />
      <CycleOverview courseWheel={<CourseWheel />} />
      <HomeNotices />
      <ContraceptionCard />
      <CycleInsightCards />
      <TodaySummaryCard />
      <FertileWindowRow />
      <HomeFooter />
    </Screen>
  );
}
