import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type DateRange } from '@/domain/dates/localDate';
import type { PlannerAnswer } from '@/domain/planner/planDateRange';
import { useFormats } from '@/i18n/LocaleProvider';
import { ProbabilityChart } from '@/ui/charts/ProbabilityChart';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

// The scale never ends below this probability, so that a distant, uncertain period looks flatter than a near one.
const MINIMUM_SCALE_PROBABILITY = 0.5;

export function PlannerChart({ chart, range }: { chart: PlannerAnswer['chart']; range: DateRange }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const { probabilities } = chart;
  const highestProbability = Math.max(...probabilities);
  const peakDate = formatDate(addDays(chart.startDate, probabilities.indexOf(highestProbability)), 'long');
  return (
    <Column gap={6}>
      <Row aria-hidden isWrapping justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="footnote" color="textMuted">{t`Chance of bleeding, by day`}</Text>
        <Row gap={5}>
          <View style={[styles.swatch, { backgroundColor: colors.accentSoft }]} />
          <Text variant="footnote" color="accent">{t`Your dates`}</Text>
        </Row>
      </Row>
      <ProbabilityChart
        label={t`Chance of bleeding, by day. It is highest on ${peakDate}.`}
        range={chart}
        probabilities={probabilities}
        scaleProbability={Math.max(MINIMUM_SCALE_PROBABILITY, highestProbability)}
        highlightedRange={range}
        highlightColor="accentSoft"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
