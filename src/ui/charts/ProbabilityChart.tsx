import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, getDaysBetween, type DateRange } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { Column } from '@/ui/layout';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

import { AxisLabels } from './AxisLabels';
import { DayBars, type DayBar } from './DayBars';

const PLOT_HEIGHT = 66;
const MUTED_BAR_OPACITY = 0.32;

type ProbabilityChartProps = {
  label: string;
  range: DateRange;
  /** One per day of `range`. */
  probabilities: readonly number[];
  /** The probability that fills the plot's height. */
  scaleProbability: number;
  /** Must start within `range`. */
  highlightedRange: DateRange;
  highlightColor: ColorRole;
};

export function ProbabilityChart(props: ProbabilityChartProps): ReactElement {
  const { label, range, probabilities, scaleProbability, highlightedRange, highlightColor } = props;
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const dayCount = probabilities.length;
  const startIndex = getDaysBetween(range.startDate, highlightedRange.startDate);
  const endIndex = Math.min(dayCount, getDaysBetween(range.startDate, highlightedRange.endDate) + 1);
  const middleDate = addDays(range.startDate, Math.floor(dayCount / 2));
  const bars = probabilities.map((probability, index): DayBar => ({
    fraction: probability / scaleProbability,
    color: 'period',
    opacity: index >= startIndex && index < endIndex ? 1 : MUTED_BAR_OPACITY,
  }));
  return (
    <Column gap={6}>
      <View style={styles.plot}>
        <View
          style={[
            styles.highlight,
            {
              left: `${(100 * startIndex) / dayCount}%`,
              width: `${(100 * (endIndex - startIndex)) / dayCount}%`,
              backgroundColor: colors[highlightColor],
            },
          ]}
        />
        <DayBars label={label} bars={bars} height={PLOT_HEIGHT} />
      </View>
      <AxisLabels
        labels={[
          formatDate(range.startDate, 'short'),
          formatDate(middleDate, 'short'),
          formatDate(range.endDate, 'short'),
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { paddingTop: 8, paddingBottom: 5 },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: 8 },
});
