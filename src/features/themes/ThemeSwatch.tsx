import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getArcPath } from '@/ui/illustrations/arcGeometry';
import type { ColorRole, Palette } from '@/ui/theme/palette';

const RING_RADIUS = 24;
const SEGMENTS: { role: ColorRole; startTurn: number; endTurn: number }[] = [
  { role: 'period', startTurn: 0.035, endTurn: 0.16 },
  { role: 'luteal', startTurn: 0.23, endTurn: 0.28 },
  { role: 'fertile', startTurn: 0.35, endTurn: 0.52 },
  { role: 'luteal', startTurn: 0.59, endTurn: 0.965 },
];

/** A miniature of Home in `colors`. The origin of its coordinates is the center of the wheel. */
export function ThemeSwatch({ colors }: { colors: Palette }): ReactElement {
  return (
    <View aria-hidden style={{ aspectRatio: 100 / 112 }}>
      <Svg width="100%" height="100%" viewBox="-50 -45 100 112">
        <Rect x={-49.5} y={-44.5} width={99} height={111} rx={19} fill={colors.background} stroke={colors.border} />
        <Circle r={16} fill={colors.surface} />
        {SEGMENTS.map(({ role, startTurn, endTurn }) => (
          <Path
            key={startTurn}
            d={getArcPath(0, RING_RADIUS, startTurn, endTurn)}
            stroke={colors[role]}
            strokeWidth={8}
            strokeLinecap="round"
            fill="none"
          />
        ))}
        <Rect x={-37} y={41} width={74} height={13} rx={6.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}
