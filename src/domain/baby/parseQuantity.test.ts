import { parseMetricWeight, parsePoundsAndOunces } from './parseQuantity';

test.each([
  ['3.45', 3450],
  [' 3,45 ', 3450],
  ['3.450', 3450],
  ['3450', 3450],
  [' ', undefined],
  ['3.4.5', NaN],
])('the metric weight %j is %p grams', (text, expectedGrams) => {
  expect(parseMetricWeight(text)).toBe(expectedGrams);
});

test.each([
  ['7', '8', 3402],
  ['7.5', '', 3402],
  ['', '120', 3402],
  ['', '', undefined],
  ['7', 'x', NaN],
])('%j pounds and %j ounces is %p grams', (poundsText, ouncesText, expectedGrams) => {
  expect(parsePoundsAndOunces(poundsText, ouncesText)).toBe(expectedGrams);
});
