import type { Store } from 'tinybase/store';

import type { RecordRepository, StoredRowChange } from '@/services/RecordRepository';

/** Each TinyBase row has one cell, the record as JSON, because building cells dominates the launch time. */
export const DATA_CELL_ID = 'data';

export function getRowData(store: Store, tableId: string, rowId: string): string | null {
  return (store.getCell(tableId, rowId, DATA_CELL_ID) as string | undefined) ?? null;
}

/** Writes only the changed rows of a TinyBase store to the repository. */
export class RowPersister {
  private readonly dirtyRows = new Map<string, StoredRowChange>();

  constructor(
    private readonly store: Store,
    private readonly repository: RecordRepository,
  ) {}

  markRowDirty(tableId: string, rowId: string): void {
    this.dirtyRows.set(`${tableId}/${rowId}`, { tableId, rowId, data: getRowData(this.store, tableId, rowId) });
  }

  /** Resolves to the written rows after the commit. On rejection every row stays dirty. Calls must not overlap. */
  async writeDirtyRows(): Promise<StoredRowChange[]> {
    const writtenRows = new Map(this.dirtyRows);
    if (writtenRows.size === 0) {
      return [];
    }
    const changes = [...writtenRows.values()];
    await this.repository.writeChanges(changes);
    for (const [key, row] of writtenRows) {
      // A row that changed again during the write stays dirty.
      if (this.dirtyRows.get(key) === row) {
        this.dirtyRows.delete(key);
      }
    }
    return changes;
  }

  discardDirtyRows(preservedTableIds: readonly string[]): void {
    for (const [key, row] of this.dirtyRows) {
      if (!preservedTableIds.includes(row.tableId)) {
        this.dirtyRows.delete(key);
      }
    }
  }
}
