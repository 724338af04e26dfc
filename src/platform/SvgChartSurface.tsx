import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as registerModules } from 'echarts/core';
import type { ReactElement } from 'react';

import type { ChartSurfaceProps } from '@/services/NativeViews';
import { useChartInstance } from '@/services/useChartInstance';

registerModules([SVGRenderer]);

export default function SvgChartSurface(props: ChartSurfaceProps): ReactElement {
  return <SvgChart ref={useChartInstance(props)} handleGesture={false} />;
}
