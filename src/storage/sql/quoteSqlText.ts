/** A SQL string literal, for PRAGMA statements, which accept no bound parameters. */
export function quoteSqlText(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}
