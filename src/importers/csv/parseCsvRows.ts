import Papa from 'papaparse';

export type CsvRow = readonly string[];

// A cell is enclosed when it starts with an odd number of quotes. Papa Parse reports a missing closing quote.
const ENCLOSED_CELL_SOURCE = '"(?:"")*(?!")[^"]*(?:""[^"]*)*"?';

/** drip doubles each quote in a cell without always enclosing the cell. A cell of quotes alone is already valid. */
function normalizeUnenclosedCell(cell: string): string {
  return cell.includes('"') && /[^"]/.test(cell) ? `"${cell.replace(/""?/g, '""')}"` : cell;
}

/** Rewrites what Papa Parse misreads: mixed line endings, spaces around cells, and drip's quoting. */
function normalizeCsv(text: string, delimiter: string): string {
  const tokenPattern = new RegExp(` *(${ENCLOSED_CELL_SOURCE}) *|([^${delimiter}\\r\\n]+)|\\r\\n?`, 'g');
  return text.replace(tokenPattern, (_token, enclosedCell?: string, unenclosedCell?: string) =>
    unenclosedCell ? normalizeUnenclosedCell(unenclosedCell.trim()) : (enclosedCell ?? '\n'),
  );
}

/** Omits blank rows. After a quoting error, described by `errorMessage`, the boundaries of `rows` are unreliable. */
export function parseCsvRows(text: string, delimiter: string): { rows: CsvRow[]; errorMessage?: string } {
  const { data, errors } = Papa.parse<string[]>(normalizeCsv(text, delimiter), {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  return { rows: data, errorMessage: errors[0]?.message };
}
