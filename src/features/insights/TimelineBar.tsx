import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CycleTimeline } from '@/domain/review/cycleTimeline';
import { FERTILE_WINDOW_CAVEAT } from '@/i18n/cycleLabels';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { PILL_RADIUS } from '@/ui/theme/metrics';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

const BAR_HEIGHT = 12;

function formatPercent(dayCount: number, totalDayCount: number): `${number}%` {
  return `${Math.min(100, (100 * dayCount) / totalDayCount)}%`;
}

type TimelineBarProps = { timeline: CycleTimeline; scaleDays: number; isMuted?: boolean };

/** One cycle as a bar. The full width is `scaleDays`, and a longer cycle is cut off there. */
export function TimelineBar({ timeline, scaleDays, isMuted }: TimelineBarProps): ReactElement {
  const { colors } = useTheme();
  const { dayCount, periodDayCount, fertileRange } = timeline;
  const segments = [
    { startIndex: 0, endIndex: dayCount, color: colors.border },
    ...(fertileRange ? [{ ...fertileRange, color: colors.fertile }] : []),
    { startIndex: 0, endIndex: periodDayCount, color: colors.period },
  ];
  return (
    <View aria-hidden style={[styles.bar, isMuted && styles.muted]}>
      {segments.map(({ startIndex, endIndex, color }) => (
        <View
          key={color}
          style={[
            styles.segment,
            {
              left: formatPercent(startIndex, scaleDays),
              width: formatPercent(endIndex - startIndex, scaleDays),
              backgroundColor: color,
            },
          ]}
        />
      ))}
    </View>
  );
}

function LegendItem({ label, color }: { label: string; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap={5} style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function TimelineLegend({ hasFertileWindow }: { hasFertileWindow: boolean }): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Column gap={2}>
      <Row isWrapping justify="center" style={{ rowGap: 2 }}>
        <LegendItem label={t`Bleeding`} color="period" />
        {hasFertileWindow && <LegendItem label={t`Fertile window`} color="fertile" />}
      </Row>
      {hasFertileWindow && (
        <Text variant="footnote" color="textMuted" align="center">
          {i18n._(FERTILE_WINDOW_CAVEAT)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, overflow: 'hidden' },
  muted: { opacity: 0.5 },
  segment: { position: 'absolute', height: BAR_HEIGHT, borderRadius: PILL_RADIUS },
  legendItem: { maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: PILL_RADIUS },
});
