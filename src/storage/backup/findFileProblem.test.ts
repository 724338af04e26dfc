import { findFileProblem } from './findFileProblem';

const SALT = '\x9c\x01\xe7\x42\xb0\x13\x88\x5d\xfa\x06\x71\xce\x2b\x94\xd3\x60';

test.each([
  ['an empty file', 'empty', '', 0],
  ['a CSV file', 'foreign', 'date,flow\r\n2027-', 300],
  ['a ZIP file', 'foreign', 'PK\x03\x04', 5000],
  ['an unencrypted SQLite file', 'foreign', 'SQLite format 3\0', 8192],
  ['a backup that ends inside a page', 'truncated', SALT, 10_000],
  ['a backup', null, SALT, 20_480],
  ['a backup whose salt starts like a ZIP file', null, `PK${SALT.slice(2)}`, 20_480],
])('%s has the problem %p', async (_description, expectedProblem, header, sizeBytes) => {
  const file = { sizeBytes, readBytes: async () => Buffer.from(header, 'latin1') };

  expect(await findFileProblem(file)).toBe(expectedProblem);
});
