import type { DayLog } from '@/domain/dayLog/dayLog';

import { joinListCell } from './cellEscaping';
import { DAY_LOG_COLUMNS, DAY_LOG_HEADER, type DayLogColumn } from './dayLogColumns';
import type { TransferredRecords } from './importedHistory';

function formatCell(dayLog: DayLog | undefined, { field, type }: DayLogColumn): string {
  const value = dayLog?.[field] ?? '';
  switch (typeof value) {
    case 'string':
      return value;
    case 'boolean':
      // Spreadsheets translate `true` and `false` when they save a file.
      return value ? 'yes' : 'no';
    case 'number':
      return String(type === 'temperature' ? value / 1000 : value);
    default:
      return joinListCell(value);
  }
}

/** The header, then one row for each date that has a day log or a cycle inclusion, oldest first. */
export function buildDayLogRows({ dayLogs, cycleAnnotations }: TransferredRecords): string[][] {
  const dayLogByDate = new Map(dayLogs.map((dayLog) => [dayLog.date, dayLog]));
  const inclusionByDate = new Map(
    cycleAnnotations.filter(({ inclusion }) => inclusion).map(({ date, inclusion }) => [date, inclusion]),
  );
  const dates = [...new Set([...dayLogByDate.keys(), ...inclusionByDate.keys()])].sort();
  const rows = dates.map((date) => {
    const dayLog = dayLogByDate.get(date);
    return [date, ...DAY_LOG_COLUMNS.map((column) => formatCell(dayLog, column)), inclusionByDate.get(date) ?? ''];
  });
  return [DAY_LOG_HEADER, ...rows];
}
