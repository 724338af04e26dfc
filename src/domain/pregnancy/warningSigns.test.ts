import { buildCycleHistory, buildPregnancy } from '@test/builders';

import { areWarningSignsRelevant, hasRecentPregnancyBleeding } from './warningSigns';

const ONGOING = buildPregnancy({ gestationalStartDate: '2027-03-01' });

test.each([
  ['2028-04-26', true],
  ['2028-04-27', false],
])('after an end on 26 April 2027, relevance on %s is %s', (today, expected) => {
  const history = buildCycleHistory({ pregnancies: [{ ...ONGOING, endDate: '2027-04-26' }] });

  expect(areWarningSignsRelevant(history, today)).toBe(expected);
});

test('warning signs are relevant in postpartum mode without a baby profile', () => {
  expect(areWarningSignsRelevant(buildCycleHistory({ profile: { mode: 'postpartum' } }), '2027-05-12')).toBe(true);
});

test('warning signs are relevant after a birth that has only a baby profile', () => {
  expect(areWarningSignsRelevant(buildCycleHistory({ babies: [{ birthDate: '2027-01-01' }] }), '2027-05-12')).toBe(
    true,
  );
});

test.each([
  ['spotting', '2027-05-10', '2027-05-12', true],
  ['spotting', '2027-05-09', '2027-05-12', false],
  ['none', '2027-05-12', '2027-05-12', false],
  ['medium', '2027-03-03', '2027-03-04', false],
])('flow %s on %s is recent pregnancy bleeding on %s: %s', (flow, date, today, expected) => {
  const history = buildCycleHistory({ pregnancies: [ONGOING], dayLogs: [{ date, flow }] });

  expect(hasRecentPregnancyBleeding(history, today)).toBe(expected);
});
