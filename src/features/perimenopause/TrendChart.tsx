import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SymptomTrends, TrendMeasure } from '@/domain/perimenopause/buildSymptomTrends';
import { useFormats } from '@/i18n/LocaleProvider';
import { AxisLabels } from '@/ui/charts/AxisLabels';
import { ColumnLabels } from '@/ui/charts/ColumnLabels';
import { type DayBar, DayBars } from '@/ui/charts/DayBars';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

const PLOT_HEIGHT = 72;
const PAST_BAR_OPACITY = 0.5;
const UNLOGGED_BAR: DayBar = { fraction: null, color: 'border' };

function DateAxis({ trends }: { trends: SymptomTrends }): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatDateTitle } = useFormats();
  if (trends.span === 'fourWeeks') {
    return <AxisLabels labels={[formatDate(trends.startDate, 'short'), '', t`Today`]} />;
  }
  return <ColumnLabels labels={trends.buckets.map(({ startDate }) => formatDateTitle(startDate, 'monthNarrow'))} />;
}

type TrendChartProps = {
  label: string;
  trends: SymptomTrends;
  measure: TrendMeasure;
  /** Names the value at the top of the plot. */
  scaleLabel: string;
  createBar: (value: number) => DayBar;
  /** Formats one bucket's value for screen readers. */
  formatValue: (value: number) => string;
};

/** One bar per bucket, with the current bucket emphasized. */
export function TrendChart({
  label,
  trends,
  measure,
  scaleLabel,
  createBar,
  formatValue,
}: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const { span, buckets } = trends;
  const points = buckets.map((bucket) => ({ startDate: bucket.startDate, value: bucket[measure] }));
  const spokenValues = points.flatMap(({ startDate, value }) =>
    value === null ? [] : `${formatDate(startDate, span === 'fourWeeks' ? 'long' : 'month')}: ${formatValue(value)}`,
  );
  const bars = points.map(({ value }, index) =>
    value === null ? UNLOGGED_BAR : { ...createBar(value), opacity: index < buckets.length - 1 ? PAST_BAR_OPACITY : 1 },
  );
  return (
    <Column gap={6}>
      <View>
        <View aria-hidden style={{ borderBottomWidth: 1, borderColor: colors.border }}>
          <Text variant="footnote" color="textMuted" align="right">
            {scaleLabel}
          </Text>
        </View>
        <DayBars label={[label, ...spokenValues].join('; ')} bars={bars} height={PLOT_HEIGHT} />
      </View>
      <DateAxis trends={trends} />
    </Column>
  );
}
