import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prediction } from '@/domain/cycle/cycleAnalysis';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates/localDate';
import { listDailyProbabilities } from '@/domain/planner/bleedingProbability';
import { useFormats } from '@/i18n/LocaleProvider';
import { AxisLabels } from '@/ui/charts/AxisLabels';
import { type DayBar, DayBars } from '@/ui/charts/DayBars';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

const CHART_HEIGHT = 64;
const MINIMUM_TAIL_DAYS = 5;

function getRangeAround(date: LocalDate, radiusDays: number): DateRange {
  return { startDate: addDays(date, -radiusDays), endDate: addDays(date, radiusDays) };
}

/** The probability that the period starts on each day around `prediction`, with a band behind its margin. */
export function MarginChart({ prediction: { startDate, marginDays } }: { prediction: Prediction }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate, formatDateRange } = useFormats();
  const tailDays = Math.max(MINIMUM_TAIL_DAYS, Math.round(marginDays / 2));
  const chartRange = getRangeAround(startDate, marginDays + tailDays);
  // For a period of one day, the probability of bleeding on a date is the probability of starting on it.
  const probabilities = listDailyProbabilities([{ startDate, endDate: startDate, marginDays }], chartRange);
  const highestProbability = Math.max(...probabilities);
  const bars = probabilities.map((probability, index): DayBar => ({
    fraction: probability / highestProbability,
    color: 'period',
    opacity: index >= tailDays && index < probabilities.length - tailDays ? 1 : 0.32,
  }));
  const tailWidth = `${(100 * tailDays) / probabilities.length}%` as const;
  const peakDate = formatDate(startDate, 'long');
  return (
    <Column gap={6}>
      <Text variant="heading" align="center">
        {formatDateRange(getRangeAround(startDate, marginDays))}
      </Text>
      <View style={styles.plot}>
        <View style={[styles.band, { left: tailWidth, right: tailWidth, backgroundColor: colors.periodSoft }]} />
        <DayBars
          label={t`Chance that your period starts, by day. It is highest on ${peakDate}.`}
          bars={bars}
          height={CHART_HEIGHT}
        />
      </View>
      <AxisLabels
        labels={[
          formatDate(chartRange.startDate, 'short'),
          formatDate(startDate, 'short'),
          formatDate(chartRange.endDate, 'short'),
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { paddingTop: 10, paddingBottom: 6 },
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: 10 },
});
