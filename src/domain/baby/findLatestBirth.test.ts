import { buildCycleHistory, buildPregnancy } from '@test/builders';

import { findLatestBirth } from './findLatestBirth';

const OLDER_BABY = { id: 'older', name: '', birthDate: '2026-02-01' };

test('there is no birth in an empty history', () => {
  expect(findLatestBirth(buildCycleHistory())).toBeNull();
});

test('the latest birth has twins born across midnight and no older sibling', () => {
  const twins = [
    { id: 'first', name: '', birthDate: '2027-05-01' },
    { id: 'second', name: '', birthDate: '2027-05-02' },
  ];
  const birth = findLatestBirth(buildCycleHistory({ babies: [OLDER_BABY, ...twins] }));
  expect(birth.babies.map((baby) => baby.id)).toEqual(['first', 'second']);
});

test('a birth without a profile has no babies, although an older sibling has one', () => {
  const pregnancies = [
    buildPregnancy({ gestationalStartDate: '2026-08-01', endDate: '2027-05-01', hasEndedInBirth: true }),
  ];
  expect(findLatestBirth(buildCycleHistory({ babies: [OLDER_BABY], pregnancies }))).toEqual({
    date: '2027-05-01',
    babies: [],
  });
});
