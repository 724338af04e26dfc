import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

const BAR_WIDTH_RATIO = 0.68;
const MAXIMUM_BAR_WIDTH = 11;
const MISSING_VALUE_WIDTH = 3;

/** `fraction` is the height from 0 to 1. Null draws a small dot, which differs from a value of 0. */
export type DayBar = { fraction: number | null; color: ColorRole; opacity?: number };

type DayBarsProps = { label: string; bars: readonly DayBar[]; height: number };

type BarGroup = { color: ColorRole; opacity: number; strokeWidth: number; path: string };

/** One path per style is much cheaper on a phone than one native view per bar. */
function groupBars(bars: readonly DayBar[], width: number, height: number): Map<string, BarGroup> {
  const step = width / bars.length;
  const groups = new Map<string, BarGroup>();
  bars.forEach(({ fraction, color, opacity = 1 }, index) => {
    const strokeWidth = Math.min(step * BAR_WIDTH_RATIO, fraction === null ? MISSING_VALUE_WIDTH : MAXIMUM_BAR_WIDTH);
    // Renderers differ on whether a line of zero length gets its round caps.
    const length = Math.max(0.1, (fraction ?? 0) * (height - strokeWidth));
    const key = `${color} ${opacity} ${strokeWidth}`;
    const path = `${groups.get(key)?.path ?? ''}M${(index + 0.5) * step} ${height - strokeWidth / 2}v${-length}`;
    groups.set(key, { color, opacity, strokeWidth, path });
  });
  return groups;
}

/** One rounded bar per day, spread evenly over the available width. */
export function DayBars({ label, bars, height }: DayBarsProps): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={{ height }}>
      <Svg width={width} height={height}>
        {[...groupBars(bars, width, height)].map(([key, { color, opacity, strokeWidth, path }]) => (
          <Path
            key={key}
            d={path}
            stroke={colors[color]}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
