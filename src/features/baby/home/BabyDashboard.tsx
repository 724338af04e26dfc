import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBabySelection } from '@/features/baby/babyHooks';
import { DayTotalRows } from '@/features/baby/DayTotalRows';
import { formatBabyAge, getBabyName } from '@/i18n/babyLabels';
import { useToday } from '@/services/TodayProvider';
import { Grid } from '@/ui/layout';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Section } from '@/ui/Section';

import { BabyStatusTabs } from './BabyStatusTabs';
import { BottleTile } from './BottleTile';
import { BreastTimerCard } from './BreastTimerCard';
import { DiaperTile } from './DiaperTile';
import { GrowthTile } from './GrowthTile';
import { SleepTile } from './SleepTile';
import { WeekTimelineCard } from './WeekTimelineCard';

// In a shorter window, a leading timeline card would push the logging controls out of view.
const LEADING_TIMELINE_MINIMUM_HEIGHT = 790;

type BabyDashboardProps = { titleAccessory: ReactNode; notices: ReactNode };

export function BabyDashboard({ titleAccessory, notices }: BabyDashboardProps): ReactElement | null {
  const { t, i18n } = useLingui();
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const { babies, selectedBaby: baby, selectBaby } = useBabySelection();
  if (!baby) {
    return null;
  }
  const hasSeveralBabies = babies.length > 1;
  const isTimelineLeading = !hasSeveralBabies && height / fontScale >= LEADING_TIMELINE_MINIMUM_HEIGHT;
  const timelineCard = <WeekTimelineCard baby={baby} />;
  return (
    <>
      <PageTitle
        overline={formatBabyAge(i18n, baby, today)}
        title={getBabyName(i18n, baby)}
        accessory={titleAccessory}
      />
      {hasSeveralBabies && <BabyStatusTabs babies={babies} selectedBabyId={baby.id} onSelect={selectBaby} />}
      {isTimelineLeading && timelineCard}
      <Grid>
        <BottleTile babyId={baby.id} />
        <DiaperTile babyId={baby.id} />
        <SleepTile babyId={baby.id} />
        <GrowthTile baby={baby} />
      </Grid>
      <BreastTimerCard baby={baby} />
      {notices}
      {!isTimelineLeading && timelineCard}
      <Section title={t`Today so far`}>
        <DayTotalRows babyId={baby.id} date={today} />
      </Section>
    </>
  );
}
