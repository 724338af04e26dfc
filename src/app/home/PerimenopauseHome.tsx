import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ContraceptionCard } from '@/features/contraception/ContraceptionCard';
import { ConfidenceBadge } from '@/features/cycle/ConfidenceBadge';
import { PeriodButton } from '@/features/cycle/PeriodButton';
import { UnconfirmedBleedingNotice } from '@/features/cycle/UnconfirmedBleedingNotice';
import { TodaySummaryCard } from '@/features/dayLog/TodaySummaryCard';
import { ModeChip } from '@/features/modes/ModeChip';
import { BleedingAfterMarkerNotice } from '@/features/perimenopause/BleedingAfterMarkerNotice';
import { HotFlashCard } from '@/features/perimenopause/HotFlashCard';
import { MarkerExplanationCard } from '@/features/perimenopause/MarkerExplanationCard';
import { MarkerOverview } from '@/features/perimenopause/MarkerOverview';
import { NextPeriodCard } from '@/features/perimenopause/NextPeriodCard';
import { PerimenopauseActions } from '@/features/perimenopause/PerimenopauseActions';
import { WellbeingCards } from '@/features/perimenopause/WellbeingCards';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { CycleInsightCards } from './CycleInsightCards';
import { HomeFooter } from './HomeFooter';
import { HomeNotices } from './HomeNotices';

export function PerimenopauseHome(): ReactElement {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  return (
    <Screen glow="fertile">
      <PageTitle overline={formatDateTitle(today, 'longWithWeekday')} title={t`Today`} accessory={<ModeChip />} />
      <BleedingAfterMarkerNotice />
      <MarkerOverview />
      <PerimenopauseActions />
      <UnconfirmedBleedingNotice />
      <HomeNotices />
      <ContraceptionCard />
      <HotFlashCard />
      <WellbeingCards />
      <NextPeriodCard badge={<ConfidenceBadge />} action={<PeriodButton />} />
      <CycleInsightCards />
      <TodaySummaryCard />
      <MarkerExplanationCard />
      <HomeFooter />
    </Screen>
  );
}
