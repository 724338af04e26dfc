import type { LocalDate } from '@/domain/dates/localDate';
import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { HistoryBuilder } from '@/importers/HistoryBuilder';
import type { ImportOptions } from '@/importers/importOptions';
import { ImportRefusalError } from '@/importers/ImportRefusal';
import { processInBatches } from '@/importers/processInBatches';

import type { CsvLayout } from './CsvLayout';
import { detectDateOrder } from './detectDateOrder';
import { detectLayout } from './detectLayout';
import { type CsvRow, parseCsvRows } from './parseCsvRows';
import { parseDateCell } from './parseDateCell';
import { type DateCells, splitDateRange } from './splitDateRange';

function getCell(row: CsvRow, layout: CsvLayout, columnName: string): string {
  const columnIndex = layout.columnIndexByName.get(columnName);
  return columnIndex === undefined ? '' : (row[columnIndex] ?? '');
}

function getDateCells(row: CsvRow, layout: CsvLayout): DateCells {
  const startCell = getCell(row, layout, 'date');
  const endCell = getCell(row, layout, 'endDate');
  return layout.format === 'periodList' && endCell === '' ? splitDateRange(startCell) : { startCell, endCell };
}

/** Omits the rows above and below the data that have a label, such as "Total", in place of a date. */
function selectDataRows(rows: readonly CsvRow[], layout: CsvLayout): CsvRow[] {
  function isDataRow(row: CsvRow): boolean {
    return /\d/.test(getCell(row, layout, 'date') || row.join(''));
  }
  const bodyRows = rows.slice(layout.headerIndex + 1);
  return bodyRows.slice(bodyRows.findIndex(isDataRow), bodyRows.findLastIndex(isDataRow) + 1);
}

function listIgnoredColumnNames(rows: readonly CsvRow[], layout: CsvLayout): string[] {
  const usedIndexes = new Set(layout.columnIndexByName.values());
  return (rows[layout.headerIndex] ?? []).filter((name, index) => name !== '' && !usedIndexes.has(index));
}

export async function importCsv(text: string, options: ImportOptions): Promise<ImportedHistory> {
  const { delimiter, layout } = detectLayout(text);
  if (!layout) {
    throw new ImportRefusalError({ reason: 'unrecognizedFormat' });
  }
  const { rows, errorMessage } = parseCsvRows(text, delimiter);
  if (errorMessage !== undefined) {
    throw new ImportRefusalError({ reason: 'corruptFile' }, errorMessage);
  }
  const dataRows = selectDataRows(rows, layout);
  const dateCells = dataRows.flatMap((row) => Object.values(getDateCells(row, layout)));
  const dateOrder = await detectDateOrder(dateCells.filter(Boolean), options);
  const builder = new HistoryBuilder(options.today);

  function readDateCell(cell: string): LocalDate | null {
    const date = parseDateCell(cell, dateOrder);
    if (date === null) {
      builder.skipValue('invalidDate', cell);
    }
    return date && builder.readDate(date);
  }

  await processInBatches(dataRows, options.signal, (row) => {
    const { startCell, endCell } = getDateCells(row, layout);
    const date = readDateCell(startCell);
    if (date !== null) {
      const endDate = endCell === '' ? null : readDateCell(endCell);
      layout.addRecord(builder, { date, endDate, getCell: (columnName) => getCell(row, layout, columnName) });
    }
  });
  return builder.buildHistory(layout.format, listIgnoredColumnNames(rows, layout));
}
