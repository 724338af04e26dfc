import type { LocalDate } from '@/domain/dates/localDate';
import type { ImportFormat } from '@/domain/transfer/importedHistory';
import type { HistoryBuilder } from '@/importers/HistoryBuilder';
import { createKeywordLookup } from '@/importers/keywords';

import type { CsvRow } from './parseCsvRows';

/** One data row. `getCell` returns an empty string for a column that the file lacks. */
export type CsvRecord = { date: LocalDate; endDate: LocalDate | null; getCell: (columnName: string) => string };

/** Where the columns of one format are in a file, and how its rows are read. */
export type CsvLayout = {
  format: ImportFormat;
  /** -1 when the file has no header. */
  headerIndex: number;
  /** Always has the key `date`. A format with date ranges may have `endDate`. */
  columnIndexByName: Map<string, number>;
  addRecord: (builder: HistoryBuilder, record: CsvRecord) => void;
};

type HeaderMatch = Pick<CsvLayout, 'headerIndex' | 'columnIndexByName'>;

/** Finds the first row that has a `date` column and at least one of `columnNames` that `isDistinctive` accepts. */
export function findHeader(
  rows: readonly CsvRow[],
  columnNames: readonly string[],
  isDistinctive: (columnName: string) => boolean,
): HeaderMatch | null {
  const findColumnName = createKeywordLookup(Object.fromEntries(columnNames.map((name) => [name, name])));
  for (const [headerIndex, row] of rows.entries()) {
    const names = row.map(findColumnName);
    const presentNames = columnNames.filter((name) => names.includes(name));
    if (presentNames.includes('date') && presentNames.some(isDistinctive)) {
      return { headerIndex, columnIndexByName: new Map(presentNames.map((name) => [name, names.indexOf(name)])) };
    }
  }
  return null;
}
