import './chartModules';

import { type EChartsType, init } from 'echarts/core';
import { type RefObject, useEffect, useRef } from 'react';

import type { ChartSurfaceProps } from './NativeViews';

/** Draws into the element that receives the returned ref. The caller registers an SVG renderer. */
export function useChartInstance({
  option,
  theme,
  width,
  height,
}: ChartSurfaceProps): RefObject<HTMLDivElement | null> {
  const elementRef = useRef<HTMLDivElement>(null);
  const chartRef = useRef<EChartsType>(null);
  useEffect(() => {
    const chart = init(elementRef.current, theme, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [theme, width, height]);
  useEffect(
    () => chartRef.current?.setOption({ ...option, animation: false }, { notMerge: true }),
    [option, theme, width, height],
  );
  return elementRef;
}
