import type { BuiltInSymptom } from '@/domain/dayLog/symptoms';
import type { DayValues } from '@/importers/HistoryBuilder';

/** Keyed by the record's value without its `HKCategoryValue…` prefix. */
type ValuesByName = Record<string, DayValues>;

const FLOW_VALUES: ValuesByName = {
  None: { flow: 'none' },
  Unspecified: { flow: 'unspecified' },
  Light: { flow: 'light' },
  Medium: { flow: 'medium' },
  Heavy: { flow: 'heavy' },
};

export const NON_MENSTRUAL_BLEEDING_TYPES = [
  'BleedingDuringPregnancy',
  'BleedingAfterPregnancy',
  'BleedingAfterMenopause',
];

/** A value that is not listed for its type counts as skipped. */
export const VALUES_BY_TYPE = new Map<string, ValuesByName>([
  ['MenstrualFlow', FLOW_VALUES],
  ...NON_MENSTRUAL_BLEEDING_TYPES.map((type) => [type, FLOW_VALUES] as const),
  ['IntermenstrualBleeding', { NotApplicable: { flow: 'spotting' } }],
  ['SexualActivity', { NotApplicable: { hadIntercourse: true } }],
  [
    'CervicalMucusQuality',
    {
      Dry: { mucus: 'dry' },
      Sticky: { mucus: 'sticky' },
      Creamy: { mucus: 'creamy' },
      Watery: { mucus: 'watery' },
      EggWhite: { mucus: 'eggWhite' },
    },
  ],
  [
    'OvulationTestResult',
    {
      Negative: { ovulationTest: 'negative' },
      Positive: { ovulationTest: 'positive' },
      LuteinizingHormoneSurge: { ovulationTest: 'positive' },
    },
  ],
  ['PregnancyTestResult', { Negative: { pregnancyTest: 'negative' }, Positive: { pregnancyTest: 'positive' } }],
  ['ProgesteroneTestResult', {}],
  ['Contraceptive', {}],
  ['Lactation', {}],
]);

/** The symptom types whose name differs from the built-in identifier. */
export const BUILT_IN_SYMPTOM_BY_TYPE = new Map<string, BuiltInSymptom>([
  ['AbdominalCramps', 'cramps'],
  ['BreastPain', 'tenderBreasts'],
  ['LowerBackPain', 'backache'],
  ['MoodChanges', 'moodSwings'],
  ['RapidPoundingOrFlutteringHeartbeat', 'palpitations'],
]);

export const SYMPTOM_TYPES = new Set([
  ...BUILT_IN_SYMPTOM_BY_TYPE.keys(),
  'Acne',
  'AppetiteChanges',
  'BladderIncontinence',
  'Bloating',
  'ChestTightnessOrPain',
  'Chills',
  'Constipation',
  'Coughing',
  'Diarrhea',
  'Dizziness',
  'DrySkin',
  'Fainting',
  'Fatigue',
  'Fever',
  'GeneralizedBodyAche',
  'HairLoss',
  'Headache',
  'Heartburn',
  'HotFlashes',
  'LossOfSmell',
  'LossOfTaste',
  'MemoryLapse',
  'Nausea',
  'NightSweats',
  'PelvicPain',
  'RunnyNose',
  'ShortnessOfBreath',
  'SinusCongestion',
  'SkippedHeartbeat',
  'SleepChanges',
  'SoreThroat',
  'VaginalDryness',
  'Vomiting',
  'Wheezing',
]);
