import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorRole, type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';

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
