import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/ui/theme/ThemeContext';

const WIDTH = 350;
const HEIGHT = 290;
const ARCH_PATH = 'M0 175a175 175 0 0 1 350 0v87a28 28 0 0 1-28 28H28a28 28 0 0 1-28-28Z';
const CRESCENT_PATHS = [
  'M97 74a15 15 0 1 1 0 26a15 15 0 0 0 0-26Z',
  'M57 121a15 15 0 1 1 0 28a15 15 0 0 0 0-28Z',
  'M253 74a15 15 0 1 0 0 26a15 15 0 0 1 0-26Z',
  'M293 121a15 15 0 1 0 0 28a15 15 0 0 1 0-28Z',
];

export function MoonOverHills({ maximumWidth = WIDTH }: { maximumWidth?: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const skyId = useId();
  const archId = useId();
  const moonColor = isDark ? colors.text : colors.surface;
  return (
    <View aria-hidden style={{ width: '100%', maxWidth: maximumWidth, alignSelf: 'center' }}>
      <View style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.luteal} />
              <Stop offset="0.7" stopColor={colors.periodSoft} />
            </LinearGradient>
            <ClipPath id={archId}>
              <Path d={ARCH_PATH} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${archId})`}>
            <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
            <Circle cx={175} cy={71} r={40} fill={moonColor} opacity={isDark ? 0.12 : 0.35} />
            <Circle cx={175} cy={71} r={27} fill={moonColor} />
            {CRESCENT_PATHS.map((path) => (
              <Path key={path} d={path} fill={moonColor} />
            ))}
            <Path d="M0 200c50-32 95-32 145-8s110 24 205-17v115H0Z" fill={colors.period} opacity={0.35} />
            <Path
              d="M0 220c60 20 110 28 170 2s120-44 180-10v78H0Z"
              fill={colors.period}
              opacity={isDark ? 0.55 : 0.78}
            />
            <Path d="M0 246c60-20 115-10 170 10s115 26 180 0v34H0Z" fill={isDark ? colors.accentSoft : colors.accent} />
          </G>
        </Svg>
      </View>
    </View>
  );
}
