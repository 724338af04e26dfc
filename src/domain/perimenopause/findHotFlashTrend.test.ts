import { addDays } from '@/domain/dates/localDate';
import { buildDayLog } from '@test/builders';

import { findHotFlashTrend } from './findHotFlashTrend';

function buildCounts(startDate, dayCount, hotFlashCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildDayLog({ date: addDays(startDate, index), hotFlashCount }),
  );
}

test.each([
  [4, 3, 'decreasing'],
  [4, 5, 'increasing'],
  [8, 7, 'stable'],
  [0, 0, 'stable'],
])('a change from %i to %i a day is %s', (earlierCount, recentCount, expectedTrend) => {
  const dayLogs = [...buildCounts('2027-04-20', 5, earlierCount), ...buildCounts('2027-05-01', 5, recentCount)];

  expect(findHotFlashTrend(dayLogs, '2027-05-12')).toBe(expectedTrend);
});

test('four logged days before today give no trend', () => {
  const dayLogs = [...buildCounts('2027-04-20', 5, 8), ...buildCounts('2027-05-08', 5, 1)];

  expect(findHotFlashTrend(dayLogs, '2027-05-12')).toBeNull();
});
