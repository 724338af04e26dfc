import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import type { Wheel, WheelDayType, WheelSegment } from '@/domain/cycle/buildWheel';
import { getArcPath, getCirclePoint, getDotsPath, type Point } from '@/ui/illustrations/arcGeometry';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';

export const WHEEL_SIZE = 330;
const CENTER = WHEEL_SIZE / 2;
const RING_RADIUS = 140;
const RING_WIDTH = 25;
const DISC_RADIUS = 118;
const MARKER_RADIUS = 22;
// The round cap of a segment plus half of the gap to its neighbor.
const SEGMENT_INSET_TURNS = (RING_WIDTH / 2 + 2.5) / (2 * Math.PI * RING_RADIUS);
// An arc of zero length is not drawn, so a one-day segment keeps this length.
const MINIMUM_HALF_ARC_TURNS = 0.0001;
const MAXIMUM_DOTTED_DAY_COUNT = 70;

const SEGMENT_STYLES: Record<WheelDayType, { color: ColorRole; opacity?: number; isSaturated?: boolean }> = {
  period: { color: 'period', isSaturated: true },
  predictedPeriod: { color: 'period', opacity: 0.3 },
  neutral: { color: 'border' },
  fertile: { color: 'fertile', isSaturated: true },
  luteal: { color: 'luteal' },
  hormones: { color: 'luteal' },
  overdue: { color: 'warning', opacity: 0.35 },
};

function getDayPoint(dayIndex: number, dayCount: number): Point {
  return getCirclePoint(CENTER, RING_RADIUS, (dayIndex + 0.5) / dayCount);
}

function Segment({ segment, wheel }: { segment: WheelSegment; wheel: Wheel }): ReactElement {
  const { colors } = useTheme();
  const { color, opacity, isSaturated } = SEGMENT_STYLES[segment.type];
  const segmentDayCount = segment.endIndex - segment.startIndex + 1;
  const middleTurn = (segment.startIndex + segmentDayCount / 2) / wheel.dayCount;
  const halfArcTurns = Math.max(MINIMUM_HALF_ARC_TURNS, segmentDayCount / 2 / wheel.dayCount - SEGMENT_INSET_TURNS);
  const dotPoints = Array.from({ length: segmentDayCount }, (_, offset) => segment.startIndex + offset)
    .filter((dayIndex) => dayIndex !== wheel.ovulationIndex)
    .map((dayIndex) => getDayPoint(dayIndex, wheel.dayCount));
  return (
    <G>
      <Path
        d={getArcPath(CENTER, RING_RADIUS, middleTurn - halfArcTurns, middleTurn + halfArcTurns)}
        stroke={colors[color]}
        strokeOpacity={opacity}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        fill="none"
      />
      {wheel.dayCount <= MAXIMUM_DOTTED_DAY_COUNT && (
        <Path
          d={getDotsPath(dotPoints, 1.8)}
          fill={isSaturated ? colors.onAccent : colors.text}
          opacity={isSaturated ? 0.8 : 0.25}
        />
      )}
    </G>
  );
}

function TodayMarker({ wheel }: { wheel: Wheel }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { x, y } = getDayPoint(wheel.todayIndex, wheel.dayCount);
  return (
    <G>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={colors.text} stroke={colors.background} strokeWidth={3} />
      <SvgText
        x={x}
        y={y - 4}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.medium}
        fontSize={10}
        fill={colors.background}
      >
        {t({ message: 'Day', comment: 'Above the day number in the wheel’s small marker.' })}
      </SvgText>
      <SvgText
        x={x}
        y={y + 12}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semiBold}
        fontSize={15}
        fill={colors.background}
      >
        {String(wheel.dayNumber)}
      </SvgText>
    </G>
  );
}

/** Fills its square parent. */
export function WheelRing({ wheel }: { wheel: Wheel }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.cubic) })), [progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${(progress.get() - 1) * 30}deg` }],
  }));
  const ovulationPoint = wheel.ovulationIndex === null ? null : getDayPoint(wheel.ovulationIndex, wheel.dayCount);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, entryStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WHEEL_SIZE} ${WHEEL_SIZE}`}>
        <Circle cx={CENTER} cy={CENTER + 1} r={DISC_RADIUS + 5} fill={colors.accent} opacity={0.05} />
        <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={colors.surface} />
        {wheel.segments.map((segment) => (
          <Segment key={segment.startIndex} segment={segment} wheel={wheel} />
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
        <TodayMarker wheel={wheel} />
      </Svg>
    </Animated.View>
  );
}
