import { z } from 'zod';

export const BUILT_IN_SYMPTOMS = [
  'cramps',
  'headache',
  'fatigue',
  'bloating',
  'nausea',
  'tenderBreasts',
  'backache',
  'acne',
  'cravings',
  'insomnia',
  'migraine',
  'moodSwings',
  'ovulationPain',
  'pelvicPain',
  'dizziness',
  'constipation',
  'diarrhea',
  'heartburn',
  'swelling',
  'nightSweats',
  'brainFog',
  'jointPain',
  'vaginalDryness',
  'palpitations',
  'lowLibido',
  'painfulSex',
] as const;

export type BuiltInSymptom = (typeof BUILT_IN_SYMPTOMS)[number];

export const MAXIMUM_SYMPTOM_NAME_LENGTH = 40;

// The prefix keeps a custom name from colliding with a current or future built-in identifier.
const CUSTOM_PREFIX = 'custom:';

export const symptomSchema = z.union([
  z.enum(BUILT_IN_SYMPTOMS),
  z.templateLiteral([CUSTOM_PREFIX, z.string().min(1).max(MAXIMUM_SYMPTOM_NAME_LENGTH)]),
]);

/** A built-in identifier, or `custom:` followed by the name that the user typed. */
export type Symptom = z.infer<typeof symptomSchema>;

export function isBuiltInSymptom(symptom: Symptom): symptom is BuiltInSymptom {
  return !symptom.startsWith(CUSTOM_PREFIX);
}

export function createCustomSymptom(name: string): Symptom {
  return `${CUSTOM_PREFIX}${name.trim().replace(/\s+/g, ' ')}`;
}

export function getCustomSymptomName(symptom: Symptom): string {
  return symptom.slice(CUSTOM_PREFIX.length);
}
