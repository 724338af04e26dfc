import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme/ThemeContext';

const BAR_HEIGHTS = [44, 40, 48, 58, 42, 45];
const BAR_BASELINE = 176;

/** Three sheets of paper under the app's arch. */
export function ReportIllustration(): ReactElement {
  const { colors } = useTheme();
  const sheet = { rx: 10, fill: colors.surface, stroke: colors.border };
  const line = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={280} height={216} viewBox="0 0 280 216">
        <Path d="M0 140a140 140 0 0 1 280 0v52a24 24 0 0 1-24 24H24a24 24 0 0 1-24-24Z" fill={colors.accentSoft} />
        <G transform="rotate(-9 76 130)">
          <Rect x={30} y={70} width={92} height={120} {...sheet} />
          <Path d="M42 90h26M42 156h30M42 168h22" stroke={colors.border} strokeWidth={5} {...line} />
          <Path d="m42 134 7-4 7 5 7-3 7-20 7 3 7-4" stroke={colors.fertile} strokeWidth={2.5} {...line} />
        </G>
        <G transform="rotate(9 204 130)">
          <Rect x={158} y={70} width={92} height={120} {...sheet} />
          <Path d="M190 96h46M190 114h36M190 132h28M190 150h20" stroke={colors.luteal} strokeWidth={7} {...line} />
        </G>
        <Rect x={80} y={36} width={120} height={158} {...sheet} />
        <Path d="M97 56h52" stroke={colors.accent} strokeWidth={7} {...line} />
        <Path d="M96 78h34M146 78h30" stroke={colors.border} strokeWidth={4} {...line} />
        <Path d="M97 90h22M147 90h36" stroke={colors.textMuted} strokeWidth={6} {...line} />
        {BAR_HEIGHTS.map((height, index) => (
          <G key={index} transform={`translate(${94 + index * 16} ${BAR_BASELINE})`}>
            <Rect y={-height} width={11} height={height} rx={4} fill={colors.luteal} />
            <Rect y={-12} width={11} height={12} rx={4} fill={colors.period} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
