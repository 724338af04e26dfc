import { buildPregnancy } from '@test/builders';

import { getLatestEndDate, resolveDating } from './dating';

const TODAY = '2027-06-01';

test.each([
  { method: 'lastPeriod', knownDate: '2027-03-01' },
  { method: 'conception', knownDate: '2027-03-15' },
  { method: 'embryoTransfer', knownDate: '2027-03-18', embryoAgeDays: 3 },
  { method: 'embryoTransfer', knownDate: '2027-03-20', embryoAgeDays: 5 },
  { method: 'embryoTransfer', knownDate: '2027-03-21', embryoAgeDays: 6 },
  { method: 'scan', knownDate: '2027-05-27', scanAgeDays: 87 },
  { method: 'dueDate', knownDate: '2027-12-06' },
  { method: 'dueDate', knownDate: '2027-12-13', isDueAt41Weeks: true },
])('$method on $knownDate gives a start on 1 March', (input) => {
  expect(resolveDating(input, [], TODAY)).toEqual({ status: 'valid', gestationalStartDate: '2027-03-01' });
});

test.each([
  [undefined, 'dateMissing'],
  ['2027-06-02', 'startsInFuture'],
  ['2027-06-01', 'valid'],
  ['2026-07-28', 'valid'],
  ['2026-07-27', 'tooLongAgo'],
])('a last period on %s is %s', (knownDate, expected) => {
  expect(resolveDating({ method: 'lastPeriod', knownDate }, [], TODAY).status).toBe(expected);
});

test.each([
  ['2027-03-14', 'valid'],
  ['2027-03-15', 'overlapsPastPregnancy'],
])('a conception on 15 March after a pregnancy that ended on %s is %s', (endDate, expected) => {
  const pregnancies = [buildPregnancy({ gestationalStartDate: '2027-01-10', endDate })];

  expect(resolveDating({ method: 'conception', knownDate: '2027-03-15' }, pregnancies, TODAY).status).toBe(expected);
});

test('an end date cannot pass the start of the next pregnancy', () => {
  const pregnancies = ['2027-01-10', '2027-04-20'].map((gestationalStartDate) =>
    buildPregnancy({ gestationalStartDate }),
  );

  expect(getLatestEndDate(pregnancies[0], pregnancies, TODAY)).toBe('2027-04-20');
});
