import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconComponent } from '@/ui/Icon';
import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

/** A small version of the app's arch and hills, with `icon` in the moon's position. */
export function IconEmblem({ icon, tone = 'accent' }: { icon: IconComponent; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { strong, soft } = TONES[tone];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={148} height={132} viewBox="0 0 148 132">
        <Path d="M0 74a74 74 0 0 1 148 0v40a18 18 0 0 1-18 18H18a18 18 0 0 1-18-18Z" fill={colors[soft]} />
        <Path
          d="M0 108c26-6 44 8 74 0s50-16 74-8v14a18 18 0 0 1-18 18H18a18 18 0 0 1-18-18Z"
          fill={colors[strong]}
          opacity={0.28}
        />
        <Path
          d="M0 114c30-14 54-2 80 4s44 4 68-4a18 18 0 0 1-18 18H18a18 18 0 0 1-18-18Z"
          fill={colors[strong]}
          opacity={0.8}
        />
        <Circle cx={74} cy={58} r={33} fill={colors.surface} />
        <Circle cx={24} cy={62} r={2} fill={colors[strong]} opacity={0.4} />
        <Circle cx={116} cy={36} r={1.6} fill={colors[strong]} opacity={0.4} />
        <Circle cx={128} cy={72} r={2.4} fill={colors[strong]} opacity={0.4} />
      </Svg>
      <View style={{ position: 'absolute', left: 58, top: 42 }}>
        <Icon icon={icon} size={32} color={strong} />
      </View>
    </View>
  );
}
