import { splitIntoRows } from './splitIntoRows';

test.each([
  [5, ['abcde']],
  [4, ['ab', 'cde']],
  [2, ['a', 'bc', 'de']],
  [0, ['a', 'b', 'c', 'd', 'e']],
])('with at most %i items per row, five items split into %j', (maximumLength, expectedRows) => {
  const rows = splitIntoRows(['a', 'b', 'c', 'd', 'e'], (row) => row.length <= maximumLength);

  expect(rows.map((row) => row.join(''))).toEqual(expectedRows);
});
