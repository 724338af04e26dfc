import { addDays, type DateRange, getEarlierDate, listDates, type LocalDate } from '@/domain/dates/localDate';
import { getConceptionDate } from '@/domain/pregnancy/dating';
import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { type ByteSource, streamBytes } from '@/importers/bytes/ByteSource';
import { addNamedSymptom, addTemperature, expandDateRange } from '@/importers/commonValues';
import { HistoryBuilder } from '@/importers/HistoryBuilder';
import type { ImportOptions } from '@/importers/importOptions';
import { ImportRefusalError } from '@/importers/ImportRefusal';
import { humanizeIdentifier } from '@/importers/keywords';
import { MAXIMUM_FILE_BYTES } from '@/importers/sizeLimits';

import { BUILT_IN_SYMPTOM_BY_TYPE, NON_MENSTRUAL_BLEEDING_TYPES, SYMPTOM_TYPES, VALUES_BY_TYPE } from './healthTypes';
import { type HealthRecord, RecordScanner } from './RecordScanner';
import { resolveRecordDates } from './resolveRecordDates';

const TEMPERATURE_TYPE = 'BasalBodyTemperature';
const PREGNANCY_TYPE = 'Pregnancy';
const ABSENT_SYMPTOM_PATTERN = /(NotPresent|NoChange)$/;

// A pregnancy that was never ended in Health must not hide every later period.
const MAXIMUM_PREGNANCY_DAYS = 301;

function isTypeSupported(type: string): boolean {
  return type === TEMPERATURE_TYPE || type === PREGNANCY_TYPE || VALUES_BY_TYPE.has(type) || SYMPTOM_TYPES.has(type);
}

function addCategoryRecord(builder: HistoryBuilder, { type, attributes }: HealthRecord, range: DateRange): void {
  const { value = 'NotApplicable' } = attributes;
  const [, values] = Object.entries(VALUES_BY_TYPE.get(type) ?? {}).find(([name]) => value.endsWith(name)) ?? [];

  function addDay(date: LocalDate): void {
    if (values) {
      builder.addValues(date, values);
    } else if (!ABSENT_SYMPTOM_PATTERN.test(value)) {
      addNamedSymptom(builder, date, BUILT_IN_SYMPTOM_BY_TYPE.get(type) ?? humanizeIdentifier(type));
    }
    if (NON_MENSTRUAL_BLEEDING_TYPES.includes(type)) {
      builder.excludeBleeding(date);
    }
  }

  if (values || SYMPTOM_TYPES.has(type)) {
    expandDateRange(builder, range.startDate, range.endDate).forEach(addDay);
  } else {
    builder.skipValue('unsupportedType', humanizeIdentifier(type));
  }
}

function excludePregnancy(builder: HistoryBuilder, { startDate, endDate }: DateRange): void {
  builder.setCycleInclusion(startDate, 'excluded');
  listDates({
    // A pregnancy is commonly dated from the last period, which must remain a period.
    startDate: getConceptionDate(startDate),
    endDate: getEarlierDate(endDate, addDays(startDate, MAXIMUM_PREGNANCY_DAYS)),
  }).forEach((date) => builder.excludeBleeding(date));
}

/** Memory use depends on the number of logged days, not on the size of `source`. */
export async function importAppleHealth(source: ByteSource, options: ImportOptions): Promise<ImportedHistory> {
  const builder = new HistoryBuilder(options.today);
  const pregnancies: DateRange[] = [];

  function addRecord(record: HealthRecord): void {
    const range = resolveRecordDates(record, options);
    if (range === null) {
      return builder.skipValue('invalidDate', record.attributes.startDate);
    }
    if (builder.readDate(range.startDate) === null) {
      return;
    }
    if (record.type === PREGNANCY_TYPE) {
      pregnancies.push(range);
    } else if (record.type === TEMPERATURE_TYPE) {
      addTemperature(builder, range.startDate, record.attributes.value ?? '');
    } else {
      addCategoryRecord(builder, record, range);
    }
  }

  const decoder = new TextDecoder();
  const scanner = new RecordScanner({ isTypeSupported, onRecord: addRecord });
  await streamBytes(source, MAXIMUM_FILE_BYTES, options, (chunk) =>
    scanner.writeText(decoder.decode(chunk, { stream: true })),
  );
  if (scanner.finishScan() === 'truncated') {
    throw new ImportRefusalError({ reason: 'corruptFile' }, 'The closing HealthData tag is missing');
  }
  pregnancies.forEach((range) => excludePregnancy(builder, range));
  return builder.buildHistory('appleHealth');
}
