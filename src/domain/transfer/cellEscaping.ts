/**
 * Text that a spreadsheet would evaluate, which the export prefixes with an apostrophe. The pattern also matches such
 * text after apostrophes of its own, so that removing one apostrophe is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*(?:\s*[=+\-@]|[\t\r])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Joins `items` with `|`. A backslash escapes `|` and itself. */
export function joinListCell(items: readonly string[]): string {
  return items.map((item) => item.replace(/[\\|]/g, '\\$&')).join('|');
}

export function splitListCell(cell: string): string[] {
  return (cell.match(/(?:\\[\\|]|[^|])+/g) ?? []).map((item) => item.replace(/\\([\\|])/g, '$1'));
}
