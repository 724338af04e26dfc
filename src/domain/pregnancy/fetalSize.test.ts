import { getFetalSize } from './fetalSize';

test.each([
  [6, 5, 'crownRump', null],
  [13, 67, 'crownRump', 73],
  [14, 150, 'crownHeel', 93],
  [23, 310, 'crownHeel', 570],
  [40, 510, 'crownHeel', 3600],
])(
  'at %i weeks the length is %i mm %s and the weight in grams is %s',
  (completedWeeks, lengthMillimeters, lengthType, weightGrams) => {
    expect(getFetalSize(completedWeeks)).toEqual({ lengthMillimeters, lengthType, weightGrams });
  },
);

test.each([5, 41])('there is no size at %i weeks', (completedWeeks) => {
  expect(getFetalSize(completedWeeks)).toBeNull();
});
