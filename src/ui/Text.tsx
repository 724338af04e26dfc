import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FontScaleLimitContext } from './FontScaleLimitContext';
import type { ColorRole } from './theme/palette';
import { useTheme } from './theme/ThemeContext';
import { TEXT_STYLES, type TextVariant } from './theme/typography';

const MAXIMUM_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.5, heading: 1.65 };

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorRole; align?: 'center' | 'right' };

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontScaleLimit = use(FontScaleLimitContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(fontScaleLimit, MAXIMUM_FONT_SCALE_BY_VARIANT[variant] ?? fontScaleLimit)}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
