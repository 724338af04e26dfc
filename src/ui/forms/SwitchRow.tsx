import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useRowStyle } from '@/ui/ListGroup';
import { RowContent, type RowContentProps } from '@/ui/ListRow';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.64;
const THUMB_TIMING = { duration: 150 };

type SwitchRowProps = Omit<RowContentProps, 'value'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
};

/** The whole row is the switch, so it has one spoken label and a large touch target. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const rowStyle = useRowStyle();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, THUMB_TIMING) },
    ],
  }));
  const trackStyle = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.background, borderColor: colors.textMuted, opacity: 0.72 };
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={rowStyle}
    >
      <RowContent {...content} />
      <View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.textMuted }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, borderRadius: 15, borderWidth: 1, padding: 3 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
