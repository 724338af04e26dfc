import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FontScaleLimitContext } from './FontScaleLimitContext';
import { type ColorRole, type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';
import { TEXT_STYLES, type TextVariant } from './theme/typography';

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorRole; isFilled?: boolean };

/** Decorative: the control or text beside it carries the spoken label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={1.8} />
    </View>
  );
}

/** An icon centered on the first line of adjacent text in `textVariant`, at any system text size. */
export function LeadingIcon({
  textVariant = 'body',
  ...props
}: IconProps & { textVariant?: TextVariant }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const height = TEXT_STYLES[textVariant].lineHeight * Math.min(fontScale, use(FontScaleLimitContext));
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}

type IconTileProps = { icon: IconComponent; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].soft];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size * 0.48} color={TONES[tone].strong} />
    </View>
  );
}
