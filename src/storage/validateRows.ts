import type { StoredRow } from '@/services/RecordRepository';

import { getRowId, getTableSchema, isTableId } from './tables';

/** Returns `rows` with schema defaults filled in. Throws for the first row that fails the current schema. */
export function validateRows(rows: readonly StoredRow[]): StoredRow[] {
  return rows.map(({ tableId, rowId, data }) => {
    if (!isTableId(tableId)) {
      throw new RangeError(`tableId must name a known table; received ${tableId}`);
    }
    const record = getTableSchema(tableId).parse(JSON.parse(data));
    if (getRowId(tableId, record) !== rowId) {
      throw new RangeError(`rowId must equal the id field of its record; tableId is ${tableId}`);
    }
    return { tableId, rowId, data: JSON.stringify(record) };
  });
}
