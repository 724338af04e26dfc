import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Ring, WheelDayType, WheelSegment } from '@/domain/cycle/buildWheel';
import { getArcPath, getCirclePoint, getDotsPath, type Point } from '@/ui/illustrations/arcGeometry';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

export const RING_VIEW_BOX_SIZE = 330;
const CENTER = RING_VIEW_BOX_SIZE / 2;
const RING_RADIUS = 140;
const RING_WIDTH = 25;
const OUTLINE_WIDTH = 1.2;
const DISC_RADIUS = 118;
// The round cap of a segment plus half of the gap to its neighbor.
const SEGMENT_INSET_TURNS = (RING_WIDTH / 2 + 2.5) / (2 * Math.PI * RING_RADIUS);
// An arc of zero length is not drawn, so a one-day segment keeps this length.
const MINIMUM_HALF_ARC_TURNS = 0.0001;
const MAXIMUM_DOTTED_DAY_COUNT = 70;

const SEGMENT_STYLES: Record<WheelDayType, { color: ColorRole; dotColor?: ColorRole; outlineColor?: ColorRole }> = {
  period: { color: 'period', dotColor: 'onAccent' },
  predictedPeriod: { color: 'periodSoft', dotColor: 'period', outlineColor: 'period' },
  neutral: { color: 'border' },
  fertile: { color: 'fertile', dotColor: 'onAccent' },
  luteal: { color: 'luteal' },
  hormones: { color: 'luteal' },
  elapsed: { color: 'accent', dotColor: 'onAccent' },
  overdue: { color: 'warningSoft', dotColor: 'warning', outlineColor: 'warning' },
};

/** The center of a day, in the coordinates of the ring's view box. */
export function getDayPoint(dayIndex: number, dayCount: number): Point {
  return getCirclePoint(CENTER, RING_RADIUS, (dayIndex + 0.5) / dayCount);
}

function Segment({ segment, ring }: { segment: WheelSegment; ring: Ring }): ReactElement {
  const { colors } = useTheme();
  const { color, dotColor, outlineColor } = SEGMENT_STYLES[segment.type];
  const segmentDayCount = segment.endIndex - segment.startIndex + 1;
  const middleTurn = (segment.startIndex + segmentDayCount / 2) / ring.dayCount;
  const halfArcTurns = Math.max(MINIMUM_HALF_ARC_TURNS, segmentDayCount / 2 / ring.dayCount - SEGMENT_INSET_TURNS);
  const arcPath = getArcPath(CENTER, RING_RADIUS, middleTurn - halfArcTurns, middleTurn + halfArcTurns);
  const arcProps = { d: arcPath, strokeLinecap: 'round', fill: 'none' } as const;
  const dotPoints = Array.from({ length: segmentDayCount }, (_, offset) => segment.startIndex + offset)
    .filter((dayIndex) => dayIndex !== ring.ovulationIndex)
    .map((dayIndex) => getDayPoint(dayIndex, ring.dayCount));
  return (
    <G>
      {outlineColor && (
        <Path {...arcProps} stroke={colors[outlineColor]} strokeOpacity={0.7} strokeWidth={RING_WIDTH} />
      )}
      <Path
        {...arcProps}
        stroke={colors[color]}
        strokeWidth={outlineColor ? RING_WIDTH - 2 * OUTLINE_WIDTH : RING_WIDTH}
      />
      {ring.dayCount <= MAXIMUM_DOTTED_DAY_COUNT && (
        <Path d={getDotsPath(dotPoints, 1.8)} fill={colors[dotColor ?? 'text']} opacity={dotColor ? 0.8 : 0.25} />
      )}
    </G>
  );
}

/** Fills its square parent. `children` are SVG elements drawn over the ring. */
export function CycleRing({ ring, children }: PropsWithChildren<{ ring: Ring }>): ReactElement {
  const { colors } = useTheme();
  const ovulationPoint = ring.ovulationIndex === null ? null : getDayPoint(ring.ovulationIndex, ring.dayCount);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${RING_VIEW_BOX_SIZE} ${RING_VIEW_BOX_SIZE}`}>
      <Circle cx={CENTER} cy={CENTER + 1} r={DISC_RADIUS + 5} fill={colors.accent} opacity={0.05} />
      <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={colors.surface} />
      {ring.segments.map((segment) => (
        <Segment key={segment.startIndex} segment={segment} ring={ring} />
      ))}
      {ovulationPoint && (
        <Circle
          cx={ovulationPoint.x}
          cy={ovulationPoint.y}
          r={5.5}
          stroke={colors.onAccent}
          strokeWidth={2.2}
          fill="none"
        />
      )}
      {children}
    </Svg>
  );
}
