import type { CycleAnnotation } from '@/domain/cycle/cycleAnnotation';
import { MINIMUM_START_INTERVAL_DAYS } from '@/domain/cycle/detectPeriods';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import type { TransferredRecords } from './importedHistory';
import { mergeDayLog } from './mergeDayLog';

/** `previousRecord` is absent when the import creates the row. */
export type RecordUpdate<Value> = { record: Value; previousRecord?: Value };

export type ImportPlan = {
  dayLogUpdates: RecordUpdate<DayLog>[];
  annotationUpdates: RecordUpdate<CycleAnnotation>[];
  /** The days on which the file disagrees with a stored value, which is kept. */
  conflictDates: LocalDate[];
  changedDayCount: number;
};

/** Two annotations closer together than two cycles can start describe the same cycle. */
function hasStoredInclusion(date: LocalDate, storedAnnotations: readonly CycleAnnotation[]): boolean {
  const lowerBound = addDays(date, -MINIMUM_START_INTERVAL_DAYS);
  const upperBound = addDays(date, MINIMUM_START_INTERVAL_DAYS);
  return storedAnnotations.some((stored) => stored.inclusion && stored.date > lowerBound && stored.date < upperBound);
}

function planAnnotations(stored: TransferredRecords, imported: TransferredRecords): RecordUpdate<CycleAnnotation>[] {
  return imported.cycleAnnotations
    .filter(({ date }) => !hasStoredInclusion(date, stored.cycleAnnotations))
    .map((annotation) => {
      const previousRecord = stored.cycleAnnotations.find(({ date }) => date === annotation.date);
      return { record: { ...previousRecord, ...annotation }, previousRecord };
    });
}

/** Lists only the rows that change, so the plan for a second import of the same file is empty. */
export function planImport(stored: TransferredRecords, imported: TransferredRecords): ImportPlan {
  const storedDayLogByDate = new Map(stored.dayLogs.map((dayLog) => [dayLog.date, dayLog]));
  const dayLogUpdates: RecordUpdate<DayLog>[] = [];
  const conflictDates: LocalDate[] = [];

  for (const importedDayLog of imported.dayLogs) {
    const previousRecord = storedDayLogByDate.get(importedDayLog.date);
    if (!previousRecord) {
      dayLogUpdates.push({ record: importedDayLog });
      continue;
    }
    const { dayLog, isChanged, hasConflict } = mergeDayLog(previousRecord, importedDayLog);
    if (isChanged) {
      dayLogUpdates.push({ record: dayLog, previousRecord });
    }
    if (hasConflict) {
      conflictDates.push(dayLog.date);
    }
  }

  const annotationUpdates = planAnnotations(stored, imported);
  const changedDates = new Set([...dayLogUpdates, ...annotationUpdates].map(({ record }) => record.date));
  return { dayLogUpdates, annotationUpdates, conflictDates, changedDayCount: changedDates.size };
}
