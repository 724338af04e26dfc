import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { countSymptomDays, type SymptomDayCounts } from '@/domain/pregnancy/countSymptomDays';
import { clampWeekNumber, getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { getSymptomLabel } from '@/i18n/dayLogLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { formatWeekNumber } from '@/i18n/pregnancyLabels';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { AxisLabels } from '@/ui/charts/AxisLabels';
import { type DayBar, DayBars } from '@/ui/charts/DayBars';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

const MAXIMUM_SYMPTOM_COUNT = 5;

export function SymptomWeeksCard({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const today = useToday();
  const symptoms = countSymptomDays(useRecords('dayLogs'), pregnancy, today).slice(0, MAXIMUM_SYMPTOM_COUNT);
  const weekCount = clampWeekNumber(getGestationalAge(pregnancy, today).weekNumber);
  if (symptoms.length === 0) {
    return (
      <Card title={t`Symptoms by week`} subtitle={t`Log how you feel on Today to see how it changes over the weeks.`} />
    );
  }
  return (
    <Card title={t`Symptoms by week`} subtitle={t`Each bar is a week. Taller means more days.`}>
      {symptoms.map((counts) => (
        <SymptomRow key={counts.symptom} counts={counts} weekCount={weekCount} />
      ))}
      <AxisLabels labels={[formatWeekNumber(i18n, 1), '', formatWeekNumber(i18n, weekCount)]} />
    </Card>
  );
}

function SymptomRow({ counts, weekCount }: { counts: SymptomDayCounts; weekCount: number }): ReactElement {
  const { i18n } = useLingui();
  const { symptom, dayCount, dayCountByWeekNumber } = counts;
  const weekLabels = [...dayCountByWeekNumber.keys()].map((weekNumber) => formatWeekNumber(i18n, weekNumber));
  const bars = Array.from({ length: weekCount }, (_, index): DayBar => {
    const weekDayCount = dayCountByWeekNumber.get(index + 1);
    return weekDayCount === undefined
      ? { fraction: null, color: 'border' }
      : { fraction: weekDayCount / DAYS_PER_WEEK, color: 'accent' };
  });
  return (
    <Column gap={4}>
      <Row accessible justify="space-between">
        <Text variant="bodyStrong">{getSymptomLabel(i18n, symptom)}</Text>
        <Text variant="caption" color="textMuted">
          {i18n._(getDayCountMessage(dayCount))}
        </Text>
      </Row>
      <DayBars label={joinLabels(...weekLabels)} bars={bars} height={30} />
    </Column>
  );
}
