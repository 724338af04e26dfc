import type { Flow, MucusType } from '@/domain/dayLog/dayLog';
import { addNote, addTemperature } from '@/importers/commonValues';
import type { DayValues, HistoryBuilder } from '@/importers/HistoryBuilder';
import { humanizeIdentifier } from '@/importers/keywords';
import { parseBoolean, parseNumber } from '@/importers/scalarValues';

import { type CsvLayout, type CsvRecord, findHeader } from './CsvLayout';
import type { CsvRow } from './parseCsvRows';

const FLOW_BY_BLEEDING_VALUE: Flow[] = ['spotting', 'light', 'medium', 'heavy'];
const MUCUS_BY_FEELING: (MucusType | undefined)[] = ['dry', undefined, 'watery', 'eggWhite'];
const MUCUS_BY_TEXTURE: (MucusType | undefined)[] = [undefined, 'creamy', 'eggWhite'];

const FLAG_COLUMNS = Object.entries<DayValues>({
  'sex.partner': { hadIntercourse: true },
  'pain.cramps': { symptoms: ['cramps'] },
  'pain.ovulationPain': { symptoms: ['ovulationPain'] },
  'pain.headache': { symptoms: ['headache'] },
  'pain.backache': { symptoms: ['backache'] },
  'pain.nausea': { symptoms: ['nausea'] },
  'pain.tenderBreasts': { symptoms: ['tenderBreasts'] },
  'pain.migraine': { symptoms: ['migraine'] },
  'pain.other': { symptoms: ['custom:Other pain'] },
  'mood.happy': { mood: 'happy' },
  'mood.sad': { mood: 'sad' },
  'mood.stressed': { mood: 'stressed' },
  'mood.anxious': { mood: 'anxious' },
  'mood.angry': { mood: 'irritable' },
  'mood.balanced': { mood: 'calm' },
  'mood.fine': { mood: 'calm' },
  'mood.energetic': { energy: 4 },
  'mood.fatigue': { symptoms: ['fatigue'] },
});

const NOTE_COLUMN_NAMES = ['note.value', 'temperature.note', 'pain.note', 'mood.note', 'sex.note'];

const UNSUPPORTED_COLUMN_NAMES = [
  ...['opening', 'firmness', 'position'].map((name) => `cervix.${name}`),
  ...['solo', 'condom', 'pill', 'iud', 'patch', 'ring', 'implant', 'diaphragm', 'none', 'other'].map(
    (name) => `sex.${name}`,
  ),
  'desire.value',
  'mood.other',
  'temperature.time',
];

const COLUMN_NAMES = [
  'date',
  ...['temperature', 'bleeding', 'mucus'].flatMap((name) => [`${name}.value`, `${name}.exclude`]),
  'mucus.feeling',
  'mucus.texture',
  'cervix.exclude',
  ...FLAG_COLUMNS.map(([name]) => name),
  ...NOTE_COLUMN_NAMES,
  ...UNSUPPORTED_COLUMN_NAMES,
];

/** Counts a `cell` that is not an index of `valuesByCode` as skipped. */
function decodeCell<Value>(builder: HistoryBuilder, cell: string, valuesByCode: readonly Value[]): Value | undefined {
  const code = parseNumber(cell);
  if (cell !== '' && !(code in valuesByCode)) {
    builder.skipValue('invalidValue', cell);
  }
  return valuesByCode[code];
}

function addBleeding(builder: HistoryBuilder, { date, getCell }: CsvRecord): void {
  builder.addValues(date, { flow: decodeCell(builder, getCell('bleeding.value'), FLOW_BY_BLEEDING_VALUE) });
  if (parseBoolean(getCell('bleeding.exclude'))) {
    builder.excludeBleeding(date);
  }
}

function addMucus(builder: HistoryBuilder, { date, getCell }: CsvRecord): void {
  const feelingMucus = decodeCell(builder, getCell('mucus.feeling'), MUCUS_BY_FEELING);
  const textureMucus = decodeCell(builder, getCell('mucus.texture'), MUCUS_BY_TEXTURE);
  if (parseBoolean(getCell('mucus.exclude'))) {
    // A day log cannot mark mucus as unreliable.
    builder.skipValue('unsupportedType', humanizeIdentifier('mucus.exclude'));
  } else {
    builder.addValues(date, { mucus: feelingMucus === 'eggWhite' ? feelingMucus : (textureMucus ?? feelingMucus) });
  }
}

function addFlags(builder: HistoryBuilder, { date, getCell }: CsvRecord): void {
  for (const [name, values] of FLAG_COLUMNS) {
    const cell = getCell(name);
    const isSet = parseBoolean(cell);
    if (isSet) {
      builder.addValues(date, values);
    } else if (cell !== '' && isSet === undefined) {
      builder.skipValue('invalidValue', cell);
    }
  }
}

function addRecord(builder: HistoryBuilder, record: CsvRecord): void {
  const { date, getCell } = record;
  addBleeding(builder, record);
  addMucus(builder, record);
  addFlags(builder, record);
  addTemperature(builder, date, getCell('temperature.value'), parseBoolean(getCell('temperature.exclude')));
  for (const note of NOTE_COLUMN_NAMES.map(getCell).filter(Boolean)) {
    addNote(builder, date, note);
  }
  for (const name of UNSUPPORTED_COLUMN_NAMES) {
    const cell = getCell(name);
    // 0 is a recorded value in the numeric columns.
    if (cell === '0' || (cell !== '' && parseBoolean(cell) !== false)) {
      builder.skipValue('unsupportedType', humanizeIdentifier(name));
    }
  }
}

export function findDripLayout(rows: readonly CsvRow[]): CsvLayout | null {
  const header = findHeader(rows, COLUMN_NAMES, (name) => name !== 'date');
  return header && { ...header, format: 'drip', addRecord };
}
