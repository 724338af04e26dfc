import { getCircularShiftPValue } from './circularShiftTest';

const ONE_DAY_SAMPLE = { dayCount: 10, dayIndexes: [5], startIndex: 4, endIndex: 6 };

test('one day falls inside a 2-day window in 2 of 10 shifts', () => {
  expect(getCircularShiftPValue([ONE_DAY_SAMPLE])).toBeCloseTo(0.2);
});

test('a 2-day run fills a 2-day window in 1 of 10 shifts', () => {
  expect(getCircularShiftPValue([{ ...ONE_DAY_SAMPLE, dayIndexes: [4, 5] }])).toBeCloseTo(0.1);
});

test('cycles are shifted independently', () => {
  expect(getCircularShiftPValue([ONE_DAY_SAMPLE, ONE_DAY_SAMPLE])).toBeCloseTo(0.04);
});

test('a cycle with an empty window adds no evidence', () => {
  expect(getCircularShiftPValue([ONE_DAY_SAMPLE, { ...ONE_DAY_SAMPLE, endIndex: 4 }])).toBeCloseTo(0.2);
});
