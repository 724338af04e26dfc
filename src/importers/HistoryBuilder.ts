import type { CycleAnnotation } from '@/domain/cycle/cycleAnnotation';
import { type LocalDate, parseLocalDate } from '@/domain/dates/localDate';
import { type DayLog, isDayLogEmpty, MAXIMUM_MEDICATION_LENGTH, MAXIMUM_NOTE_LENGTH } from '@/domain/dayLog/dayLog';
import { markNotPeriod } from '@/domain/dayLog/editBleeding';
import type { DayLogValueField } from '@/domain/transfer/dayLogColumns';
import {
  type ImportedHistory,
  type ImportFormat,
  SKIP_REASONS,
  type SkippedGroup,
  type SkipReason,
} from '@/domain/transfer/importedHistory';

import { combineValues } from './combineValues';
import { ImportRefusalError } from './ImportRefusal';

export type DayValues = Omit<DayLog, 'date'>;

// A date outside these bounds is a typing error or a placeholder for "no date".
const MINIMUM_DATE = '1940-01-01';
const MAXIMUM_DATE = '2099-12-31';

const MAXIMUM_EXAMPLE_COUNT = 6;
const MAXIMUM_EXAMPLE_LENGTH = 30;

const MAXIMUM_TEXT_LENGTHS: Partial<Record<DayLogValueField, number>> = {
  note: MAXIMUM_NOTE_LENGTH,
  medicationName: MAXIMUM_MEDICATION_LENGTH,
  medicationDose: MAXIMUM_MEDICATION_LENGTH,
};

/** Collects the values of one file into day logs, and applies the rules that every format shares. */
export class HistoryBuilder {
  private readonly dayLogByDate = new Map<LocalDate, DayLog>();
  private readonly annotationByDate = new Map<LocalDate, CycleAnnotation>();
  private readonly skippedGroupByReason = new Map<SkipReason, SkippedGroup>();

  constructor(private readonly today: LocalDate) {}

  skipValue(reason: SkipReason, exampleText = ''): void {
    const group = this.skippedGroupByReason.get(reason) ?? { reason, count: 0, examples: [] };
    const example = exampleText.trim().slice(0, MAXIMUM_EXAMPLE_LENGTH);
    group.count += 1;
    if (example !== '' && group.examples.length < MAXIMUM_EXAMPLE_COUNT && !group.examples.includes(example)) {
      group.examples.push(example);
    }
    this.skippedGroupByReason.set(reason, group);
  }

  /** Takes the date that `timestamp` starts with, without zone conversion. Counts an invalid one as skipped. */
  readDate(timestamp: string): LocalDate | null {
    const date = parseLocalDate(timestamp.trim().slice(0, 10));
    if (date === null || date < MINIMUM_DATE || date > MAXIMUM_DATE) {
      this.skipValue('invalidDate', timestamp);
      return null;
    }
    return date;
  }

  /** Counts a truncation as skipped, and never leaves half of a surrogate pair. */
  truncateText(text: string, maximumLength: number): string {
    if (text.length <= maximumLength) {
      return text;
    }
    this.skipValue('truncatedText');
    return text.slice(0, maximumLength).replace(/[\uD800-\uDBFF]$/, '');
  }

  addValues(date: LocalDate, values: DayValues): void {
    const dayLog = this.dayLogByDate.get(date) ?? { date };
    const acceptedValues = date > this.today ? this.omitBleeding(values) : values;
    this.dayLogByDate.set(date, dayLog);
    for (const field of Object.keys(acceptedValues) as DayLogValueField[]) {
      this.addValue(dayLog, field, acceptedValues[field]);
    }
  }

  getDayLog(date: LocalDate): DayLog | undefined {
    return this.dayLogByDate.get(date);
  }

  /** Leaves the bleeding that has been added for `date` out of period detection. */
  excludeBleeding(date: LocalDate): void {
    this.dayLogByDate.set(date, markNotPeriod(this.dayLogByDate.get(date) ?? { date }));
  }

  setCycleInclusion(date: LocalDate, inclusion: NonNullable<CycleAnnotation['inclusion']>): void {
    this.annotationByDate.set(date, { date, inclusion });
  }

  /** Refuses a file that yielded no day log. */
  buildHistory(format: ImportFormat, ignoredColumnNames: string[] = []): ImportedHistory {
    const dayLogs = sortByDate(this.dayLogByDate).filter((dayLog) => !isDayLogEmpty(dayLog));
    const skippedGroups = SKIP_REASONS.flatMap((reason) => this.skippedGroupByReason.get(reason) ?? []);
    if (dayLogs.length === 0) {
      throw new ImportRefusalError({ reason: 'noCycleData', skippedGroups });
    }
    return { format, dayLogs, cycleAnnotations: sortByDate(this.annotationByDate), skippedGroups, ignoredColumnNames };
  }

  private omitBleeding({ flow, periodOverride, ...otherValues }: DayValues): DayValues {
    if (flow !== undefined) {
      this.skipValue('futureBleeding');
    }
    return otherValues;
  }

  private addValue(dayLog: DayLog, field: DayLogValueField, value: DayLog[DayLogValueField]): void {
    if (value === undefined || value === '') {
      return;
    }
    const combinedValue = combineValues(field, dayLog[field] ?? value, value);
    if (combinedValue === null) {
      this.skipValue('extraValue');
      return;
    }
    const maximumLength = MAXIMUM_TEXT_LENGTHS[field];
    Object.assign(dayLog, {
      [field]: maximumLength === undefined ? combinedValue : this.truncateText(String(combinedValue), maximumLength),
    });
  }
}

function sortByDate<Value extends { date: LocalDate }>(recordByDate: Map<LocalDate, Value>): Value[] {
  return [...recordByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}
