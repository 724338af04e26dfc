import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Prediction } from '@/domain/cycle/cycleAnalysis';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates/localDate';
import { listDailyProbabilities } from '@/domain/planner/bleedingProbability';
import { useFormats } from '@/i18n/LocaleProvider';
import { ProbabilityChart } from '@/ui/charts/ProbabilityChart';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

const MINIMUM_TAIL_DAYS = 5;

function getRangeAround(date: LocalDate, radiusDays: number): DateRange {
  return { startDate: addDays(date, -radiusDays), endDate: addDays(date, radiusDays) };
}

/** The probability that the period starts on each day around `prediction`, with a band behind its margin. */
export function MarginChart({ prediction: { startDate, marginDays } }: { prediction: Prediction }): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatDateRange } = useFormats();
  const tailDays = Math.max(MINIMUM_TAIL_DAYS, Math.round(marginDays / 2));
  const marginRange = getRangeAround(startDate, marginDays);
  const chartRange = getRangeAround(startDate, marginDays + tailDays);
  // For a period of one day, the probability of bleeding on a date is the probability of starting on it.
  const probabilities = listDailyProbabilities([{ startDate, endDate: startDate, marginDays }], chartRange);
  const peakDate = formatDate(startDate, 'long');
  return (
    <Column gap={6}>
      <Text variant="heading" align="center">
        {formatDateRange(marginRange)}
      </Text>
      <ProbabilityChart
        label={t`Chance that your period starts, by day. It is highest on ${peakDate}.`}
        range={chartRange}
        probabilities={probabilities}
        scaleProbability={Math.max(...probabilities)}
        highlightedRange={marginRange}
        highlightColor="periodSoft"
      />
    </Column>
  );
}
