import type { CsvLayout } from './CsvLayout';
import { findDayLogLayout } from './findDayLogLayout';
import { findDripLayout } from './findDripLayout';
import { findPeriodListLayout } from './findPeriodListLayout';
import { type CsvRow, parseCsvRows } from './parseCsvRows';

type DetectedLayout = { delimiter: string; layout: CsvLayout | null };

const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 30;

function parseSampleRows(text: string, delimiter: string): CsvRow[] {
  return parseCsvRows(text.slice(0, SAMPLE_LENGTH), delimiter).rows.slice(0, SAMPLE_ROW_COUNT);
}

/**
 * Selects the delimiter that splits the most rows. A tie excludes the comma, as it is also a decimal separator.
 * Papa Parse's own detection expects rows of equal length, which a title row violates.
 */
function detectDelimiter(text: string): string {
  function countSplitRows(delimiter: string): number {
    return parseSampleRows(text, delimiter).filter((row) => row.length > 1).length;
  }
  return DELIMITERS.reduce((best, delimiter) => (countSplitRows(delimiter) > countSplitRows(best) ? delimiter : best));
}

function detectPeriodList(text: string): DetectedLayout {
  const delimiter = detectDelimiter(text);
  const rows = parseSampleRows(text, delimiter);
  const layout = findPeriodListLayout(rows);
  if (layout || rows[0]?.length !== 1) {
    return { delimiter, layout };
  }
  // A single column saved with semicolons has none, and does not quote the comma of `Do, 31.12.2026`.
  const singleColumnLayout = findPeriodListLayout(parseSampleRows(text, ';'));
  return { delimiter: ';', layout: singleColumnLayout?.headerIndex === 0 ? singleColumnLayout : null };
}

/** Exact column names identify the delimiter, whatever the notes below them contain. */
export function detectLayout(text: string): DetectedLayout {
  for (const delimiter of DELIMITERS) {
    const rows = parseSampleRows(text, delimiter);
    const layout = findDripLayout(rows) ?? findDayLogLayout(rows);
    if (layout) {
      return { delimiter, layout };
    }
  }
  return detectPeriodList(text);
}
