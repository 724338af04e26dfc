import { buildDayLog } from '@test/builders';

import { listFertileDays } from './bestDays';

test('the best days are ovulation −2 to 0, and have the three highest ranks', () => {
  const bestDays = listFertileDays('2027-05-10', []).filter((day) => day.isBestDay);

  expect(bestDays.map(({ date, rank }) => [date, rank])).toEqual([
    ['2027-05-08', 3],
    ['2027-05-09', 2],
    ['2027-05-10', 1],
  ]);
});

test('intercourse is marked only on the window days where it is true', () => {
  const dayLogs = [
    buildDayLog({ date: '2027-05-04', hadIntercourse: true }),
    buildDayLog({ date: '2027-05-08', hadIntercourse: true }),
    buildDayLog({ date: '2027-05-09', hadIntercourse: false }),
  ];

  const markedDays = listFertileDays('2027-05-10', dayLogs).filter((day) => day.hadIntercourse);

  expect(markedDays.map((day) => day.date)).toEqual(['2027-05-08']);
});
