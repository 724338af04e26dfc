import fc from 'fast-check';

import { addDays } from '@/domain/dates/localDate';
import { buildPeriods, buildPregnancy } from '@test/builders';
import {
  buildCourseLog,
  buildPlanInput,
  formatWallClock,
  parseWallClock,
  toCourseTables,
} from '@test/reminderBuilders';

import { planReminders } from './planReminders';
import { getReminderId, parseReminderId } from './reminder';

const PERIODS = buildPeriods('2027-03-23', '2027-04-20', '2027-05-18');
const CONTINUOUS_PILL = { type: 'combined', activeDayCount: 28, breakDayCount: 0 };
const EVERY_SETTING = {
  isPeriodSoonReminderEnabled: true,
  isPeriodLateReminderEnabled: true,
  isFertileWindowReminderEnabled: true,
  isDailyLogReminderEnabled: true,
  isTemperatureReminderEnabled: true,
};

function listPending(fields) {
  const input = buildPlanInput({ now: '2027-06-01 06:00', ...fields });
  return planReminders(input).filter(({ firesAt }) => firesAt > input.now);
}

function listTimes(type, fields) {
  return listPending(fields)
    .filter((reminder) => reminder.type === type)
    .map(({ firesAt }) => formatWallClock(firesAt));
}

function buildCourseTables(courseFields, events) {
  return toCourseTables(buildCourseLog(courseFields, events));
}

test('nothing is planned by default', () => {
  expect(listPending({ dayLogs: PERIODS })).toEqual([]);
});

test('a reminder id parses to its type and key', () => {
  expect(parseReminderId(getReminderId({ type: 'appointment', key: 'a/b' }))).toEqual({
    type: 'appointment',
    key: 'a/b',
  });
});

describe('dose reminders', () => {
  test('repeat for the next 3 doses', () => {
    expect(listTimes('doseRepeat', buildCourseTables({ isRepeatReminderEnabled: true }))).toEqual([
      '2027-06-01 09:30',
      '2027-06-02 09:30',
      '2027-06-03 09:30',
    ]);
  });

  test.each([
    ['dose', '2027-06-02 09:00'],
    ['doseRepeat', '2027-06-02 09:30'],
  ])('of type %s skip a dose that was logged early', (type, expectedTime) => {
    const tables = buildCourseTables({ isRepeatReminderEnabled: true }, { '2027-06-01': 'taken' });
    expect(listTimes(type, tables)[0]).toBe(expectedTime);
  });

  test.each([
    [{}, ['2027-06-01 09:15']],
    [{ '2027-06-01': 'taken' }, []],
  ])('with the events %j have the snoozes %j', (events, expectedTimes) => {
    const snooze = { doseDate: '2027-06-01', firesAt: parseWallClock('2027-06-01 09:15') };
    expect(listTimes('doseSnooze', { ...buildCourseTables({}, events), snooze })).toEqual(expectedTimes);
  });

  test('start with a course that is planned ahead', () => {
    expect(listTimes('dose', { ...buildCourseTables(), now: '2027-04-10 12:00' })[0]).toBe('2027-06-01 09:00');
  });

  test.each([
    ['when they are off', buildCourseTables({ isReminderEnabled: false })],
    ['for a stopped course', buildCourseTables({ startDate: '2027-05-01', endDate: '2027-06-01' })],
    ['in pregnancy mode', { ...buildCourseTables(), profile: { mode: 'pregnancy' } }],
  ])('are absent %s', (_, fields) => {
    expect(listPending(fields)).toEqual([]);
  });
});

describe('with a period predicted for 15 June ± 3 days', () => {
  const fields = { dayLogs: PERIODS, settings: EVERY_SETTING };

  test.each([
    ['periodSoon', ['2027-06-13 09:00', '2027-07-11 09:00']],
    ['periodLate', ['2027-06-19 09:00']],
    ['fertileWindow', ['2027-06-24 09:00']],
  ])('%s fires at %j', (type, expectedTimes) => {
    expect(listTimes(type, fields)).toEqual(expectedTimes);
  });

  test.each([
    ['periodLate', { mode: 'perimenopause' }],
    ['fertileWindow', { isFertileWindowHidden: true }],
    ['periodSoon', { mode: 'pregnancy' }],
    ['temperature', { mode: 'cycle' }],
  ])('%s is absent with the profile %j', (type, profile) => {
    expect(listTimes(type, { ...fields, profile })).toEqual([]);
  });

  test('periodLate is absent in perimenopause on a pill with a break', () => {
    expect(
      listTimes('periodLate', { ...fields, ...buildCourseTables({}), profile: { mode: 'perimenopause' } }),
    ).toEqual([]);
  });
});

test.each([
  ['dailyLog', [], '2027-06-01 20:00'],
  ['dailyLog', [{ date: '2027-06-01', mood: 'calm' }], '2027-06-02 20:00'],
  ['temperature', [{ date: '2027-06-01', mood: 'calm' }], '2027-06-01 06:30'],
  ['temperature', [{ date: '2027-06-01', temperatureMillicelsius: 36_400 }], '2027-06-02 06:30'],
])('the first %s reminder with the day logs %j is at %s', (type, dayLogs, expectedTime) => {
  expect(listTimes(type, { dayLogs, settings: EVERY_SETTING, profile: { mode: 'conceive' } })[0]).toBe(expectedTime);
});

describe('in pregnancy', () => {
  const pregnancy = buildPregnancy({ gestationalStartDate: '2026-11-01' });
  const entry = { id: 'entry', pregnancyId: pregnancy.id };
  const appointment = { ...entry, title: 'Scan', startsAt: parseWallClock('2027-06-03 10:00') };
  const fields = {
    pregnancies: [pregnancy],
    appointments: [appointment, { ...appointment, id: 'reminded', reminderLeadMinutes: 60 }],
    kickSessions: [{ ...entry, startedAt: parseWallClock('2027-06-01 05:30'), kickInstants: [] }],
  };

  test('only an appointment with a lead time has a reminder', () => {
    expect(listTimes('appointment', fields)).toEqual(['2027-06-03 09:00']);
  });

  test('a running kick count has its safety notification at 120 minutes', () => {
    expect(listTimes('kickAdvice', fields)).toEqual(['2027-06-01 07:30']);
  });

  test('an ended pregnancy has no reminders', () => {
    expect(listPending({ ...fields, pregnancies: [{ ...pregnancy, endDate: '2027-06-01' }] })).toEqual([]);
  });
});

describe('with more reminders than the device holds', () => {
  const fields = {
    ...buildCourseTables({ pill: CONTINUOUS_PILL, isRepeatReminderEnabled: true }),
    settings: EVERY_SETTING,
  };

  test('the pill keeps more than a month of reminders', () => {
    expect(listTimes('dose', fields).at(-1)).toBe('2027-07-06 09:00');
  });

  test('a scheduleEnd reminder replaces the first daily log and the first pill that are left out', () => {
    expect(listTimes('scheduleEnd', fields)).toEqual(['2027-06-10 20:00', '2027-07-07 09:00']);
  });

  test('every pack method has at most 50 distinct reminders that end with a scheduleEnd', () => {
    const property = fc.property(
      fc.constantFrom('pill', 'patch', 'ring'),
      fc.nat(400),
      fc.boolean(),
      (method, dayCount, isRepeatReminderEnabled) => {
        const tables = buildCourseTables({ method, isRepeatReminderEnabled });
        const reminders = listPending({
          ...tables,
          settings: { isDailyLogReminderEnabled: true },
          now: `${addDays('2027-06-01', dayCount)} 12:00`,
        });
        expect({
          idCount: new Set(reminders.map(getReminderId)).size,
          count: reminders.length,
          lastType: reminders.at(-1).type,
        }).toEqual({ idCount: 50, count: 50, lastType: 'scheduleEnd' });
      },
    );
    fc.assert(property, { seed: 5 });
  });
});
