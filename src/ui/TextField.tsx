import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { Column, Row } from './layout';
import { Text } from './Text';
import { CONTROL_RADIUS, MAXIMUM_FONT_SCALE } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { FONT_FAMILIES } from './theme/typography';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Drawn at the end of the field. A string is drawn as a unit. */
  suffix?: ReactNode;
};

export function TextField({
  label,
  hint,
  error,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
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
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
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
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {typeof suffix === 'string' ? (
          <Text color="textMuted" style={styles.unit}>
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
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 108, paddingVertical: 14, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
