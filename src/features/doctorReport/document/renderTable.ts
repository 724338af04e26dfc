import type { I18n, MessageDescriptor } from '@lingui/core';

import { createMarkup, type Markup, type MarkupValue } from './createMarkup';

/** A null or undefined cell is a value that was not logged, and prints as a dash. No rows print no table. */
export function renderTable(i18n: I18n, headers: MessageDescriptor[], rows: MarkupValue[][]): Markup | null {
  if (rows.length === 0) {
    return null;
  }
  const headerCells = headers.map((header) => createMarkup`<th>${i18n._(header)}</th>`);
  const bodyRows = rows.map(
    (row) => createMarkup`<tr>${row.map((cell) => createMarkup`<td>${cell ?? '–'}</td>`)}</tr>`,
  );
  return createMarkup`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}
