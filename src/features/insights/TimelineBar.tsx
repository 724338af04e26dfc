import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CycleTimeline } from '@/domain/review/cycleTimeline';
import { PILL_RADIUS } from '@/ui/theme/metrics';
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

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, overflow: 'hidden' },
  muted: { opacity: 0.5 },
  segment: { position: 'absolute', height: BAR_HEIGHT, borderRadius: PILL_RADIUS },
});
