import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import type { Instant } from '@/domain/dates/instant';
import type { ContractionAnalysis } from '@/domain/pregnancy/analyzeContractions';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { TimerText } from '@/ui/TimerText';

const SIZE = 248;
const RING_WIDTH = 16;
const HALF_BREATH_MILLISECONDS = 4000;

/** Concentric circles that expand and contract at the pace of slow breathing while `isRunning`. */
function BreathingCircles({ isRunning }: { isRunning: boolean }): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    const timing = { duration: HALF_BREATH_MILLISECONDS, easing: Easing.inOut(Easing.sin) };
    scale.set(isRunning ? withRepeat(withTiming(0.9, timing), -1, true) : withTiming(1));
  }, [isRunning, scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width={SIZE} height={SIZE}>
        {[0.35, 0.55, 1].map((opacity, index) => (
          <Circle
            key={index}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={SIZE / 2 - index * RING_WIDTH}
            fill={isRunning ? colors.periodSoft : colors.accentSoft}
            opacity={opacity}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

export function ContractionDial({ analysis, now }: { analysis: ContractionAnalysis; now: Instant }): ReactElement {
  const { t } = useLingui();
  const { runningContraction, latestRunStartedAt } = analysis;
  const startedAt = runningContraction?.startedAt ?? latestRunStartedAt;
  const restingCaption = startedAt === undefined ? t`Tap Start when one begins` : t`Since the last one began`;
  return (
    <View style={styles.frame}>
      <BreathingCircles isRunning={runningContraction !== undefined} />
      <TimerText variant="display" durationMilliseconds={now - (startedAt ?? now)} />
      <Text
        variant="bodyStrong"
        color={runningContraction ? 'period' : 'accent'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.caption}
      >
        {runningContraction ? t`Breathe slowly` : restingCaption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  caption: { maxWidth: 130 },
});
