import { toMillicelsius } from '@/domain/units/temperature';
import { buildTemperatures } from '@test/builders';

import { findTemperatureRise, isReadingDisturbed } from './findTemperatureRise';

const BASELINE = [36_400, 36_500, 36_600, 36_450, 36_500, 36_400];

function findRise(millicelsiusValues) {
  return findTemperatureRise(buildTemperatures('2027-03-01', millicelsiusValues));
}

test('a rise of exactly 0.2 °C from 36.6 confirms', () => {
  expect(findRise([...BASELINE, 36_800, 36_800, 36_800])).toEqual({
    firstHighDate: '2027-03-07',
    coverLineMillicelsius: 36_600,
  });
});

test.each([
  ['a rise of 0.19 °C', [...BASELINE, 36_790, 36_790, 36_790]],
  ['a second high reading of 0.19 °C', [...BASELINE, 36_800, 36_790, 36_800]],
  ['two high readings', [...BASELINE, 36_800, 36_800]],
  ['a baseline of five readings', [...BASELINE.slice(1), 36_800, 36_800, 36_800]],
  ['three days of fever', [...BASELINE, 38_000, 38_600, 38_200]],
  ['three high readings over five days', [...BASELINE, 36_800, null, 36_800, null, 36_800]],
  ['a baseline that starts 11 days earlier', [...BASELINE, null, null, null, null, null, 36_800, 36_800, 36_800]],
])('nothing is confirmed by %s', (_, millicelsiusValues) => {
  expect(findRise(millicelsiusValues)).toBeNull();
});

test('three high readings over four days confirm', () => {
  expect(findRise([...BASELINE, 36_800, null, 36_800, 36_800]).firstHighDate).toBe('2027-03-07');
});

test('a baseline that starts 10 days before the first high reading confirms', () => {
  expect(findRise([...BASELINE, null, null, null, null, 36_800, 36_800, 36_800]).firstHighDate).toBe('2027-03-11');
});

test('a disturbed reading does not raise the cover line', () => {
  const dayLogs = buildTemperatures('2027-03-01', [...BASELINE, 37_000, 36_800, 36_800, 36_800]);
  dayLogs[6].isTemperatureDisturbed = true;

  expect(findTemperatureRise(dayLogs)).toEqual({ firstHighDate: '2027-03-08', coverLineMillicelsius: 36_600 });
});

test.each([
  [98.24, { firstHighDate: '2027-03-07', coverLineMillicelsius: 36_600 }],
  [98.22, null],
])('high readings of %s °F give the same result as in Celsius', (highDegrees, expectedRise) => {
  const degreeValues = [97.52, 97.7, 97.88, 97.61, 97.7, 97.52, highDegrees, highDegrees, highDegrees];

  expect(findRise(degreeValues.map((degrees) => toMillicelsius(degrees, 'fahrenheit')))).toEqual(expectedRise);
});

test.each([
  [37_500, undefined, false],
  [37_510, undefined, true],
  [37_990, false, false],
  [38_000, false, true],
  [36_400, true, true],
])('isReadingDisturbed(%s, %s) is %s', (millicelsius, isMarkedDisturbed, expected) => {
  expect(isReadingDisturbed(millicelsius, isMarkedDisturbed)).toBe(expected);
});
