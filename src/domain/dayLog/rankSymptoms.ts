import type { Mode } from '@/domain/profile/profile';

import type { DayLog } from './dayLog';
import { BUILT_IN_SYMPTOMS, type BuiltInSymptom, type Symptom } from './symptoms';

const RECENT_LOG_COUNT = 365;

const LEADING_SYMPTOMS: Record<Mode, BuiltInSymptom[]> = {
  cycle: [],
  conceive: ['ovulationPain', 'tenderBreasts'],
  pregnancy: ['nausea', 'fatigue', 'heartburn', 'backache', 'swelling', 'pelvicPain'],
  postpartum: ['fatigue', 'tenderBreasts', 'cramps', 'insomnia', 'moodSwings'],
  perimenopause: ['nightSweats', 'brainFog', 'jointPain', 'vaginalDryness', 'insomnia'],
};

/** Every built-in and custom symptom, the most used in the last 365 logs first. Ties follow the order for `mode`. */
export function rankSymptoms(dayLogs: readonly DayLog[], mode: Mode): Symptom[] {
  const counts = new Map<Symptom, number>(
    [...LEADING_SYMPTOMS[mode], ...BUILT_IN_SYMPTOMS].map((symptom) => [symptom, 0]),
  );
  const firstRecentIndex = dayLogs.length - RECENT_LOG_COUNT;
  dayLogs.forEach(({ symptoms }, index) => {
    const weight = index >= firstRecentIndex ? 1 : 0;
    symptoms?.forEach((symptom) => counts.set(symptom, (counts.get(symptom) ?? 0) + weight));
  });
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount).map(([symptom]) => symptom);
}

/** The symptoms that the day log offers in `mode` before it is expanded, however rarely they were used. */
export function getLeadingSymptoms(mode: Mode): readonly Symptom[] {
  return LEADING_SYMPTOMS[mode];
}
