import { addDays } from '@/domain/dates/localDate';
import { planReminders } from '@/domain/reminders/planReminders';
import { parseReminderId } from '@/domain/reminders/reminder';
import { createI18n } from '@/i18n/createI18n';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeDisk } from '@dev/fakes/FakeDisk';
import { FakeReminderScheduler } from '@dev/fakes/FakeReminderScheduler';
import {
  buildCourseLog,
  buildPlanInput,
  formatWallClock,
  parseWallClock,
  toCourseTables,
} from '@test/reminderBuilders';

import { createNotification } from './createNotification';
import { synchronizeReminders } from './synchronizeReminders';

const TEXT_OPTIONS = { i18n: createI18n('en'), timeZone: 'Europe/Berlin', isDiscreet: true };

function createDevice(now) {
  const clock = new FakeClock(parseWallClock(now), 'Europe/Berlin');
  return { clock, reminderScheduler: new FakeReminderScheduler(clock, new FakeDisk()) };
}

function synchronizeDevice(device, log, { settings, shouldRescheduleAll = false } = {}) {
  const input = buildPlanInput({ ...toCourseTables(log), settings, now: formatWallClock(device.clock.now) });
  const notifications = planReminders(input).map((reminder) => createNotification(reminder, TEXT_OPTIONS));
  return synchronizeReminders(device, notifications, { shouldRescheduleAll });
}

describe('a year with the app opened every 30 days', () => {
  const DAY_COUNT = 390;
  const DEVICE_DATES = { checkDate: '2027-11-02', replacementDate: '2028-04-10' };

  /** Keeps the daily log reminder on, so that the device is always full. Logs each injection at the next opening. */
  async function simulateYear(courseFields) {
    const device = createDevice('2027-05-31 12:00');
    const log = buildCourseLog(courseFields);
    const doseTimes = [];
    const pendingCounts = [];
    for (let dayCount = 30; dayCount <= DAY_COUNT; dayCount += 30) {
      await synchronizeDevice(device, log, { settings: { isDailyLogReminderEnabled: true } });
      const { pendingReminders } = device.reminderScheduler;
      pendingCounts.push(pendingReminders.length);
      device.clock.now = parseWallClock(`${addDays('2027-05-31', dayCount)} 12:00`);
      const firedTimes = pendingReminders
        .filter(({ id, firesAt }) => firesAt <= device.clock.now && parseReminderId(id).type === 'dose')
        .map(({ firesAt }) => formatWallClock(firesAt));
      doseTimes.push(...firedTimes);
      if (log.course.method === 'injection') {
        log.events.push(
          ...firedTimes.map((time) => ({ id: time, courseId: log.course.id, date: time.slice(0, 10), type: 'taken' })),
        );
      }
    }
    return { doseTimes, maximumPendingCount: Math.max(...pendingCounts) };
  }

  function listPackDates(isDoseDay) {
    const dayIndexes = Array.from({ length: DAY_COUNT }, (_, index) => index);
    return dayIndexes.filter((index) => isDoseDay((index % 28) + 1)).map((index) => addDays('2027-06-01', index));
  }

  describe.each([
    ['a 21/7 pill', {}, listPackDates((day) => day <= 21)],
    [
      'a continuous pill',
      { pill: { type: 'progestinOnly', activeDayCount: 28, breakDayCount: 0 } },
      listPackDates(() => true),
    ],
    ['a patch', { method: 'patch' }, listPackDates((day) => [1, 8, 15, 22].includes(day))],
    ['a ring', { method: 'ring' }, listPackDates((day) => [1, 22].includes(day))],
    ['an injection', { method: 'injection' }, ['2027-08-24', '2027-11-16', '2028-02-08', '2028-05-02']],
    ['a hormonal IUD', { method: 'hormonalIud', ...DEVICE_DATES }, ['2027-11-02', '2028-04-10']],
    ['a copper IUD', { method: 'copperIud', ...DEVICE_DATES }, ['2027-11-02', '2028-04-10']],
    ['an implant', { method: 'implant', ...DEVICE_DATES }, ['2027-11-02', '2028-04-10']],
  ])('with %s', (_, courseFields, expectedDates) => {
    let result;
    beforeAll(async () => {
      result = await simulateYear({ ...courseFields, isRepeatReminderEnabled: true });
    });

    test('fires each reminder once, at 09:00 local time across both clock changes', () => {
      expect(result.doseTimes).toEqual(expectedDates.map((date) => `${date} 09:00`));
    });

    test('never has more than 50 pending', () => {
      expect(result.maximumPendingCount).toBe(50);
    });
  });

  test('a 02:30 pill fires once on the day of each clock change', async () => {
    const { doseTimes } = await simulateYear({ reminderTime: '02:30' });
    expect(doseTimes.filter((time) => /^(2027-10-31|2028-03-26)/.test(time))).toEqual([
      '2027-10-31 02:30',
      '2028-03-26 03:30',
    ]);
  });
});

describe('after a first synchronization', () => {
  let device;
  beforeEach(async () => {
    device = createDevice('2027-06-01 08:00');
    await synchronizeDevice(device, buildCourseLog());
  });

  test.each([
    [false, 0],
    [true, 40],
  ])(
    'with shouldRescheduleAll %s, an unchanged plan schedules %i reminders',
    async (shouldRescheduleAll, expectedCount) => {
      const scheduleReminder = jest.spyOn(device.reminderScheduler, 'scheduleReminder');
      await synchronizeDevice(device, buildCourseLog(), { shouldRescheduleAll });
      expect(scheduleReminder).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test.each([
    ['stays while its dose is not logged', {}, 1],
    ['is removed once its dose is logged', { '2027-06-01': 'taken' }, 0],
  ])('a displayed reminder %s', async (_, events, expectedCount) => {
    device.clock.now = parseWallClock('2027-06-01 10:00');
    await synchronizeDevice(device, buildCourseLog({}, events));
    expect(device.reminderScheduler.displayedReminders).toHaveLength(expectedCount);
  });

  test.each([
    [{ permission: 'undetermined' }, 'permissionNeeded'],
    [{ permission: 'denied' }, 'notificationsBlocked'],
    [{ canScheduleExactAlarms: false }, 'exactAlarmsBlocked'],
  ])('the device state %j gives the problem %s', async (deviceState, expectedProblem) => {
    Object.assign(device.reminderScheduler, deviceState);
    expect(await synchronizeDevice(device, buildCourseLog())).toEqual({ problem: expectedProblem });
  });

  test('blocked notifications are no problem once nothing is planned', async () => {
    device.reminderScheduler.permission = 'denied';
    expect(await synchronizeDevice(device, buildCourseLog({ isReminderEnabled: false }))).toEqual({
      problem: undefined,
    });
  });
});

test('a rejection by the device gives schedulingFailed with its cause', async () => {
  const device = createDevice('2027-06-01 08:00');
  const cause = new Error('injected failure');
  jest.spyOn(device.reminderScheduler, 'scheduleReminder').mockRejectedValue(cause);
  expect(await synchronizeDevice(device, buildCourseLog())).toEqual({ problem: 'schedulingFailed', cause });
});

test('a programming error reaches the caller', async () => {
  const device = createDevice('2027-06-01 08:00');
  await expect(synchronizeReminders(device, [null], { shouldRescheduleAll: false })).rejects.toThrow(TypeError);
});
