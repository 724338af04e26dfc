import type { LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import { generateYearsOfDayLogs } from './generateDayLogs';

const ENERGY_OPTIONS = ['exhausted', 'tired', 'ok', 'energetic', 'fully_energized'];

function toMeasurements(dayLog: DayLog, dayIndex: number): object[] {
  const { date, flow, symptoms, mood, energy, mucus, temperatureMillicelsius, note } = dayLog;
  const valueByType = {
    period: flow && { option: flow },
    pain: symptoms?.includes('cramps') && [{ option: 'period_cramps', extent: { severity: 'mild' } }],
    digestion: symptoms?.includes('bloating') && [{ option: 'bloated' }],
    feelings: mood && [{ option: mood }],
    energy: energy && [{ option: ENERGY_OPTIONS[energy - 1] }],
    discharge: mucus && [{ option: mucus.replace('dry', 'none').replace('eggWhite', 'egg_white') }],
    bbt: temperatureMillicelsius && { celsius: temperatureMillicelsius / 1000, excluded: false },
    notes: note && { text: note },
    weight: dayIndex % 30 === 0 && { kilograms: 64 },
    exercise: dayIndex % 7 === 0 && [{ option: 'running' }],
  };
  return Object.entries(valueByType).flatMap(([type, value]) =>
    value ? { type, id: `${type}-${date}`, date, value } : [],
  );
}

/** The text of Clue's `measurements.json`, with about five records a day. */
export function generateClueExport(today: LocalDate, yearCount: number, seed?: number): string {
  return JSON.stringify(generateYearsOfDayLogs(today, yearCount, seed).flatMap(toMeasurements), null, 2);
}
