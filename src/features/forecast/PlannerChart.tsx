import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type DateRange, getDaysBetween } from '@/domain/dates/localDate';
import type { PlannerAnswer } from '@/domain/planner/planDateRange';
import { useFormats } from '@/i18n/LocaleProvider';
import { AxisLabels } from '@/ui/charts/AxisLabels';
import { type DayBar, DayBars } from '@/ui/charts/DayBars';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

const CHART_HEIGHT = 68;
// The scale never ends below this probability, so that a distant, uncertain period looks flatter than a near one.
const MINIMUM_SCALE_PROBABILITY = 0.5;

export function PlannerChart({ chart, range }: { chart: PlannerAnswer['chart']; range: DateRange }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const { probabilities } = chart;
  const dayCount = probabilities.length;
  const startIndex = getDaysBetween(chart.startDate, range.startDate);
  const endIndex = Math.min(dayCount, getDaysBetween(chart.startDate, range.endDate) + 1);
  const highestProbability = Math.max(...probabilities);
  const peakDate = formatDate(addDays(chart.startDate, probabilities.indexOf(highestProbability)), 'long');
  const bars = probabilities.map((probability, index): DayBar => ({
    fraction: probability / Math.max(MINIMUM_SCALE_PROBABILITY, highestProbability),
    color: 'period',
    opacity: index >= startIndex && index < endIndex ? 1 : 0.32,
  }));
  return (
    <Column gap={6}>
      <Row aria-hidden isWrapping justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="footnote" color="textMuted">{t`Chance of bleeding, by day`}</Text>
        <Row gap={5}>
          <View style={[styles.swatch, { backgroundColor: colors.accentSoft }]} />
          <Text variant="footnote" color="accent">{t`Your dates`}</Text>
        </Row>
      </Row>
      <View style={styles.plot}>
        <View
          style={[
            styles.highlight,
            {
              left: `${(100 * startIndex) / dayCount}%`,
              width: `${(100 * (endIndex - startIndex)) / dayCount}%`,
              backgroundColor: colors.accentSoft,
            },
          ]}
        />
        <DayBars
          label={t`Chance of bleeding, by day. It is highest on ${peakDate}.`}
          bars={bars}
          height={CHART_HEIGHT}
        />
      </View>
      <AxisLabels
        labels={[
          formatDate(chart.startDate, 'short'),
          formatDate(addDays(chart.startDate, Math.floor(dayCount / 2)), 'short'),
          formatDate(chart.endDate, 'short'),
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 4 },
  plot: { paddingTop: 8, paddingBottom: 5 },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: 8 },
});
