import fc from 'fast-check';

import { toInstant, toLocalDate, toLocalTime } from './instant';

test.each([
  ['Pacific/Kiritimati', '2027-05-13'],
  ['Europe/Berlin', '2027-05-12'],
  ['Pacific/Pago_Pago', '2027-05-11'],
])('10:30 UTC on 12 May in %s is on %s', (timeZone, expectedDate) => {
  expect(toLocalDate(Date.parse('2027-05-12T10:30Z'), timeZone)).toBe(expectedDate);
});

test('a time that a clock change skips resolves to one hour later', () => {
  expect(toLocalTime(toInstant('2027-03-28', '02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe('03:30');
});

test('a time that a clock change repeats resolves to its first occurrence', () => {
  expect(toInstant('2027-10-31', '02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'));
});

test.each(['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe'])(
  'the wall clock in %s agrees with Intl',
  (timeZone) => {
    const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const property = fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }), (instant) => {
      expect(`${toLocalDate(instant, timeZone)} ${toLocalTime(instant, timeZone)}`).toBe(formatter.format(instant));
    });
    fc.assert(property, { seed: 3, numRuns: 1000 });
  },
);
