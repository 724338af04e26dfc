import { buildContraceptionCourse } from '@test/builders';

import { contraceptionCourseSchema } from './contraception';
import { getDueTime, getZoneChangeGapMilliseconds, setDueTime } from './doseTime';

describe('a pill whose time zone is unknown to the device', () => {
  const course = buildContraceptionCourse({ startDate: '2027-06-01', reminderTimeZone: 'Europe/Nowhere' });

  test('is a valid record', () => {
    expect(contraceptionCourseSchema.safeParse(course).success).toBe(true);
  });

  test('is due at its time in the zone of the device', () => {
    expect(getDueTime(course, '2027-06-02', 'Europe/Berlin')).toBe('09:00');
  });

  test('has no zone change gap', () => {
    expect(getZoneChangeGapMilliseconds(course, Date.parse('2027-06-02T12:00Z'), 'Europe/Berlin')).toBeNull();
  });

  test('adopts the zone of the device with a new time', () => {
    expect(setDueTime(course, '21:00', '2027-06-02', 'Europe/Berlin').reminderTimeZone).toBe('Europe/Berlin');
  });
});
