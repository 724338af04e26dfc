import { editPeriodDates } from './editPeriodDates';

const CONFIRMED_PERIOD = [
  { date: '2027-05-10', flow: 'heavy', periodOverride: 'newPeriod' },
  { date: '2027-05-11', flow: 'light' },
];

test('adding days before a confirmed start moves the override to the earliest', () => {
  expect(editPeriodDates(CONFIRMED_PERIOD, { addedDates: ['2027-05-08', '2027-05-09'], removedDates: [] })).toEqual([
    { date: '2027-05-08', flow: 'unspecified', periodOverride: 'newPeriod' },
    { date: '2027-05-09', flow: 'unspecified' },
    { date: '2027-05-10', flow: 'heavy' },
  ]);
});

test('removing a confirmed start moves the override to the next day', () => {
  expect(editPeriodDates(CONFIRMED_PERIOD, { addedDates: [], removedDates: ['2027-05-10'] })).toEqual([
    { date: '2027-05-10' },
    { date: '2027-05-11', flow: 'light', periodOverride: 'newPeriod' },
  ]);
});

test('removing a whole confirmed period removes its override', () => {
  expect(editPeriodDates(CONFIRMED_PERIOD, { addedDates: [], removedDates: ['2027-05-10', '2027-05-11'] })).toEqual([
    { date: '2027-05-10' },
    { date: '2027-05-11' },
  ]);
});

test('adding a separate day leaves a confirmed start unchanged', () => {
  expect(editPeriodDates(CONFIRMED_PERIOD, { addedDates: ['2027-05-08'], removedDates: [] })).toEqual([
    { date: '2027-05-08', flow: 'unspecified' },
  ]);
});
