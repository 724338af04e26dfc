import Papa from 'papaparse';

import { FORMULA_PATTERN } from '@/domain/transfer/cellEscaping';

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// The importer trims an unquoted cell, and some spreadsheets also split one at semicolons and tabs.
function requiresQuotes(cell: string): boolean {
  return /^\s|\s$|[;\t]/.test(cell);
}

export function formatCsv(rows: string[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: requiresQuotes })}\r\n`;
}
