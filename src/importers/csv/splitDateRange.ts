import { isDateCell } from './parseDateCell';

export type DateCells = { startCell: string; endCell: string };

// A dash, or "to" in one of the app's seven languages.
const RANGE_SEPARATOR_PATTERN = /\s*[–—]\s*|\s+(?:-|to|bis|au|al?|até|hasta|do)\s+/i;

/** Splits a cell that holds two whole dates. Any other cell is returned as `startCell`, with an empty `endCell`. */
export function splitDateRange(cell: string): DateCells {
  const [startCell = '', endCell = '', ...otherParts] = cell.split(RANGE_SEPARATOR_PATTERN);
  const isRange = endCell !== '' && otherParts.length === 0 && isDateCell(startCell) && isDateCell(endCell);
  return isRange ? { startCell, endCell } : { startCell: cell, endCell: '' };
}
