import type { ReactElement } from 'react';
import { Circle, Line, Rect, Svg } from 'react-native-svg';

import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

const HEIGHT = 20;
const BAND_HEIGHT = 10;
const BAND_LOWER_PERCENTILES = [0, 3, 15];

/** Decorative: marks `percentile` on the bands of the growth chart. Null draws the bands alone. */
export function PercentileScale({ percentile }: { percentile: number | null }): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const markerRadius = HEIGHT / 2;

  function getX(value: number): number {
    return (width * value) / 100;
  }

  return (
    <Column aria-hidden onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT}>
        {BAND_LOWER_PERCENTILES.map((lowerPercentile) => (
          <Rect
            key={lowerPercentile}
            x={getX(lowerPercentile)}
            y={(HEIGHT - BAND_HEIGHT) / 2}
            width={getX(100 - 2 * lowerPercentile)}
            height={BAND_HEIGHT}
            rx={BAND_HEIGHT / 2}
            fill={colors.fertile}
            opacity={0.12}
          />
        ))}
        <Line x1={getX(50)} x2={getX(50)} y1={2} y2={HEIGHT - 2} stroke={colors.fertile} strokeWidth={1} />
        {percentile !== null && (
          <Circle
            cx={Math.min(width - markerRadius, Math.max(markerRadius, getX(percentile)))}
            cy={HEIGHT / 2}
            r={markerRadius - 1.5}
            fill={colors.period}
            stroke={colors.surface}
            strokeWidth={3}
          />
        )}
      </Svg>
    </Column>
  );
}
