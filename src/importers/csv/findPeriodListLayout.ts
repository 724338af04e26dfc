import { addNote, expandDateRange } from '@/importers/commonValues';
import type { HistoryBuilder } from '@/importers/HistoryBuilder';

import { classifyPeriodHeader, type HeaderRole } from './classifyPeriodHeader';
import type { CsvLayout, CsvRecord } from './CsvLayout';
import type { CsvRow } from './parseCsvRows';
import { isDateCell } from './parseDateCell';
import { splitDateRange } from './splitDateRange';

/** -1 stands for an absent column. */
type ColumnIndexes = { date: number; endDate: number; note: number };

function isPeriodCell(cell = ''): boolean {
  return isDateCell(splitDateRange(cell).startCell);
}

function addRecord(builder: HistoryBuilder, { date, endDate, getCell }: CsvRecord): void {
  expandDateRange(builder, date, endDate).forEach((periodDate) =>
    builder.addValues(periodDate, { flow: 'unspecified' }),
  );
  addNote(builder, date, getCell('note'));
}

function createLayout(headerIndex: number, indexes: ColumnIndexes): CsvLayout {
  const columnIndexByName = new Map(Object.entries(indexes).filter(([, index]) => index !== -1));
  return { format: 'periodList', headerIndex, columnIndexByName, addRecord };
}

function matchHeader(rows: readonly CsvRow[], headerIndex: number): CsvLayout | null {
  const header = rows[headerIndex] ?? [];
  const roles = header.map(classifyPeriodHeader);

  function findDateColumn(expectedRole: HeaderRole): number {
    return roles.findIndex(
      (role, index) => role === expectedRole && rows.slice(headerIndex + 1).some((row) => isPeriodCell(row[index])),
    );
  }

  // Beside unknown columns, a plain `Date` more probably belongs to a daily log or to an unrelated table.
  const acceptsPlainDate =
    !roles.includes('unknown') && !roles.includes('start') && roles.indexOf('date') === roles.lastIndexOf('date');
  const hasRangeTitles = roles.includes('start') && roles.includes('end');
  const date = hasRangeTitles ? roles.indexOf('start') : findDateColumn(acceptsPlainDate ? 'date' : 'start');
  return date === -1
    ? null
    : createLayout(headerIndex, { date, endDate: roles.indexOf('end'), note: roles.indexOf('note') });
}

/** Matches one or two columns of nothing but dates, below an optional title. */
function matchHeaderlessList(rows: readonly CsvRow[]): CsvLayout | null {
  const firstRowIndex = rows.findIndex((row) => row.some(isPeriodCell));
  const date = rows[firstRowIndex]?.findIndex(isPeriodCell);
  const isDateList = rows
    .map((row) => row.filter(Boolean))
    .every((cells, index) =>
      index < firstRowIndex ? cells.length === 1 : cells.length <= 2 && cells.every(isPeriodCell),
    );
  return date !== undefined && isDateList
    ? createLayout(firstRowIndex - 1, { date, endDate: date + 1, note: -1 })
    : null;
}

/** A list of period start dates, with optional end dates and notes. */
export function findPeriodListLayout(rows: readonly CsvRow[]): CsvLayout | null {
  // A title such as "Period start dates" also matches, so the row that names the most columns is the header.
  const [layout] = rows
    .flatMap((row, index) => (row.some(isPeriodCell) ? [] : (matchHeader(rows, index) ?? [])))
    .sort((first, second) => second.columnIndexByName.size - first.columnIndexByName.size);
  return layout ?? matchHeaderlessList(rows);
}
