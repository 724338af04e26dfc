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

  /** Resolves after the commit. On rejection every row stays dirty. Calls must not overlap. */
  async writeDirtyRows(): Promise<void> {
    const writtenRows = new Map(this.dirtyRows);
    if (writtenRows.size === 0) {
      return;
    }
    await this.repository.writeChanges([...writtenRows.values()]);
    for (const [key, row] of writtenRows) {
      // A row that changed again during the write stays dirty.
      if (this.dirtyRows.get(key) === row) {
        this.dirtyRows.delete(key);
      }
    }
  }

  discardDirtyRows(): void {
    this.dirtyRows.clear();
  }
}
