import { addDays } from '../src/domain/dates/localDate';
import { dayLogSchema } from '../src/domain/dayLog/dayLog';
import { profileSchema } from '../src/domain/profile/profile';

export function buildDayLog(fields) {
  return dayLogSchema.parse(fields);
}

/** `dayCount` consecutive days of bleeding. */
export function buildPeriod(startDate, dayCount = 5, flow = 'medium') {
  return Array.from({ length: dayCount }, (_, index) => buildDayLog({ date: addDays(startDate, index), flow }));
}

/** A 5-day period on each date. */
export function buildPeriods(...startDates) {
  return startDates.flatMap((startDate) => buildPeriod(startDate));
}

/** Completed cycles of `cycleLengths`, oldest first, followed by a period that starts on `lastStartDate`. */
export function buildCycles(cycleLengths, lastStartDate = '2027-04-26') {
  const startDates = cycleLengths.reduceRight(
    (dates, lengthDays) => [addDays(dates[0], -lengthDays), ...dates],
    [lastStartDate],
  );
  return buildPeriods(...startDates);
}

/** One reading per day from `startDate`. A null leaves that day unlogged. */
export function buildTemperatures(startDate, millicelsiusValues) {
  return millicelsiusValues.flatMap((temperatureMillicelsius, index) =>
    temperatureMillicelsius === null ? [] : [buildDayLog({ date: addDays(startDate, index), temperatureMillicelsius })],
  );
}

/** A combined 21/7 pill unless `fields` says otherwise. */
export function buildContraceptionCourse(fields) {
  const method = fields.method ?? 'pill';
  return {
    id: `${method}-${fields.startDate}`,
    method,
    ...(method === 'pill' && { pill: { type: 'combined', activeDayCount: 21, breakDayCount: 7 } }),
    isReminderEnabled: true,
    reminderTime: '09:00',
    reminderTimeZone: 'Europe/Berlin',
    ...fields,
  };
}

export function buildPregnancy(fields) {
  return { id: `pregnancy-${fields.gestationalStartDate}`, babyCount: 1, ...fields };
}

/** Sorts `dayLogs`, and merges those that share a date. */
export function buildCycleHistory({ dayLogs = [], profile = {}, ...tables } = {}) {
  const dayLogByDate = new Map();
  dayLogs.forEach((dayLog) => dayLogByDate.set(dayLog.date, { ...dayLogByDate.get(dayLog.date), ...dayLog }));
  return {
    profile: profileSchema.parse(profile),
    dayLogs: [...dayLogByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1)),
    cycleAnnotations: [],
    contraceptionCourses: [],
    pregnancies: [],
    babies: [],
    ...tables,
  };
}

/** Six readings of 36.4 °C that end on `ovulationDate`, followed by three of 36.7 °C. */
export function buildTemperatureRise(ovulationDate) {
  return buildTemperatures(addDays(ovulationDate, -5), [...Array(6).fill(36_400), ...Array(3).fill(36_700)]);
}
