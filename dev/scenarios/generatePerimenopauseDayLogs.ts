import { getRangeEndingOn, listDates, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog, Mood } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';

import { createSeededRandom } from './createSeededRandom';

const MOODS_BY_SEVERITY: Mood[] = ['happy', 'calm', 'calm', 'calm', 'irritable', 'anxious', 'stressed'];
const SYMPTOM_PROBABILITIES: [Symptom, number][] = [
  ['nightSweats', 0.45],
  ['brainFog', 0.3],
  ['jointPain', 0.2],
  ['vaginalDryness', 0.1],
];
const UNLOGGED_DAY_PROBABILITY = 0.08;
const IMPROVED_DAY_COUNT = 15;

/** Symptom logs without flow for the `dayCount` days that end on `today`. Severity grows, then drops for the last 15. */
export function generatePerimenopauseDayLogs(today: LocalDate, dayCount: number, seed = 1): DayLog[] {
  const getRandom = createSeededRandom(seed);
  return listDates(getRangeEndingOn(today, dayCount)).flatMap((date, index) => {
    if (date !== today && getRandom() < UNLOGGED_DAY_PROBABILITY) {
      return [];
    }
    const baseSeverity = index >= dayCount - IMPROVED_DAY_COUNT ? 0.12 : (0.5 * index) / dayCount;
    const severity = baseSeverity + getRandom() * 0.45;
    const symptoms = SYMPTOM_PROBABILITIES.filter(([, probability]) => getRandom() < probability).map(
      ([symptom]) => symptom,
    );
    return {
      date,
      hotFlashCount: Math.round(severity * 8),
      sleepQuality: 5 - Math.round(severity * 4),
      mood: MOODS_BY_SEVERITY[Math.floor(((severity + getRandom()) / 2) * MOODS_BY_SEVERITY.length)],
      ...(symptoms.length > 0 && { symptoms }),
    };
  });
}
