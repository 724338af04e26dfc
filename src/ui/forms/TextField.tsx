import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, CONTROL_RADIUS, MAXIMUM_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { FieldError } from './FieldError';

const MULTILINE_HEIGHT = 108;

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Drawn at the end of the field. A string is drawn as a unit. */
  suffix?: ReactNode;
  /** Draws the value as a large figure, for a form whose subject is a number. */
  isProminent?: boolean;
  /** Overrides the font size of the value. */
  fontSize?: number;
};

export function TextField({
  label,
  hint,
  error,
  suffix,
  isProminent,
  fontSize = isProminent ? 28 : 16,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </Text>
      <Row
        gap={8}
        style={[styles.box, { backgroundColor: colors.surface, borderColor: error ? colors.period : validBorderColor }]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={isProminent ? COMPACT_FONT_SCALE : MAXIMUM_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { minHeight: MULTILINE_HEIGHT * Math.min(fontScale, MAXIMUM_FONT_SCALE) },
            ],
            isProminent && styles.prominent,
            { color: colors.text, fontSize },
          ]}
          {...inputProps}
        />
        {typeof suffix === 'string' ? (
          <Text variant={isProminent ? 'heading' : 'body'} color="textMuted" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </Row>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1.5, borderRadius: CONTROL_RADIUS, paddingHorizontal: 14 },
  // The border of the box shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: FONT_FAMILIES.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { paddingVertical: 14, textAlignVertical: 'top' },
  prominent: { paddingVertical: 11, fontFamily: FONT_FAMILIES.serif },
  unit: { flexShrink: 0 },
});
