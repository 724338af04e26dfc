import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import type { Option } from './option';
import { Selectable } from './Selectable';

const THUMB_INSET = 3;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  /** Sizes the control to its labels. Without it, native layout stretches it over the whole row that contains it. */
  isInline?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isInline,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.accent : colors.surface,
    boxShadow: '0 1px 4px rgba(42, 30, 38, 0.16)',
  };
  const selectedColor = isDark ? 'onAccent' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            containerStyle={isInline ? styles.inlineSegment : styles.segment}
            style={styles.target}
          >
            <View style={[styles.thumb, options.length > 2 && styles.narrowThumb, isSelected && selectedStyle]}>
              <Text
                variant="captionStrong"
                color={isSelected ? selectedColor : 'textMuted'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: MINIMUM_TOUCH_SIZE / 2 },
  segment: { flexGrow: 1 },
  inlineSegment: { minWidth: 62 },
  target: { minWidth: MINIMUM_TOUCH_SIZE, padding: THUMB_INSET },
  thumb: {
    minHeight: MINIMUM_TOUCH_SIZE - 2 * THUMB_INSET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 19,
  },
  narrowThumb: { paddingHorizontal: 4 },
  label: { fontSize: 14 },
});
