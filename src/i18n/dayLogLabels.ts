import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Flow, Mood, MucusType, TestResult } from '@/domain/dayLog/dayLog';
import { type BuiltInSymptom, getCustomSymptomName, isBuiltInSymptom, type Symptom } from '@/domain/dayLog/symptoms';

export const FLOW_LABELS: Record<Flow, MessageDescriptor> = {
  none: msg({ message: 'None', context: 'flow' }),
  spotting: msg`Spotting`,
  unspecified: msg`Bleeding`,
  light: msg({ message: 'Light', context: 'flow' }),
  medium: msg({ message: 'Medium', context: 'flow' }),
  heavy: msg({ message: 'Heavy', context: 'flow' }),
};

export const MOOD_LABELS: Record<Mood, MessageDescriptor> = {
  happy: msg({ message: 'Happy', context: 'mood' }),
  calm: msg({ message: 'Calm', context: 'mood' }),
  sensitive: msg({ message: 'Sensitive', context: 'mood' }),
  irritable: msg({ message: 'Irritable', context: 'mood' }),
  anxious: msg({ message: 'Anxious', context: 'mood' }),
  stressed: msg({ message: 'Stressed', context: 'mood' }),
  sad: msg({ message: 'Sad', context: 'mood' }),
};

export const MUCUS_LABELS: Record<MucusType, MessageDescriptor> = {
  dry: msg({ message: 'Dry', context: 'cervical mucus' }),
  sticky: msg({ message: 'Sticky', context: 'cervical mucus' }),
  creamy: msg({ message: 'Creamy', context: 'cervical mucus' }),
  watery: msg({ message: 'Watery', context: 'cervical mucus' }),
  eggWhite: msg({ message: 'Egg white', context: 'cervical mucus' }),
};

export const TEST_RESULT_LABELS: Record<TestResult, MessageDescriptor> = {
  negative: msg({ message: 'Negative', context: 'test result' }),
  positive: msg({ message: 'Positive', context: 'test result' }),
};

/** The label of level `n` is at index `n - 1`. */
export const SLEEP_QUALITY_LABELS: readonly MessageDescriptor[] = [
  msg({ message: 'Awful', context: 'sleep quality' }),
  msg({ message: 'Poor', context: 'sleep quality' }),
  msg({ message: 'OK', context: 'sleep quality' }),
  msg({ message: 'Good', context: 'sleep quality' }),
  msg({ message: 'Great', context: 'sleep quality' }),
];

const SYMPTOM_LABELS: Record<BuiltInSymptom, MessageDescriptor> = {
  cramps: msg`Cramps`,
  headache: msg`Headache`,
  fatigue: msg`Tiredness`,
  bloating: msg`Bloating`,
  nausea: msg`Nausea`,
  tenderBreasts: msg`Tender breasts`,
  backache: msg`Backache`,
  acne: msg`Acne`,
  cravings: msg`Cravings`,
  insomnia: msg`Trouble sleeping`,
  migraine: msg`Migraine`,
  moodSwings: msg`Mood swings`,
  ovulationPain: msg`Ovulation pain`,
  pelvicPain: msg`Pelvic pain`,
  dizziness: msg`Dizziness`,
  constipation: msg`Constipation`,
  diarrhea: msg`Diarrhea`,
  heartburn: msg`Heartburn`,
  swelling: msg`Swelling`,
  nightSweats: msg`Night sweats`,
  brainFog: msg`Brain fog`,
  jointPain: msg`Joint pain`,
  vaginalDryness: msg`Vaginal dryness`,
  palpitations: msg`Palpitations`,
  lowLibido: msg`Low sex drive`,
  painfulSex: msg`Pain during sex`,
};

export function getSymptomLabel(i18n: I18n, symptom: Symptom): string {
  return isBuiltInSymptom(symptom) ? i18n._(SYMPTOM_LABELS[symptom]) : getCustomSymptomName(symptom);
}
