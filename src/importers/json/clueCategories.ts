import type { DayValues } from '@/importers/HistoryBuilder';
import { createKeywordLookup, type KeywordLookup } from '@/importers/keywords';

/** What an option without a mapping becomes. */
type UnknownOptionPolicy = 'customSymptom' | 'tag' | 'medication' | 'invalid' | 'unsupported';

type ClueCategory = { findValues: KeywordLookup<DayValues>; unknownOptionPolicy: UnknownOptionPolicy };

/** An option that maps to `{}` states an absence. */
function defineCategory(
  unknownOptionPolicy: UnknownOptionPolicy,
  options: Record<string, DayValues> = {},
): ClueCategory {
  return { findValues: createKeywordLookup(options), unknownOptionPolicy };
}

const FEELINGS = defineCategory('customSymptom', {
  happy: { mood: 'happy' },
  calm: { mood: 'calm' },
  sad: { mood: 'sad' },
  sensitive: { mood: 'sensitive' },
  angry: { mood: 'irritable' },
  irritable: { mood: 'irritable' },
  anxious: { mood: 'anxious' },
  stressed: { mood: 'stressed' },
  mood_swings: { symptoms: ['moodSwings'] },
  brain_fog: { symptoms: ['brainFog'] },
  pms: { symptoms: ['custom:PMS'] },
});

const DISCHARGE = defineCategory('customSymptom', {
  none: { mucus: 'dry' },
  sticky: { mucus: 'sticky' },
  creamy: { mucus: 'creamy' },
  watery: { mucus: 'watery' },
  egg_white: { mucus: 'eggWhite' },
});

const SEX_LIFE = defineCategory('unsupported', {
  protected: { hadIntercourse: true },
  protected_sex: { hadIntercourse: true },
  unprotected: { hadIntercourse: true },
  unprotected_sex: { hadIntercourse: true },
  withdrawal: { hadIntercourse: true },
  no_sex_today: {},
  low_sex_drive: { symptoms: ['lowLibido'] },
  painful_intercourse: { symptoms: ['painfulSex'] },
});

const TESTS = defineCategory('invalid', {
  ovulation_positive: { ovulationTest: 'positive' },
  ovulation_negative: { ovulationTest: 'negative' },
  pregnancy_positive: { pregnancyTest: 'positive' },
  pregnancy_negative: { pregnancyTest: 'negative' },
  ovulation_test_pos: { ovulationTest: 'positive' },
  ovulation_test_neg: { ovulationTest: 'negative' },
  pregnancy_test_pos: { pregnancyTest: 'positive' },
  pregnancy_test_neg: { pregnancyTest: 'negative' },
});

const STOOL = defineCategory('customSymptom', {
  ok: {},
  normal: {},
  great: {},
  constipated: { symptoms: ['constipation'] },
  constipation: { symptoms: ['constipation'] },
  diarrhea: { symptoms: ['diarrhea'] },
});

/** Covers the `type` values of the current format and the keys of the legacy one. */
export const findClueCategory = createKeywordLookup<ClueCategory>({
  period: defineCategory('invalid', {
    none: { flow: 'none' },
    spotting: { flow: 'spotting' },
    light: { flow: 'light' },
    medium: { flow: 'medium' },
    heavy: { flow: 'heavy' },
    very_heavy: { flow: 'heavy' },
  }),
  spotting: { findValues: () => ({ flow: 'spotting' }), unknownOptionPolicy: 'invalid' },
  craving: { findValues: () => ({ symptoms: ['cravings'] }), unknownOptionPolicy: 'invalid' },
  pain: defineCategory('customSymptom', {
    pain_free: {},
    cramps: { symptoms: ['cramps'] },
    period_cramps: { symptoms: ['cramps'] },
    ovulation: { symptoms: ['ovulationPain'] },
    breast_tenderness: { symptoms: ['tenderBreasts'] },
    tender_breasts: { symptoms: ['tenderBreasts'] },
    headache: { symptoms: ['headache'] },
    migraine: { symptoms: ['migraine'] },
    // An aura matters for the choice of contraception, so it is not reduced to a migraine.
    migraine_with_aura: { symptoms: ['migraine', 'custom:Migraine with aura'] },
    lower_back: { symptoms: ['backache'] },
    joint: { symptoms: ['jointPain'] },
  }),
  energy: defineCategory('invalid', {
    exhausted: { energy: 1 },
    tired: { energy: 2 },
    low: { energy: 2 },
    ok: { energy: 3 },
    energetic: { energy: 4 },
    high: { energy: 4 },
    fully_energized: { energy: 5 },
    energized: { energy: 5 },
  }),
  digestion: defineCategory('customSymptom', {
    ok: {},
    great: {},
    bloated: { symptoms: ['bloating'] },
    nauseous: { symptoms: ['nausea'] },
    nauseated: { symptoms: ['nausea'] },
    heartburn: { symptoms: ['heartburn'] },
  }),
  sleep_quality: defineCategory('customSymptom', {
    restful: { sleepQuality: 4 },
    night_sweats: { symptoms: ['nightSweats'] },
    trouble_falling_asleep: { symptoms: ['insomnia'] },
    woke_up_tired: { symptoms: ['fatigue'] },
  }),
  skin: defineCategory('customSymptom', { ok: {}, good: {}, acne: { symptoms: ['acne'] } }),
  pms: defineCategory('invalid', { yes: { symptoms: ['custom:PMS'] } }),
  ailment: defineCategory('customSymptom'),
  ailments: defineCategory('customSymptom'),
  medication: defineCategory('medication'),
  tags: defineCategory('tag'),
  feelings: FEELINGS,
  mood: FEELINGS,
  mind: FEELINGS,
  mental: FEELINGS,
  discharge: DISCHARGE,
  fluid: DISCHARGE,
  sex_life: SEX_LIFE,
  sex: SEX_LIFE,
  tests: TESTS,
  test: TESTS,
  stool: STOOL,
  poop: STOOL,
});
