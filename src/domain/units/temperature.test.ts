import { fromMillicelsius, parseTemperature, toMillicelsius } from './temperature';

test.each([
  ['36,55', 36_550],
  ['36.55', 36_550],
  [' 36.55 ', 36_550],
  ['34', 34_000],
  ['42', 42_000],
  ['93.2', 34_000],
  ['107.6', 42_000],
])('"%s" is %i millicelsius', (text, millicelsius) => {
  expect(parseTemperature(text)).toEqual({ status: 'valid', millicelsius });
});

test.each([
  ['33.99', 'outOfRange'],
  ['42.01', 'outOfRange'],
  ['365', 'outOfRange'],
  ['36.5.5', 'notANumber'],
  ['3e1', 'notANumber'],
  ['  ', 'blank'],
])('"%s" has the status %s', (text, status) => {
  expect(parseTemperature(text)).toEqual({ status });
});

test('every two-decimal Fahrenheit reading reads back unchanged', () => {
  const readings = Array.from({ length: 1441 }, (_, index) => (9320 + index) / 100);

  expect(readings.map((degrees) => fromMillicelsius(toMillicelsius(degrees, 'fahrenheit'), 'fahrenheit'))).toEqual(
    readings,
  );
});
