import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import { createCourse } from './createCourse';
import { createCycleScenario, REGULAR_CYCLE_LENGTHS } from './cycleScenarios';
import { generateDayLogs } from './generateDayLogs';
import { generatePerimenopauseDayLogs } from './generatePerimenopauseDayLogs';
import type { SampleData, Scenario } from './scenario';

const PERIOD_LENGTH_DAYS = 5;
const PERIMENOPAUSE_CYCLE_LENGTHS = [27, 24, 36, 26, 44, 68, 31, 94];

type FieldsByCycleDay = Record<number, Partial<DayLog>>;

const CURRENT_CYCLE_SIGNS: FieldsByCycleDay = {
  4: { temperatureMillicelsius: undefined },
  8: { temperatureMillicelsius: 36_720, isTemperatureDisturbed: true },
  11: { ovulationTest: 'negative', hadIntercourse: true },
  12: { ovulationTest: 'negative' },
  13: { ovulationTest: 'negative', hadIntercourse: true },
  14: { ovulationTest: 'positive' },
  15: { ovulationTest: 'negative', hadIntercourse: true },
};

function mergeDayLogs(dayLogs: readonly DayLog[]): DayLog[] {
  const dayLogByDate = new Map<LocalDate, DayLog>();
  dayLogs.forEach((dayLog) => dayLogByDate.set(dayLog.date, { ...dayLogByDate.get(dayLog.date), ...dayLog }));
  return [...dayLogByDate.values()];
}

function createChartingScenario(cycleDay: number, extraFields: FieldsByCycleDay = {}): Scenario {
  return ({ today }) => {
    const signs = Object.entries({ ...CURRENT_CYCLE_SIGNS, ...extraFields })
      .map(([day, fields]) => ({ ...fields, date: addDays(today, Number(day) - cycleDay) }))
      .filter(({ date }) => date <= today);
    // The generator stretches an overdue cycle, so its logs end on day 28 to keep ovulation on day 15.
    const overdueDays = Math.max(0, cycleDay - 28);
    const dayLogs = generateDayLogs({
      today: addDays(today, -overdueDays),
      cycleLengths: REGULAR_CYCLE_LENGTHS,
      cycleDay: cycleDay - overdueDays,
      detail: 'charting',
    });
    return { profile: { mode: 'conceive' }, dayLogs: mergeDayLogs([...dayLogs, ...signs]) };
  };
}

function createCalendarScenario(cycleLengths: readonly number[], cycleDay: number): Scenario {
  const createCycleData = createCycleScenario(cycleLengths, cycleDay, 'flow');
  return (context) => ({ ...createCycleData(context), profile: { mode: 'conceive' } });
}

function buildPerimenopauseData(
  today: LocalDate,
  daysSinceBleeding: number,
  cycleLengths = PERIMENOPAUSE_CYCLE_LENGTHS,
): SampleData & { dayLogs: DayLog[] } {
  const periods = generateDayLogs({
    today,
    cycleLengths,
    cycleDay: PERIOD_LENGTH_DAYS + daysSinceBleeding,
    detail: 'flow',
  });
  return {
    profile: { mode: 'perimenopause' },
    dayLogs: mergeDayLogs([...periods, ...generatePerimenopauseDayLogs(today, 365)]),
  };
}

function buildReachedMarkerData(today: LocalDate, laterDayLogs: readonly DayLog[] = []): SampleData {
  return {
    profile: { mode: 'perimenopause', menopauseMarkerDate: addDays(today, -45) },
    dayLogs: mergeDayLogs([...buildPerimenopauseData(today, 410).dayLogs, ...laterDayLogs]),
  };
}

export const LIFE_STAGE_SCENARIOS: Record<string, Scenario> = {
  conceive: createChartingScenario(19),
  'conceive-empty': () => ({ profile: { mode: 'conceive' } }),
  'conceive-period': createChartingScenario(3),
  'conceive-before-window': createCalendarScenario([31, 33, 30, 32], 8),
  'conceive-best-day': createChartingScenario(13),
  'conceive-irregular': createCalendarScenario([21, 50, 28, 45, 24, 38], 12),
  'conceive-due': createChartingScenario(29),
  'conceive-late': createChartingScenario(34),
  'conceive-stale': createCalendarScenario(REGULAR_CYCLE_LENGTHS, 120),
  'conceive-positive-test': createChartingScenario(32, { 32: { pregnancyTest: 'positive' } }),
  perimenopause: ({ today }) => buildPerimenopauseData(today, 214),
  'perimenopause-empty': () => ({ profile: { mode: 'perimenopause' } }),
  'perimenopause-cycling': ({ today }) => buildPerimenopauseData(today, 16, [27, 24, 36, 26, 44, 31]),
  'perimenopause-confirm': ({ today }) => buildPerimenopauseData(today, 365),
  'perimenopause-reached': ({ today }) => buildReachedMarkerData(today),
  'perimenopause-bleeding': ({ today }) => buildReachedMarkerData(today, [{ date: today, flow: 'spotting' }]),
  'perimenopause-suspended': (context) => ({
    ...buildPerimenopauseData(context.today, 214),
    contraceptionCourses: [createCourse(context, { method: 'hormonalIud', ageDays: 200, isReminderEnabled: false })],
  }),
};
