import { IMPORT_OPTIONS } from '@test/importFiles';

import { resolveRecordDates } from './resolveRecordDates';

test.each([
  ['the zone of the record', '2026-07-01 20:00:00 +0100', 'Asia/Tokyo', '2026-07-02'],
  ['the device zone for a summer midnight exported in winter', '2026-06-30 23:00:00 +0100', undefined, '2026-07-01'],
  ['the device zone when the zone of the record is unknown', '2026-06-30 23:00:00 +0100', 'Nowhere', '2026-07-01'],
  [
    'the written date for an offset that the device zone never has',
    '2026-06-30 23:00:00 -0800',
    undefined,
    '2026-06-30',
  ],
])('uses %s', (_title, startDate, timeZone, expectedDate) => {
  expect(resolveRecordDates({ attributes: { startDate }, timeZone }, IMPORT_OPTIONS).startDate).toBe(expectedDate);
});

test.each([
  ['2027-03-04 00:00:00 +0100', '2027-03-03'],
  ['2027-03-04 00:00:01 +0100', '2027-03-04'],
])('a record that ends at %s covers the days up to %s', (endDate, expectedDate) => {
  const attributes = { startDate: '2027-03-01 00:00:00 +0100', endDate };

  expect(resolveRecordDates({ attributes }, IMPORT_OPTIONS).endDate).toBe(expectedDate);
});
