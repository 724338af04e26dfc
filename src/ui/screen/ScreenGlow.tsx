import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

export function ScreenGlow({ tone }: { tone: Tone }): ReactElement {
  const color = useTheme().colors[TONES[tone].soft];
  const gradientId = useId();
  return (
    <View aria-hidden style={{ position: 'absolute', top: 0, left: 0, right: 0, height: 420, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={0} fx={50} fy={0} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={color} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
