import type { DayLog } from '@/domain/dayLog/dayLog';

export type DayLogValueField = Exclude<keyof DayLog, 'date'>;

type Column = { name: string; type: 'keyword' | 'symptoms' | 'integer' | 'temperature' | 'boolean' | 'text' };

// Keyed by field, so that a day log field without a column is a type error.
const COLUMN_BY_FIELD: Record<DayLogValueField, Column> = {
  flow: { name: 'flow', type: 'keyword' },
  periodOverride: { name: 'period_override', type: 'keyword' },
  symptoms: { name: 'symptoms', type: 'symptoms' },
  mood: { name: 'mood', type: 'keyword' },
  energy: { name: 'energy', type: 'integer' },
  pain: { name: 'pain', type: 'integer' },
  medicationName: { name: 'medication_name', type: 'text' },
  medicationDose: { name: 'medication_dose', type: 'text' },
  mucus: { name: 'mucus', type: 'keyword' },
  temperatureMillicelsius: { name: 'temperature_celsius', type: 'temperature' },
  isTemperatureDisturbed: { name: 'temperature_disturbed', type: 'boolean' },
  ovulationTest: { name: 'ovulation_test', type: 'keyword' },
  pregnancyTest: { name: 'pregnancy_test', type: 'keyword' },
  hadIntercourse: { name: 'intercourse', type: 'boolean' },
  hotFlashCount: { name: 'hot_flashes', type: 'integer' },
  sleepQuality: { name: 'sleep_quality', type: 'integer' },
  tookHormoneTherapy: { name: 'hormone_therapy', type: 'boolean' },
  note: { name: 'note', type: 'text' },
};

export const DATE_COLUMN_NAME = 'date';
export const CYCLE_INCLUSION_COLUMN_NAME = 'cycle_inclusion';

/** The columns of the day log CSV between the date and the cycle inclusion. */
export const DAY_LOG_COLUMNS = Object.entries(COLUMN_BY_FIELD).map(([field, column]) => ({
  field: field as DayLogValueField,
  ...column,
}));

export type DayLogColumn = (typeof DAY_LOG_COLUMNS)[number];

export const DAY_LOG_HEADER = [
  DATE_COLUMN_NAME,
  ...DAY_LOG_COLUMNS.map(({ name }) => name),
  CYCLE_INCLUSION_COLUMN_NAME,
];
