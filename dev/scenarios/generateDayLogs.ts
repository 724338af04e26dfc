import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog, Flow, Mood, MucusType } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';
import { getSum } from '@/domain/statistics/descriptiveStatistics';

import { createSeededRandom } from './createSeededRandom';

const FLOW_BY_DAY_INDEX: Flow[] = ['medium', 'heavy', 'medium', 'light', 'light'];
const MUCUS_BY_DAYS_BEFORE_OVULATION: MucusType[] = ['eggWhite', 'eggWhite', 'watery', 'creamy', 'sticky'];
const LUTEAL_LENGTH_DAYS = 14;
const TYPICAL_CYCLE_LENGTH_DAYS = 28;

type DayLogOptions = {
  today: LocalDate;
  /** The completed cycles, oldest first. */
  cycleLengths: readonly number[];
  /** The cycle day of `today`. */
  cycleDay: number;
  /** Each level adds to the previous one: bleeding days only; a log on every day; temperatures and mucus. */
  detail?: 'flow' | 'symptoms' | 'charting';
  seed?: number;
};

function generateWellbeing(dayIndex: number, daysUntilPeriod: number, getRandom: () => number): Partial<DayLog> {
  const isPremenstrual = daysUntilPeriod >= 1 && daysUntilPeriod <= 3;
  const probabilities: [Symptom, number][] = [
    ['cramps', dayIndex < 3 ? 0.85 : 0.01],
    ['headache', isPremenstrual ? 0.6 : 0.03],
    ['bloating', daysUntilPeriod <= 6 ? 0.5 : 0.03],
    ['fatigue', dayIndex < 5 ? 0.5 : 0.06],
  ];
  const symptoms = probabilities.filter(([, probability]) => getRandom() < probability).map(([symptom]) => symptom);
  const moods: Mood[] = isPremenstrual
    ? ['irritable', 'sensitive', 'calm']
    : ['calm', 'calm', 'happy', 'happy', 'stressed'];
  return {
    ...(symptoms.length > 0 && { symptoms }),
    mood: moods[Math.floor(getRandom() * moods.length)],
    energy: Math.round(
      1.8 + 2.4 * Math.abs(Math.sin((Math.PI * dayIndex) / TYPICAL_CYCLE_LENGTH_DAYS)) + getRandom() * 0.8,
    ),
    ...(dayIndex < 3 && { pain: 5 - dayIndex + Math.round(getRandom()) }),
    ...(dayIndex < 2 && { medicationName: 'Ibuprofen', medicationDose: '400 mg' }),
    ...(getRandom() < 0.15 && { note: 'Long walk after work, slept well.' }),
  };
}

function generateFertilitySigns(daysUntilPeriod: number, getRandom: () => number): Partial<DayLog> {
  const daysBeforeOvulation = daysUntilPeriod - LUTEAL_LENGTH_DAYS;
  return {
    temperatureMillicelsius: (daysBeforeOvulation >= 0 ? 36_280 : 36_650) + Math.round(getRandom() * 14) * 10,
    mucus: MUCUS_BY_DAYS_BEFORE_OVULATION[daysBeforeOvulation] ?? 'dry',
  };
}

/** Plausible day logs that end on `today`. The same options give the same logs. */
export function generateDayLogs({
  today,
  cycleLengths,
  cycleDay,
  detail = 'symptoms',
  seed = 1,
}: DayLogOptions): DayLog[] {
  const getRandom = createSeededRandom(seed);
  const dayLogs: DayLog[] = [];
  let date = addDays(today, 1 - cycleDay - getSum(cycleLengths));
  for (const lengthDays of [...cycleLengths, Math.max(cycleDay, TYPICAL_CYCLE_LENGTH_DAYS)]) {
    for (let dayIndex = 0; dayIndex < lengthDays && date <= today; dayIndex += 1) {
      const flow = FLOW_BY_DAY_INDEX[dayIndex];
      if (flow || detail !== 'flow') {
        dayLogs.push({
          date,
          ...(flow && { flow }),
          ...(detail !== 'flow' && generateWellbeing(dayIndex, lengthDays - dayIndex, getRandom)),
          ...(detail === 'charting' && generateFertilitySigns(lengthDays - dayIndex, getRandom)),
        });
      }
      date = addDays(date, 1);
    }
  }
  return dayLogs;
}

/** A fully charted log for every day of about `yearCount` years. */
export function generateYearsOfDayLogs(today: LocalDate, yearCount: number, seed = 1): DayLog[] {
  const getRandom = createSeededRandom(seed);
  const cycleCount = Math.round((yearCount * 365) / TYPICAL_CYCLE_LENGTH_DAYS);
  const cycleLengths = Array.from({ length: cycleCount }, () => 25 + Math.floor(getRandom() * 7));
  return generateDayLogs({ today, cycleLengths, cycleDay: 20, detail: 'charting', seed });
}

/** Copies of `dayLogs` that have a flow only on the dates of `bleedingDayLogs`. */
export function replaceFlows(dayLogs: readonly DayLog[], bleedingDayLogs: readonly DayLog[]): DayLog[] {
  const flowByDate = new Map(bleedingDayLogs.map(({ date, flow }) => [date, flow]));
  return dayLogs.map((dayLog) => ({ ...dayLog, flow: flowByDate.get(dayLog.date) }));
}
