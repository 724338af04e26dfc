import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { clampNumber } from '@/domain/units/limits';
import { useTheme } from '@/ui/theme/ThemeContext';

const SIZE = 168;
const BODY_PATH = 'M66 56h36c6 4 10 10 10 18v62a14 14 0 0 1-14 14H70a14 14 0 0 1-14-14V74c0-8 4-14 10-18Z';
const BODY_BOTTOM = 150;
const FULL_HEIGHT = 84;
const FULL_VOLUME_MILLILITERS = 240;

/** A bottle that is filled in proportion to `volumeMilliliters`. */
export function BottleIllustration({ volumeMilliliters }: { volumeMilliliters: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const clipId = useId();
  const fillHeight = FULL_HEIGHT * clampNumber(volumeMilliliters / FULL_VOLUME_MILLILITERS, 0, 1);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={BODY_PATH} />
          </ClipPath>
        </Defs>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.warningSoft} />
        <Path d={BODY_PATH} fill={colors.warning} opacity={0.12} />
        <G clipPath={`url(#${clipId})`}>
          <Rect
            y={BODY_BOTTOM - fillHeight}
            width={SIZE}
            height={fillHeight}
            fill={isDark ? colors.text : colors.surface}
          />
        </G>
        <G stroke={colors.warning} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M70 44c0-9 9-9 9-16v-5a5 5 0 0 1 10 0v5c0 7 9 7 9 16Z" />
          <Rect x={63} y={44} width={42} height={12} rx={4} fill={colors.warning} />
          <Path d={BODY_PATH} />
          <Path d="M57 87h14M57 108h9M57 129h14" />
        </G>
      </Svg>
    </View>
  );
}
