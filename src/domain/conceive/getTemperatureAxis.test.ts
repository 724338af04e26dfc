import { getTemperatureAxis } from './getTemperatureAxis';

test.each([
  ['encloses a typical cycle', [36_280, 36_790], 'celsius', { minimum: 36.2, maximum: 36.8, step: 0.2 }],
  ['has round Fahrenheit steps', [36_280, 36_790], 'fahrenheit', { minimum: 97.2, maximum: 98.4, step: 0.4 }],
  ['has a default without readings', [], 'celsius', { minimum: 36.2, maximum: 36.8, step: 0.2 }],
  ['leaves room for a rise', [36_050, 36_100], 'celsius', { minimum: 36, maximum: 36.6, step: 0.2 }],
  ['ignores a fever', [36_280, 39_500], 'celsius', { minimum: 36.2, maximum: 36.8, step: 0.2 }],
  ['widens its step for an outlier', [34_100, 36_790], 'celsius', { minimum: 33.6, maximum: 36.8, step: 0.8 }],
])('the axis %s', (_, millicelsiusValues, unit, expectedAxis) => {
  expect(getTemperatureAxis(millicelsiusValues, unit)).toEqual(expectedAxis);
});
