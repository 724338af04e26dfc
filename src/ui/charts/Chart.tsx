import type { EChartsOption } from 'echarts';
import { type ReactElement, Suspense, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { Palette } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

type ChartProps = {
  /** What the chart shows, in full words, for screen readers. */
  label: string;
  /** May use line, bar and scatter series, and mark lines. */
  option: EChartsOption;
  height: number;
};

function createChartTheme(colors: Palette): object {
  const textStyle = { fontFamily: FONT_FAMILIES.regular, fontSize: 12, color: colors.textMuted };
  const axis = {
    axisLine: { show: false },
    axisTick: { show: false },
    axisLabel: textStyle,
    splitLine: { lineStyle: { color: colors.border } },
  };
  return {
    color: [colors.accent, colors.fertile, colors.period, colors.warning],
    textStyle,
    categoryAxis: axis,
    valueAxis: axis,
  };
}

/** An ECharts chart in the current theme. It ignores touches; a caller lays its own controls over it. */
export function Chart({ label, option, height }: ChartProps): ReactElement {
  const { ChartSurface } = useServices();
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  // Loading ECharts takes longer than rendering the rest of a screen, which is therefore shown first.
  const surfaceWidth = useDeferredValue(width, 0);
  const theme = createChartTheme(colors);
  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={{ height, pointerEvents: 'none' }}>
      <Suspense>
        {surfaceWidth > 0 && <ChartSurface option={option} theme={theme} width={surfaceWidth} height={height} />}
      </Suspense>
    </View>
  );
}
