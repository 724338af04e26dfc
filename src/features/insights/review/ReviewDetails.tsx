import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isWithdrawalBleed } from '@/domain/cycle/describeDay';
import { MAXIMUM_ENERGY, MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import type { Peak } from '@/domain/insights/cycleDays';
import { buildCycleReview, listUnloggedTopics } from '@/domain/review/buildCycleReview';
import { getCycleTimeline } from '@/domain/review/cycleTimeline';
import { LevelCard } from '@/features/insights/LevelCard';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { getSymptomLabel } from '@/i18n/dayLogLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { getSymptomIcon } from '@/ui/dayLog/dayLogIcons';
import type { IconComponent } from '@/ui/Icon';
import { Grid, Row } from '@/ui/layout';
import { StatTile } from '@/ui/StatTile';
import { Tag } from '@/ui/Tag';

import { NotablePoints } from './NotablePoints';
import { UnloggedTopicsCard } from './UnloggedTopicsCard';

const MISSING_VALUE = '–';

function PeriodTile({ cycle, heaviestCycleDay }: { cycle: Cycle; heaviestCycleDay: number | null }): ReactElement {
  const { t, i18n } = useLingui();
  const label = isWithdrawalBleed(cycle, useRecords('contraceptionCourses')) ? t`Bleeding` : t`Period`;
  const { lengthDays } = cycle.period;
  const content =
    lengthDays === null
      ? { value: MISSING_VALUE, caption: t`Length not recorded` }
      : {
          value: i18n._(getDayCountMessage(lengthDays)),
          caption: heaviestCycleDay === null ? undefined : t`Heaviest on day ${heaviestCycleDay}`,
        };
  return <StatTile icon={Droplet} tone="period" label={label} {...content} />;
}

function PainTile({ peak: { level, cycleDay } }: { peak: Peak }): ReactElement {
  const { t } = useLingui();
  return (
    <StatTile
      icon={Zap}
      tone="warning"
      label={t`Highest pain`}
      value={t`${level} of ${MAXIMUM_PAIN}`}
      caption={level === 0 ? t`No pain` : t`On day ${cycleDay}`}
    />
  );
}

function LoggedDaysTile({ loggedDayCount, dayCount }: { loggedDayCount: number; dayCount: number }): ReactElement {
  const { t } = useLingui();
  return (
    <StatTile
      icon={NotebookPen}
      label={t`Days logged`}
      value={t`${loggedDayCount} of ${dayCount}`}
      caption={t`In this cycle`}
    />
  );
}

type DayCountCardProps = { title: string; items: readonly { name: string; icon: IconComponent; dayCount: number }[] };

function DayCountCard({ title, items }: DayCountCardProps): ReactElement | null {
  const { i18n } = useLingui();
  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      <Row isWrapping gap={8}>
        {items.map(({ name, icon, dayCount }, index) => (
          <Tag key={index} icon={icon} label={`${name} · ${i18n._(getDayCountMessage(dayCount))}`} />
        ))}
      </Row>
    </Card>
  );
}

export function ReviewDetails({ cycle }: { cycle: Cycle }): ReactElement {
  const { t, i18n } = useLingui();
  const { cycles } = useCycleAnalysis();
  const dayLogs = useRecords('dayLogs');
  const today = useToday();
  const review = buildCycleReview({ cycle, cycles, dayLogs, today });
  const unloggedTopics = listUnloggedTopics(review);
  const timeline = getCycleTimeline(cycle, today);
  return (
    <>
      <Grid>
        <PeriodTile cycle={cycle} heaviestCycleDay={review.heaviestCycleDay} />
        {review.highestPain ? (
          <PainTile peak={review.highestPain} />
        ) : (
          <LoggedDaysTile loggedDayCount={review.loggedDayCount} dayCount={timeline.dayCount} />
        )}
      </Grid>
      <DayCountCard
        title={t`Medication`}
        items={review.medications.map(({ value, count }) => ({ name: value, icon: Pill, dayCount: count }))}
      />
      {!unloggedTopics.includes('energy') && (
        <LevelCard
          title={t`Energy`}
          levels={review.energyLevels}
          maximumLevel={MAXIMUM_ENERGY}
          periodDayCount={timeline.periodDayCount}
        />
      )}
      <DayCountCard
        title={t`Most frequent symptoms`}
        items={review.frequentSymptoms.map(({ value, count }) => ({
          name: getSymptomLabel(i18n, value),
          icon: getSymptomIcon(value),
          dayCount: count,
        }))}
      />
      {unloggedTopics.length > 0 && <UnloggedTopicsCard topics={unloggedTopics} startDate={cycle.startDate} />}
      <NotablePoints points={review.notablePoints} />
    </>
  );
}
