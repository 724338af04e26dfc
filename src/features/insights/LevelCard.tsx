import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { findDistinctPeak } from '@/domain/insights/cycleDays';
import { getMean } from '@/domain/statistics/descriptiveStatistics';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { type DayBar, DayBars } from '@/ui/charts/DayBars';
import { Column } from '@/ui/layout';

import { CycleDayAxis } from './CycleDayAxis';

const CHART_HEIGHT = 52;

type LevelCardProps = {
  title: string;
  /** One entry per cycle day; null when the day has no level. */
  levels: readonly (number | null)[];
  maximumLevel: number;
  periodDayCount: number;
};

/** Pain or energy for each day of a cycle, with the period days in their own color. */
export function LevelCard({ title, levels, maximumLevel, periodDayCount }: LevelCardProps): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormats();
  const loggedLevels = levels.filter((level) => level !== null);
  if (loggedLevels.length === 0) {
    return <Card title={title} accessory={t`Nothing logged`} />;
  }
  const peak = findDistinctPeak(levels);
  const cycleDay = peak?.cycleDay;
  const level = formatNumber(peak?.level ?? getMean(loggedLevels), 1);
  const summary = cycleDay
    ? t`Highest on day ${cycleDay}: ${level} of ${maximumLevel}`
    : t`Logged as ${level} of ${maximumLevel}`;
  const bars = levels.map((dayLevel, index): DayBar => ({
    fraction: dayLevel === null ? null : dayLevel / maximumLevel,
    color: index < periodDayCount ? 'period' : 'accent',
    opacity: index < periodDayCount || dayLevel === peak?.level ? 1 : 0.4,
  }));
  return (
    <Card title={title} accessory={summary}>
      <Column gap={6}>
        <DayBars label={joinLabels(title, summary)} bars={bars} height={CHART_HEIGHT} />
        <CycleDayAxis dayCount={levels.length} />
      </Column>
    </Card>
  );
}
