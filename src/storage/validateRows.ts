import { z } from 'zod';

import type { StoredRow } from '@/services/RecordRepository';

import { getRowId, getTableSchema, isTableId, type TableId } from './tables';

type TableSchema = ReturnType<typeof getTableSchema>;

const compiledSchemaByTableId = new Map<TableId, TableSchema>();

/** An uncompiled schema allocates a result object and an issue list for every field of every row. */
function getCompiledSchema(tableId: TableId): TableSchema {
  const schema = compiledSchemaByTableId.get(tableId) ?? z.compile(getTableSchema(tableId));
  compiledSchemaByTableId.set(tableId, schema);
  return schema;
}

/** Returns `rows` with schema defaults filled in. Throws for the first row that fails the current schema. */
export function validateRows(rows: readonly StoredRow[]): StoredRow[] {
  return rows.map((row) => {
    const { tableId, rowId, data } = row;
    if (!isTableId(tableId)) {
      throw new RangeError(`tableId must name a known table; received ${tableId}`);
    }
    const record = getCompiledSchema(tableId).parse(JSON.parse(data));
    if (getRowId(tableId, record) !== rowId) {
      throw new RangeError(`rowId must equal the id field of its record; tableId is ${tableId}`);
    }
    const validData = JSON.stringify(record);
    // Reusing an unchanged row keeps one copy of a backup in memory instead of two.
    return validData === data ? row : { tableId, rowId, data: validData };
  });
}
