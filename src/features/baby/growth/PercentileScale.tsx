import type { ReactElement } from 'react';
import { Line, Path, Rect, Svg } from 'react-native-svg';

import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

const POINTER_SIZE = 6;
const BAND_TOP = POINTER_SIZE + 2;
const BAND_HEIGHT = 8;
const HEIGHT = BAND_TOP + BAND_HEIGHT;
const BAND_LOWER_PERCENTILES = [0, 3, 15];

/** Decorative: marks `percentile` on the bands of the growth chart. Null draws the bands alone. */
export function PercentileScale({ percentile }: { percentile: number | null }): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();

  function getX(value: number): number {
    return POINTER_SIZE + ((width - 2 * POINTER_SIZE) * value) / 100;
  }

  return (
    <Column aria-hidden onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT}>
        {BAND_LOWER_PERCENTILES.map((lowerPercentile) => (
          <Rect
            key={lowerPercentile}
            x={getX(lowerPercentile)}
            y={BAND_TOP}
            width={getX(100 - lowerPercentile) - getX(lowerPercentile)}
            height={BAND_HEIGHT}
            rx={2}
            fill={colors.fertile}
            opacity={0.12}
          />
        ))}
        <Line x1={getX(50)} x2={getX(50)} y1={BAND_TOP} y2={HEIGHT} stroke={colors.surface} strokeWidth={2} />
        {percentile !== null && (
          <Path
            d={`M${getX(percentile)} ${BAND_TOP}l${-POINTER_SIZE} ${-BAND_TOP}h${2 * POINTER_SIZE}Z`}
            fill={colors.fertile}
          />
        )}
      </Svg>
    </Column>
  );
}
