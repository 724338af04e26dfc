import { getDaysBetween, listDates, type LocalDate } from '@/domain/dates/localDate';
import { BUILT_IN_SYMPTOMS, createCustomSymptom, MAXIMUM_SYMPTOM_NAME_LENGTH } from '@/domain/dayLog/symptoms';
import { parseTemperature } from '@/domain/units/temperature';

import type { HistoryBuilder } from './HistoryBuilder';
import { parseNumber } from './scalarValues';

// A longer range is more probably a whole cycle, or a period that was never ended.
const MAXIMUM_PERIOD_RANGE_DAYS = 20;

const BUILT_IN_SYMPTOM_BY_NAME = new Map(BUILT_IN_SYMPTOMS.map((symptom) => [symptom.toLowerCase(), symptom]));

/** Adds the built-in symptom whose identifier spells `name`, or else a custom symptom. */
export function addNamedSymptom(builder: HistoryBuilder, date: LocalDate, name: string): void {
  const normalizedName = name.trim().normalize('NFC');
  if (normalizedName === '') {
    return;
  }
  const symptom =
    BUILT_IN_SYMPTOM_BY_NAME.get(normalizedName.toLowerCase().replace(/\s/g, '')) ??
    createCustomSymptom(builder.truncateText(normalizedName, MAXIMUM_SYMPTOM_NAME_LENGTH));
  builder.addValues(date, { symptoms: [symptom] });
}

export function addNote(builder: HistoryBuilder, date: LocalDate, text: string): void {
  builder.addValues(date, { note: text.trim().replace(/\r\n?/g, '\n').normalize('NFC') });
}

/** Keeps the first reading of a day. The magnitude of `text` determines its unit. */
export function addTemperature(builder: HistoryBuilder, date: LocalDate, text: string, isDisturbed = false): void {
  if (text === '') {
    return;
  }
  const input = parseTemperature(String(parseNumber(text.replace(/[°º]? ?[CF]?$/i, ''))));
  const firstReading = builder.getDayLog(date)?.temperatureMillicelsius;
  if (input.status !== 'valid') {
    builder.skipValue('invalidValue', text);
  } else if (firstReading === undefined) {
    builder.addValues(date, {
      temperatureMillicelsius: input.millicelsius,
      ...(isDisturbed && { isTemperatureDisturbed: true }),
    });
  } else if (firstReading !== input.millicelsius) {
    builder.skipValue('extraValue');
  }
}

/** The days of a range, or only `startDate` when `endDate` is null or implausible. The latter counts as skipped. */
export function expandDateRange(builder: HistoryBuilder, startDate: LocalDate, endDate: LocalDate | null): LocalDate[] {
  if (endDate === null || endDate === startDate) {
    return [startDate];
  }
  if (endDate < startDate || getDaysBetween(startDate, endDate) >= MAXIMUM_PERIOD_RANGE_DAYS) {
    builder.skipValue('implausibleEndDate', endDate);
    return [startDate];
  }
  return listDates({ startDate, endDate });
}
