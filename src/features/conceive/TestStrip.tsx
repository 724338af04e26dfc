import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { TestResult } from '@/domain/dayLog/dayLog';
import { DEFAULT_PALETTES } from '@/ui/theme/palette';

const WIDTH = 120;
const HEIGHT = 32;

/** An ovulation test strip. On a positive one, the test line is as dark as the control line. */
export function TestStrip({ result, width }: { result: TestResult; width: number }): ReactElement {
  // A dark palette would invert which of the two lines is darker.
  const colors = DEFAULT_PALETTES.light;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} rx={9} fill={colors.surfaceMuted} />
        <Path
          d="M17 11l-5 5l5 5M25 11l-5 5l5 5"
          stroke={colors.textMuted}
          strokeWidth={1.5}
          opacity={0.5}
          fill="none"
        />
        <Rect x={44} width={6} height={HEIGHT} fill={colors.period} opacity={result === 'positive' ? 1 : 0.16} />
        <Rect x={62} width={6} height={HEIGHT} fill={colors.period} />
        <Path
          d="M84 0h27a9 9 0 0 1 9 9v14a9 9 0 0 1-9 9H84Z"
          fill={colors.fertile}
          opacity={result === 'positive' ? 1 : 0.35}
        />
      </Svg>
    </View>
  );
}
