import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, G, Text as SvgText } from 'react-native-svg';

import type { Wheel } from '@/domain/cycle/buildWheel';
import { CycleRing, getDayPoint } from '@/ui/charts/CycleRing';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';

const MARKER_RADIUS = 22;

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
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.cubic) })), [progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${(progress.get() - 1) * 30}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, entryStyle]}>
      <CycleRing ring={wheel}>
        <TodayMarker wheel={wheel} />
      </CycleRing>
    </Animated.View>
  );
}
