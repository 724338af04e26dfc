import { buildCycleHistory, buildDayLog, buildPregnancy } from '@test/builders';

import { findPositiveTestDate } from './findPositiveTestDate';

function findOfferDate({ results = {}, lastPeriodStartDate, dismissalDate, today = '2027-05-12', ...tables }) {
  const dayLogs = Object.entries({ '2027-05-10': 'positive', ...results }).map(([date, pregnancyTest]) =>
    buildDayLog({ date, pregnancyTest }),
  );
  return findPositiveTestDate({
    history: buildCycleHistory({ dayLogs, ...tables }),
    lastPeriodStartDate,
    dismissalDate,
    today,
  });
}

function buildPregnancies(endDate) {
  return [buildPregnancy({ gestationalStartDate: '2027-02-01', endDate })];
}

test.each([
  ['on its own', {}],
  ['after an earlier negative test', { results: { '2027-05-08': 'negative' } }],
  ['after a dismissal in an earlier cycle', { dismissalDate: '2027-02-01' }],
  ['43 days after a pregnancy ended', { pregnancies: buildPregnancies('2027-03-28') }],
])('a positive test is offered %s', (_, input) => {
  expect(findOfferDate(input)).toBe('2027-05-10');
});

test.each([
  ['after a later negative test', { results: { '2027-05-11': 'negative' } }],
  ['after a later period', { lastPeriodStartDate: '2027-05-11' }],
  ['after its dismissal', { dismissalDate: '2027-05-10' }],
  ['when it is repeated after a dismissal', { dismissalDate: '2027-05-10', results: { '2027-05-12': 'positive' } }],
  ['in pregnancy mode', { profile: { mode: 'pregnancy' } }],
  ['during an ongoing pregnancy', { pregnancies: buildPregnancies(undefined) }],
  ['when its pregnancy has ended', { pregnancies: buildPregnancies('2027-05-11') }],
  ['42 days after a pregnancy ended', { pregnancies: buildPregnancies('2027-03-29') }],
  ['after a birth without a pregnancy record', { today: '2028-01-10', profile: { reportedBirthDate: '2028-01-05' } }],
  ['a year later', { today: '2028-05-12' }],
])('a positive test is not offered %s', (_, input) => {
  expect(findOfferDate(input)).toBeNull();
});
