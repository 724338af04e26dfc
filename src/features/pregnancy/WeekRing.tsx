import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { getCirclePoint } from '@/ui/illustrations/arcGeometry';
import { useTheme } from '@/ui/theme/ThemeContext';

export const RING_SIZE = 300;

const CENTER = RING_SIZE / 2;
const DISC_RADIUS = 113;
const TICK_INNER_RADIUS = 128;
const TICK_OUTER_RADIUS = 141;
const CURRENT_TICK_EXTENSION = 4;

function getTickPath(turn: number, extension: number): string {
  const start = getCirclePoint(CENTER, TICK_INNER_RADIUS - extension, turn);
  const end = getCirclePoint(CENTER, TICK_OUTER_RADIUS + extension, turn);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

/** One tick per week. It gains ticks past `weekCount`, and fills its square parent. */
export function WeekRing({ weekNumber, weekCount }: { weekNumber: number; weekCount: number }): ReactElement {
  const { colors } = useTheme();
  const tickCount = Math.max(weekCount, weekNumber);
  const tickPaths = Array.from({ length: tickCount }, (_, index) =>
    getTickPath((index + 0.5) / tickCount, index + 1 === weekNumber ? CURRENT_TICK_EXTENSION : 0),
  );
  const layers = [
    { color: colors.accent, paths: tickPaths.slice(0, weekNumber - 1) },
    { color: colors.period, paths: tickPaths.slice(weekNumber - 1, weekNumber) },
    { color: colors.border, paths: tickPaths.slice(weekNumber) },
  ];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}>
        <Circle cx={CENTER} cy={CENTER + 1} r={DISC_RADIUS + 4} fill={colors.warning} opacity={0.06} />
        <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={colors.surface} />
        {layers.map(
          ({ color, paths }, index) =>
            paths.length > 0 && (
              <Path key={index} d={paths.join('')} stroke={color} strokeWidth={9} strokeLinecap="round" />
            ),
        )}
      </Svg>
    </View>
  );
}
