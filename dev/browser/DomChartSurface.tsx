import { use as registerModules } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import type { ReactElement } from 'react';

import type { ChartSurfaceProps } from '@/services/NativeViews';
import { useChartInstance } from '@/services/useChartInstance';

registerModules([SVGRenderer]);

export function DomChartSurface(props: ChartSurfaceProps): ReactElement {
  return <div ref={useChartInstance(props)} />;
}
