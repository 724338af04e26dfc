import { render, screen } from '@testing-library/react-native';

import SvgChartSurface from './SvgChartSurface';

const THEME = { textStyle: { fontFamily: 'Figtree_400Regular', fontSize: 12 } };

function buildChart(categoryLabel, width = 300) {
  const option = {
    xAxis: { type: 'category', data: [categoryLabel] },
    yAxis: { type: 'value', show: false },
    series: [{ type: 'bar', data: [28] }],
  };
  return <SvgChartSurface option={option} theme={THEME} width={width} height={200} />;
}

function listNativeProps(viewType) {
  return screen.container.queryAll(({ type }) => type.startsWith(viewType)).map(({ props }) => props);
}

test('a label has the font of the theme', async () => {
  await render(buildChart('May'));

  expect(listNativeProps('RNSVGText')).toMatchObject([
    { font: { fontFamily: 'Figtree_400Regular', fontSize: '12px' } },
  ]);
});

test('a new option replaces the drawing', async () => {
  await render(buildChart('May'));

  await screen.rerender(buildChart('June'));

  expect(listNativeProps('RNSVGTSpan')).toMatchObject([{ content: 'June' }]);
});

test('a new width resizes the drawing', async () => {
  await render(buildChart('May', 300));

  await screen.rerender(buildChart('May', 250));

  expect(listNativeProps('RNSVGSvgView')).toMatchObject([{ bbWidth: 250 }]);
});
