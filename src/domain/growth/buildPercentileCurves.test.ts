import { buildCombinedRange } from './buildPercentileCurves';

test('the combined range starts at the 3rd percentile for girls', () => {
  expect(buildCombinedRange('lengthMillimeters', 90).lowerPoints[0].value).toBeCloseTo(456, 0);
});

test('the combined range ends at the 97th percentile for boys', () => {
  expect(buildCombinedRange('lengthMillimeters', 90).upperPoints[0].value).toBeCloseTo(534, 0);
});
