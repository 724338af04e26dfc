import { buildCourseLog, parseWallClock } from '@test/reminderBuilders';

import { createEvent } from './doseEvents';
import { findUnloggedPreviousPill, getActionableDose, getDoseStatus } from './getDoseStatus';
import { isEventLate } from './isEventLate';
import { listPackCells } from './listPackCells';
import { getPackDay } from './packSchedule';

function getStatus(log, now, timeZone = 'Europe/Berlin') {
  return getDoseStatus(log, parseWallClock(now, timeZone), timeZone);
}

function describeStatus(...parameters) {
  const { state, dose, event } = getStatus(...parameters);
  return `${state} ${(dose ?? event).date}`;
}

function buildPillEvent(log, doseDate, occurredAt) {
  return createEvent(
    log,
    { id: doseDate, type: 'taken', doseDate, occurredAt: parseWallClock(occurredAt) },
    'Europe/Berlin',
  );
}

describe('a pill', () => {
  test.each([
    ['2027-05-01 12:00', 'upcoming 2027-06-01'],
    ['2027-06-08 09:30', 'due 2027-06-08'],
    ['2027-06-08 09:31', 'overdue 2027-06-08'],
    ['2027-06-22 09:00', 'upcoming 2027-06-29'],
  ])('at %s is %s', (now, expectedStatus) => {
    expect(describeStatus(buildCourseLog(), now)).toBe(expectedStatus);
  });

  test('is done once logged', () => {
    expect(describeStatus(buildCourseLog({}, { '2027-06-08': 'taken' }), '2027-06-08 07:00')).toBe('done 2027-06-08');
  });

  test.each([
    ['2027-06-09 10:59', 'overdue 2027-06-08'],
    ['2027-06-09 11:00', 'due 2027-06-09'],
  ])('of 23:00 at %s is %s', (now, expectedStatus) => {
    expect(describeStatus(buildCourseLog({ reminderTime: '23:00' }), now)).toBe(expectedStatus);
  });

  test('that was logged after midnight stays the current one', () => {
    const log = buildCourseLog({ reminderTime: '23:00' });
    const events = [buildPillEvent(log, '2027-06-08', '2027-06-09 00:30')];
    expect(describeStatus({ ...log, events }, '2027-06-09 00:31')).toBe('done 2027-06-08');
  });

  test('is due on the previous local date far west of its zone', () => {
    expect(describeStatus(buildCourseLog(), '2027-06-07 20:00', 'Pacific/Honolulu')).toBe('due 2027-06-08');
  });

  test.each([
    ['2027-06-08 12:00', false],
    ['2027-06-08 12:01', true],
  ])('of 09:00 taken at %s is late: %s', (occurredAt, isExpected) => {
    expect(isEventLate('pill', buildPillEvent(buildCourseLog(), '2027-06-08', occurredAt))).toBe(isExpected);
  });

  test.each([
    ['is reported when it is not logged', {}, '2027-06-09', '2027-06-08'],
    ['is not reported after a break', {}, '2027-06-29', undefined],
    [
      'is not reported from before the course was entered',
      { trackingStartDate: '2027-06-09' },
      '2027-06-09',
      undefined,
    ],
  ])('of the previous day %s', (_, fields, packDate, expectedDate) => {
    expect(findUnloggedPreviousPill(buildCourseLog(fields), packDate)?.date).toBe(expectedDate);
  });
});

describe('a patch', () => {
  test.each([
    ['2027-06-01 12:00', 'done 2027-06-01'],
    ['2027-06-07 12:00', 'upcoming 2027-06-08'],
    ['2027-06-08 23:00', 'due 2027-06-08'],
    ['2027-06-09 00:00', 'overdue 2027-06-08'],
    ['2027-06-15 12:00', 'due 2027-06-15'],
  ])('at %s is %s', (now, expectedStatus) => {
    expect(describeStatus(buildCourseLog({ method: 'patch' }, { '2027-06-01': 'changed' }), now)).toBe(expectedStatus);
  });

  test('is not overdue for a change before the course was entered', () => {
    const log = buildCourseLog({ method: 'patch', trackingStartDate: '2027-06-10' });
    expect(describeStatus(log, '2027-06-10 12:00')).toBe('upcoming 2027-06-15');
  });

  test.each([
    ['2027-06-06', undefined],
    ['2027-06-07', '2027-06-08'],
  ])('on %s offers to log the dose of %s', (today, expectedDate) => {
    const status = getStatus(buildCourseLog({ method: 'patch' }, { '2027-06-01': 'changed' }), `${today} 12:00`);
    expect(getActionableDose(status, today)?.date).toBe(expectedDate);
  });
});

test('an injection that was already late when the course was entered is overdue', () => {
  const log = buildCourseLog({ method: 'injection', trackingStartDate: '2027-12-01' });
  expect(describeStatus(log, '2027-12-01 12:00')).toBe('overdue 2027-08-24');
});

test('an overdue replacement takes precedence over an overdue check', () => {
  const log = buildCourseLog({ method: 'implant', checkDate: '2027-07-01', replacementDate: '2030-06-01' });
  expect(describeStatus(log, '2030-07-01 12:00')).toBe('overdue 2030-06-01');
});

test('a device without dates is unscheduled', () => {
  expect(getStatus(buildCourseLog({ method: 'copperIud' }), '2027-07-01 12:00')).toEqual({ state: 'unscheduled' });
});

describe('pack cells', () => {
  function listCells(log, date) {
    return listPackCells(log, getPackDay(log.course, date));
  }

  test('distinguish untracked, taken, not logged and pending days', () => {
    const log = buildCourseLog({ trackingStartDate: '2027-06-02' }, { '2027-06-02': 'taken' });
    const states = listCells(log, '2027-06-04').map(({ state }) => state);
    expect(states.slice(0, 4)).toEqual(['untracked', 'taken', 'notLogged', 'pending']);
  });

  test('of an extended regimen cover only the current strip', () => {
    const log = buildCourseLog({ pill: { type: 'combined', activeDayCount: 84, breakDayCount: 7 } });
    expect(listCells(log, '2027-08-25').map(({ dayNumber }) => dayNumber)).toEqual([85, 86, 87, 88, 89, 90, 91]);
  });
});
