import { buildCourseLog, parseWallClock } from '@test/reminderBuilders';

import { restartPack } from './courseDraft';
import { createDoseEvent, createEvent } from './doseEvents';
import { findDose, findDoseEvent, listDoses } from './doseSchedule';
import { getDueTime, getZoneChangeGapMilliseconds, setDueTime } from './doseTime';
import { getTimeInPlace } from './getTimeInPlace';

const JUNE = { startDate: '2027-06-01', endDate: '2027-06-30' };

function describeDoses(log) {
  return listDoses(log, JUNE).map(({ date, action }) => `${date} ${action}`);
}

test.each([
  [21, 7, '2027-06-21', 'takePill'],
  [21, 7, '2027-06-22', undefined],
  [21, 7, '2027-06-28', undefined],
  [21, 7, '2027-06-29', 'takePill'],
  [24, 4, '2027-06-24', 'takePill'],
  [24, 4, '2027-06-25', undefined],
  [28, 0, '2027-06-28', 'takePill'],
  [84, 7, '2027-08-23', 'takePill'],
  [84, 7, '2027-08-24', undefined],
])('the action of a %i/%i pill on %s is %s', (activeDayCount, breakDayCount, date, expectedAction) => {
  const log = buildCourseLog({ pill: { type: 'combined', activeDayCount, breakDayCount } });
  expect(findDose(log, date)?.action).toBe(expectedAction);
});

test('break reminders add a dose on break days', () => {
  expect(findDose(buildCourseLog({ isBreakReminderEnabled: true }), '2027-06-22').action).toBe('takeBreakPill');
});

test('a course has no dose on its end date', () => {
  expect(findDose(buildCourseLog({ endDate: '2027-06-10' }), '2027-06-10')).toBeUndefined();
});

test('patch doses fall on days 1, 8, 15 and 22', () => {
  expect(describeDoses(buildCourseLog({ method: 'patch' }))).toEqual([
    '2027-06-01 applyPatch',
    '2027-06-08 changePatch',
    '2027-06-15 changePatch',
    '2027-06-22 removePatch',
    '2027-06-29 applyPatch',
  ]);
});

test('ring doses fall on days 1 and 22', () => {
  expect(describeDoses(buildCourseLog({ method: 'ring' }))).toEqual([
    '2027-06-01 insertRing',
    '2027-06-22 removeRing',
    '2027-06-29 insertRing',
  ]);
});

test('restarting moves the later doses and keeps the earlier ones', () => {
  const course = restartPack(buildCourseLog({ method: 'ring' }).course, '2027-06-25');
  expect(describeDoses({ course, events: [] })).toEqual([
    '2027-06-01 insertRing',
    '2027-06-22 removeRing',
    '2027-06-25 insertRing',
  ]);
});

test.each([
  ['12 weeks after the start', {}, {}, '2027-08-24'],
  ['12 weeks after the last one given', {}, { '2027-08-20': 'taken' }, '2027-11-12'],
  ['after an edited interval', { injectionIntervalDays: 56 }, {}, '2027-07-27'],
])('an injection is due %s', (_, fields, events, expectedDate) => {
  expect(describeDoses(buildCourseLog({ method: 'injection', ...fields }, events))).toEqual([
    `${expectedDate} getInjection`,
  ]);
});

test.each(['hormonalIud', 'copperIud', 'implant'])('%s has separate check and replacement dates', (method) => {
  const log = buildCourseLog({ method, checkDate: '2027-07-13', replacementDate: '2032-06-01' });
  expect(describeDoses(log)).toEqual(['2027-07-13 checkDevice', '2032-06-01 replaceDevice']);
});

test.each([
  ['2027-06-06', false],
  ['2027-06-07', true],
  ['2027-06-11', true],
])('a patch change on %s logs the dose of 8 June: %s', (date, isExpected) => {
  const log = buildCourseLog({ method: 'patch' }, { [date]: 'changed' });
  expect(findDoseEvent(log, findDose(log, '2027-06-08')) !== undefined).toBe(isExpected);
});

test('a patch change that was logged six days late does not log the next one early', () => {
  const { course, events } = buildCourseLog({ method: 'patch' }, { '2027-06-14': 'changed' });
  const times = { dueAt: parseWallClock('2027-06-08 09:00'), occurredAt: parseWallClock('2027-06-14 12:00') };
  const log = { course, events: [{ ...events[0], ...times }] };
  expect(findDoseEvent(log, findDose(log, '2027-06-15'))).toBeUndefined();
});

describe('a checkup of 21 June', () => {
  function logCheckup(occurredAt) {
    const log = buildCourseLog({ method: 'copperIud', checkDate: '2027-06-21' });
    const fields = { id: 'checkup', doseDate: '2027-06-21', occurredAt: parseWallClock(occurredAt) };
    return { ...log, events: [createDoseEvent(log, fields, 'Europe/Berlin')] };
  }

  test('can be logged 14 days early', () => {
    const log = logCheckup('2027-06-07 23:00');
    expect(findDoseEvent(log, findDose(log, '2027-06-21')).id).toBe('checkup');
  });

  test('does not log a follow-up on 30 June', () => {
    const { course, events } = logCheckup('2027-06-21 08:00');
    const log = { course: { ...course, checkDate: '2027-06-30' }, events };
    expect(findDoseEvent(log, findDose(log, '2027-06-30'))).toBeUndefined();
  });
});

test('editing the time of a late patch change keeps the time at which it was due', () => {
  const { course, events } = buildCourseLog({ method: 'patch' }, { '2027-06-14': 'changed' });
  const event = { ...events[0], dueAt: parseWallClock('2027-06-08 09:00') };
  const fields = {
    id: event.id,
    type: 'changed',
    doseDate: event.date,
    occurredAt: parseWallClock('2027-06-14 13:00'),
  };
  expect(createEvent({ course, events: [event] }, fields, 'Europe/Berlin').dueAt).toBe(event.dueAt);
});

test.each([
  ['America/New_York', '08:00', { reminderTime: '08:00', reminderTimeZone: 'America/New_York' }],
  ['Pacific/Honolulu', '20:00', { reminderTime: '08:00', reminderTimeZone: 'Europe/Berlin' }],
])('a pill from Berlin that is set in %s to %s becomes %j', (timeZone, time, expectedFields) => {
  expect(setDueTime(buildCourseLog().course, time, '2027-06-08', timeZone)).toMatchObject(expectedFields);
});

test('a later pill does not log an earlier one', () => {
  const log = buildCourseLog({}, { '2027-06-09': 'taken' });
  expect(findDoseEvent(log, findDose(log, '2027-06-08'))).toBeUndefined();
});

test.each([
  ['pill', '03:00'],
  ['patch', '09:00'],
])('a %s set for 09:00 in Berlin is due at %s in New York', (method, expectedTime) => {
  expect(getDueTime(buildCourseLog({ method }).course, '2027-06-08', 'America/New_York')).toBe(expectedTime);
});

test.each([
  ['America/New_York', 30 * 3_600_000],
  ['Asia/Tokyo', 17 * 3_600_000],
  ['Asia/Kolkata', 20.5 * 3_600_000],
  ['Europe/Paris', null],
])('moving a pill from Berlin to %s causes a gap of %s ms', (timeZone, expectedGap) => {
  expect(getZoneChangeGapMilliseconds(buildCourseLog().course, parseWallClock('2027-06-08 12:00'), timeZone)).toBe(
    expectedGap,
  );
});

test.each([
  ['2027-01-31', { yearCount: 0, monthCount: 0, dayCount: 0 }],
  ['2027-02-28', { yearCount: 0, monthCount: 1, dayCount: 0 }],
  ['2029-05-30', { yearCount: 2, monthCount: 3, dayCount: 30 }],
])('the time in place from 31 January 2027 to %s is %j', (today, expectedTime) => {
  expect(getTimeInPlace('2027-01-31', today)).toEqual(expectedTime);
});
