import { cycleAnnotationSchema } from '@/domain/cycle/cycleAnnotation';
import type { LocalDate } from '@/domain/dates/localDate';
import { dayLogSchema, FLOWS, MOODS, MUCUS_TYPES, TEST_RESULTS } from '@/domain/dayLog/dayLog';
import { symptomSchema } from '@/domain/dayLog/symptoms';
import { splitListCell, unescapeFormula } from '@/domain/transfer/cellEscaping';
import {
  CYCLE_INCLUSION_COLUMN_NAME,
  DATE_COLUMN_NAME,
  DAY_LOG_COLUMNS,
  DAY_LOG_HEADER,
  type DayLogColumn,
} from '@/domain/transfer/dayLogColumns';
import { addNamedSymptom, addTemperature } from '@/importers/commonValues';
import type { HistoryBuilder } from '@/importers/HistoryBuilder';
import { createKeywordLookup, toKeyword } from '@/importers/keywords';
import { parseBoolean, parseNumber } from '@/importers/scalarValues';

import { type CsvLayout, type CsvRecord, findHeader } from './CsvLayout';
import type { CsvRow } from './parseCsvRows';

const ENUM_VALUES = [
  ...FLOWS,
  ...MOODS,
  ...MUCUS_TYPES,
  ...TEST_RESULTS,
  ...dayLogSchema.shape.periodOverride.unwrap().options,
];

const SCALAR_PARSERS = {
  keyword: createKeywordLookup(Object.fromEntries(ENUM_VALUES.map((value) => [value, value]))),
  integer: parseNumber,
  boolean: parseBoolean,
};

function addSymptom(builder: HistoryBuilder, date: LocalDate, text: string): void {
  const symptom = symptomSchema.safeParse(text).data;
  if (symptom) {
    builder.addValues(date, { symptoms: [symptom] });
  } else {
    addNamedSymptom(builder, date, text);
  }
}

function addCell(builder: HistoryBuilder, date: LocalDate, { field, type }: DayLogColumn, cell: string): void {
  switch (type) {
    case 'text':
      return builder.addValues(date, { [field]: unescapeFormula(cell) });
    case 'symptoms':
      return splitListCell(cell).forEach((text) => addSymptom(builder, date, text));
    case 'temperature':
      return addTemperature(builder, date, cell);
    default: {
      const value = dayLogSchema.shape[field].safeParse(SCALAR_PARSERS[type](cell)).data;
      return value === undefined
        ? builder.skipValue('invalidValue', cell)
        : builder.addValues(date, { [field]: value });
    }
  }
}

function addRecord(builder: HistoryBuilder, { date, getCell }: CsvRecord): void {
  for (const column of DAY_LOG_COLUMNS) {
    const cell = getCell(column.name);
    if (cell !== '') {
      addCell(builder, date, column, cell);
    }
  }
  const inclusionCell = getCell(CYCLE_INCLUSION_COLUMN_NAME);
  if (inclusionCell === '') {
    return;
  }
  const inclusion = cycleAnnotationSchema.shape.inclusion.safeParse(toKeyword(inclusionCell)).data;
  if (inclusion) {
    builder.setCycleInclusion(date, inclusion);
  } else {
    builder.skipValue('invalidValue', inclusionCell);
  }
}

/** The format of the app's own export. A date and a note alone are read as a period list instead. */
export function findDayLogLayout(rows: readonly CsvRow[]): CsvLayout | null {
  const header = findHeader(rows, DAY_LOG_HEADER, (name) => name !== DATE_COLUMN_NAME && name !== 'note');
  return header && { ...header, format: 'dayLogCsv', addRecord };
}
