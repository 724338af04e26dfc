import { migrateRows } from './migrations';

const MIGRATIONS = [(rows) => [...rows, 'version 2'], (rows) => [...rows, 'version 3']];

test.each([
  [1, ['version 2', 'version 3']],
  [2, ['version 3']],
  [3, []],
])('rows of version %i pass through the later migrations in order', (schemaVersion, expectedRows) => {
  expect(migrateRows({ schemaVersion, rows: [] }, MIGRATIONS)).toEqual(expectedRows);
});

test('a newer schemaVersion throws', () => {
  expect(() => migrateRows({ schemaVersion: 4, rows: [] }, MIGRATIONS)).toThrow(
    'schemaVersion must be from 1 to 3; received 4',
  );
});
