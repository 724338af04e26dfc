import { createStore } from 'tinybase/store';

import type { RecordRepository, StoredRow, StoredRowChange } from '@/services/RecordRepository';

import type { Change } from './changes';
import { createTaskQueue } from './createTaskQueue';
import { DATA_CELL_ID, getRowData, RowPersister } from './RowPersister';
import { TableCache } from './TableCache';
import {
  getTableSchema,
  isRecordTableId,
  RECORD_TABLES,
  type RecordTableId,
  type Settings,
  SETTINGS_ROW_ID,
  type SettingsTableId,
  type TableId,
  type TableRecord,
} from './tables';

/** After `failed` the changes stay in memory, and the next save or retry writes them. */
export type SaveResult = { status: 'saved'; undoChanges: Change[] } | { status: 'failed'; cause: unknown };

type CommitListener = (changes: readonly StoredRowChange[]) => void;

const SAVE_FAILED_VALUE_ID = 'hasSaveFailed';
const SETTINGS_SORT_FIELDS = { sortField: '', idField: '' };

/** Typed, validated access to the TinyBase store. A table is loaded into TinyBase on first use. */
export class RecordStore {
  private readonly store = createStore();
  private readonly persister: RowPersister;
  private readonly enqueueTask = createTaskQueue();
  private readonly cacheByTableId = new Map<TableId, TableCache>();
  private readonly unloadedRowsByTableId = new Map<string, StoredRow[]>();
  private readonly defaultSettingsByTableId = new Map<SettingsTableId, object>();
  private readonly commitListeners = new Set<CommitListener>();

  constructor(repository: RecordRepository) {
    this.persister = new RowPersister(this.store, repository);
  }

  getRecord<Id extends RecordTableId>(tableId: Id, rowId: string): TableRecord<Id> | undefined {
    return this.getCache(tableId).getRecord(rowId) as TableRecord<Id> | undefined;
  }

  /** In ascending order of the table's `sortField`. */
  getRecords<Id extends RecordTableId>(tableId: Id): readonly TableRecord<Id>[] {
    return this.getCache(tableId).getRecords() as readonly TableRecord<Id>[];
  }

  getSettings<Id extends SettingsTableId>(tableId: Id): Settings<Id> {
    return (this.getCache(tableId).getRecord(SETTINGS_ROW_ID) ?? this.getDefaultSettings(tableId)) as Settings<Id>;
  }

  /** The serialized rows of `tableIds`, including unsaved changes. It loads no table. */
  getStoredRows(tableIds: readonly TableId[]): StoredRow[] {
    return tableIds.flatMap(
      (tableId) =>
        this.unloadedRowsByTableId.get(tableId) ??
        this.store
          .getRowIds(tableId)
          .map((rowId) => ({ tableId, rowId, data: this.store.getCell(tableId, rowId, DATA_CELL_ID) as string })),
    );
  }

  hasSaveFailed(): boolean {
    return this.store.getValue(SAVE_FAILED_VALUE_ID) === true;
  }

  /** Calls `listener` after each transaction that changes `tableId`. Returns a function that removes it. */
  addTableListener(tableId: TableId, listener: () => void): () => void {
    // Loading the table first keeps the load, which can happen during a render, from calling the listener.
    this.getCache(tableId);
    const listenerId = this.store.addTableListener(tableId, listener);
    return () => this.store.delListener(listenerId);
  }

  addSaveStatusListener(listener: () => void): () => void {
    const listenerId = this.store.addValueListener(SAVE_FAILED_VALUE_ID, listener);
    return () => this.store.delListener(listenerId);
  }

  /** Calls `listener` with the rows that each successful save wrote. Returns a function that removes it. */
  addCommitListener(listener: CommitListener): () => void {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  /**
   * Applies `changes` in one transaction and resolves after the commit. A record that fails its schema is a
   * programming error: the promise rejects and nothing changes.
   */
  async saveChanges(changes: readonly Change[]): Promise<SaveResult> {
    const rows = this.validateChanges(changes);
    const undoChanges = changes.map((change) => this.invertChange(change));
    this.store.transaction(() => rows.forEach((row) => this.applyRow(row)));
    let writtenRows: StoredRowChange[];
    try {
      writtenRows = await this.enqueueTask(() => this.persister.writeDirtyRows());
    } catch (cause) {
      this.store.setValue(SAVE_FAILED_VALUE_ID, true);
      return { status: 'failed', cause };
    }
    this.store.delValue(SAVE_FAILED_VALUE_ID);
    this.commitListeners.forEach((listener) => listener(writtenRows));
    return { status: 'saved', undoChanges };
  }

  retrySave(): Promise<SaveResult> {
    return this.saveChanges([]);
  }

  /**
   * Runs `commitRows` while no save is in progress, then replaces the store's content with the rows that it returns.
   * The store does not change when `commitRows` rejects. The tables in `preservedTableIds` keep their rows, including
   * those saved while `commitRows` runs.
   */
  reloadRows(
    commitRows: () => Promise<readonly StoredRow[]>,
    preservedTableIds: readonly TableId[] = [],
  ): Promise<void> {
    return this.enqueueTask(async () => {
      const rows = (await commitRows()).concat(this.getStoredRows(preservedTableIds));
      this.persister.discardDirtyRows(preservedTableIds);
      this.unloadedRowsByTableId.clear();
      for (const row of rows) {
        const tableRows = this.unloadedRowsByTableId.get(row.tableId) ?? [];
        tableRows.push(row);
        this.unloadedRowsByTableId.set(row.tableId, tableRows);
      }
      this.store.transaction(() => {
        this.store.delValue(SAVE_FAILED_VALUE_ID);
        [...this.cacheByTableId.keys()].forEach((tableId) => this.loadTable(tableId));
      });
    });
  }

  private getCache(tableId: TableId): TableCache {
    return this.cacheByTableId.get(tableId) ?? this.loadTable(tableId);
  }

  private loadTable(tableId: TableId): TableCache {
    const rows = this.unloadedRowsByTableId.get(tableId) ?? [];
    const cache = new TableCache(rows, isRecordTableId(tableId) ? RECORD_TABLES[tableId] : SETTINGS_SORT_FIELDS);
    this.unloadedRowsByTableId.delete(tableId);
    this.cacheByTableId.set(tableId, cache);
    // `setCell` takes about a third less time than `setTable`.
    this.store.transaction(() => {
      this.store.delTable(tableId);
      rows.forEach(({ rowId, data }) => this.store.setCell(tableId, rowId, DATA_CELL_ID, data));
    });
    return cache;
  }

  private getDefaultSettings(tableId: SettingsTableId): object {
    const settings = this.defaultSettingsByTableId.get(tableId) ?? getTableSchema(tableId).parse({});
    this.defaultSettingsByTableId.set(tableId, settings);
    return settings;
  }

  private validateChanges(changes: readonly Change[]): StoredRowChange[] {
    const patchedSettings = new Map<TableId, object>();
    return changes.map((change) => {
      const { tableId, rowId } = change;
      if (change.type === 'delete') {
        return { tableId, rowId, data: null };
      }
      if (change.type === 'patch') {
        const settings = patchedSettings.get(tableId) ?? this.getCache(tableId).getRecord(rowId);
        patchedSettings.set(tableId, { ...settings, ...change.fields });
      }
      const record = change.type === 'put' ? change.record : patchedSettings.get(tableId);
      return { tableId, rowId, data: JSON.stringify(getTableSchema(tableId).parse(record)) };
    });
  }

  private invertChange(change: Change): Change {
    const { tableId, rowId } = change;
    const record = this.getCache(tableId).getRecord(rowId);
    if (change.type === 'patch') {
      return {
        ...change,
        fields: Object.fromEntries(Object.keys(change.fields).map((name) => [name, record?.[name]])),
      };
    }
    return record ? { type: 'put', tableId, rowId, record } : { type: 'delete', tableId, rowId };
  }

  private applyRow({ tableId, rowId, data }: StoredRowChange): void {
    if (data === getRowData(this.store, tableId, rowId)) {
      return;
    }
    if (data === null) {
      this.store.delRow(tableId, rowId);
    } else {
      this.store.setCell(tableId, rowId, DATA_CELL_ID, data);
    }
    this.getCache(tableId as TableId).updateRecord(rowId, data);
    this.persister.markRowDirty(tableId, rowId);
  }
}
