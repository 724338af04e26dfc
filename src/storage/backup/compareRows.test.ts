import { toStoredRows } from '@dev/scenarios/scenario';
import { buildPeriod, buildPregnancy } from '@test/builders';

import { compareRows } from './compareRows';

const BACKUP_ROWS = toStoredRows({ dayLogs: buildPeriod('2027-03-01', 3) });

test.each([
  ['a subset of the backup', 0, buildPeriod('2027-03-01', 2)],
  ['two days that the backup lacks', 2, buildPeriod('2027-03-01', 5)],
  ['a day that was edited since the backup', 1, buildPeriod('2027-03-01', 1, 'heavy')],
])('replacing %s loses %i rows', (_description, expectedCount, dayLogs) => {
  expect(compareRows(BACKUP_ROWS, toStoredRows({ dayLogs })).lostRowCount).toBe(expectedCount);
});

test('the counts omit categories that are empty on both sides', () => {
  const currentRows = toStoredRows({ pregnancies: [buildPregnancy({ gestationalStartDate: '2027-01-01' })] });

  expect(compareRows(BACKUP_ROWS, currentRows).counts).toEqual([
    { category: 'days', backupCount: 3, currentCount: 0 },
    { category: 'pregnancy', backupCount: 0, currentCount: 1 },
  ]);
});
