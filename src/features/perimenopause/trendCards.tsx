import { useLingui } from '@lingui/react/macro';
import Pill from 'lucide-react-native/icons/pill';
import type { PropsWithChildren, ReactElement } from 'react';

import { MAXIMUM_SLEEP_QUALITY } from '@/domain/dayLog/dayLog';
import type { SymptomTrends } from '@/domain/perimenopause/buildSymptomTrends';
import { getSymptomLabel, MOOD_LABELS } from '@/i18n/dayLogLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import type { DayBar } from '@/ui/charts/DayBars';
import { getSymptomIcon, MOOD_ICONS } from '@/ui/dayLog/dayLogIcons';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { DayCountBar } from './DayCountBar';
import { HotFlashChart } from './HotFlashChart';
import { TrendChart } from './TrendChart';

const LISTED_SYMPTOM_COUNT = 5;
const PLEASANT_DAY_BAR: DayBar = { fraction: 1, color: 'fertile' };
const UNPLEASANT_DAY_BAR: DayBar = { fraction: 0.35, color: 'warning' };

type TrendCardProps = { trends: SymptomTrends };

function FigureCard({
  title,
  figure,
  caption,
  children,
}: PropsWithChildren<Record<'title' | 'figure' | 'caption', string>>): ReactElement {
  return (
    <Card title={title} gap={4}>
      <Row isWrapping gap={8} align="baseline" style={{ rowGap: 0 }}>
        <Text variant="title">{figure}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

export function HotFlashTrendCard({ trends }: TrendCardProps): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormats();
  if (trends.meanHotFlashCount === null) {
    return <Card title={t`Hot flashes`} subtitle={t`Nothing logged yet`} />;
  }
  return (
    <FigureCard
      title={t`Hot flashes`}
      figure={formatNumber(trends.meanHotFlashCount, 1)}
      caption={t`on average, on logged days`}
    >
      <HotFlashChart trends={trends} />
    </FigureCard>
  );
}

export function SleepTrendCard({ trends }: TrendCardProps): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormats();

  function formatSleepQuality(value: number): string {
    const level = formatNumber(value, 1);
    return t`${level} of 5`;
  }

  if (trends.meanSleepQuality === null) {
    return <Card title={t`Sleep quality`} subtitle={t`Nothing logged yet`} />;
  }
  return (
    <FigureCard
      title={t`Sleep quality`}
      figure={formatSleepQuality(trends.meanSleepQuality)}
      caption={t`on average, on logged days`}
    >
      <TrendChart
        label={t`Sleep quality`}
        trends={trends}
        measure="meanSleepQuality"
        scaleLabel={formatSleepQuality(MAXIMUM_SLEEP_QUALITY)}
        createBar={(level) => ({ fraction: level / MAXIMUM_SLEEP_QUALITY, color: 'accent' })}
        formatValue={formatSleepQuality}
      />
    </FigureCard>
  );
}

export function MoodTrendCard({ trends }: TrendCardProps): ReactElement {
  const { t, i18n } = useLingui();

  function formatFraction(fraction: number): string {
    const percent = Math.round(fraction * 100);
    return t`${percent}%`;
  }

  if (trends.pleasantMoodFraction === null) {
    return <Card title={t`Mood`} subtitle={t`Nothing logged yet`} />;
  }
  const chartProps = { label: t`Mood`, trends, measure: 'pleasantMoodFraction' } as const;
  return (
    <FigureCard
      title={t`Mood`}
      figure={formatFraction(trends.pleasantMoodFraction)}
      caption={t`of logged days were calm or happy`}
    >
      {trends.span === 'fourWeeks' ? (
        <TrendChart
          {...chartProps}
          scaleLabel={t`Calm or happy`}
          createBar={(fraction) => (fraction === 1 ? PLEASANT_DAY_BAR : UNPLEASANT_DAY_BAR)}
          formatValue={(fraction) => (fraction === 1 ? t`Calm or happy` : t`Another mood`)}
        />
      ) : (
        <TrendChart
          {...chartProps}
          scaleLabel={formatFraction(1)}
          createBar={(fraction) => ({ fraction, color: 'fertile' })}
          formatValue={formatFraction}
        />
      )}
      <Row isWrapping gap={6} style={{ marginTop: 8 }}>
        {trends.moods.map(({ value, count }) => (
          <Tag key={value} tone="neutral" icon={MOOD_ICONS[value]} label={`${i18n._(MOOD_LABELS[value])} · ${count}`} />
        ))}
      </Row>
    </FigureCard>
  );
}

export function SymptomFrequencyCard({ trends }: TrendCardProps): ReactElement | null {
  const { t, i18n } = useLingui();
  const symptoms = trends.symptoms.slice(0, LISTED_SYMPTOM_COUNT);
  const scaleDayCount = Math.max(trends.hormoneTherapyDayCount, ...symptoms.map(({ count }) => count));
  if (scaleDayCount === 0) {
    return null;
  }
  return (
    <Card title={t`Logged most often`}>
      {symptoms.map(({ value, count }) => (
        <DayCountBar
          key={value}
          label={getSymptomLabel(i18n, value)}
          icon={getSymptomIcon(value)}
          dayCount={count}
          scaleDayCount={scaleDayCount}
          color="accent"
        />
      ))}
      {trends.hormoneTherapyDayCount > 0 && (
        <DayCountBar
          label={t`Hormone therapy`}
          icon={Pill}
          dayCount={trends.hormoneTherapyDayCount}
          scaleDayCount={scaleDayCount}
          color="fertile"
        />
      )}
    </Card>
  );
}
