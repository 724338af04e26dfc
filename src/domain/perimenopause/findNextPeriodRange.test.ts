import { findNextPeriodRange } from './findNextPeriodRange';

const cycles = [{ startDate: '2027-04-26' }];

test('the range is the predicted start plus and minus its margin', () => {
  const predictions = [{ startDate: '2027-05-24', marginDays: 5, isRoughGuess: false }];

  expect(findNextPeriodRange({ cycles, predictions })).toEqual({ startDate: '2027-05-19', endDate: '2027-05-29' });
});

test('a rough guess starts no earlier than 10 days after the last period started', () => {
  const predictions = [{ startDate: '2027-05-24', marginDays: 30, isRoughGuess: true }];

  expect(findNextPeriodRange({ cycles, predictions })).toEqual({ startDate: '2027-05-06', endDate: '2027-06-23' });
});
