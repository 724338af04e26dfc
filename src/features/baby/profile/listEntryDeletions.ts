import type { EntryTableId } from '@/features/baby/babyHooks';
import { type Change, deleteRecord } from '@/storage/changes';
import type { RecordStore } from '@/storage/RecordStore';

const ENTRY_TABLE_IDS: EntryTableId[] = ['feeds', 'diapers', 'sleeps', 'growthMeasurements'];

/** The changes that delete every entry of the baby with `babyId`. */
export function listEntryDeletions(store: RecordStore, babyId: string): Change[] {
  return ENTRY_TABLE_IDS.flatMap((tableId) =>
    store
      .getRecords(tableId)
      .filter((entry) => entry.babyId === babyId)
      .map((entry) => deleteRecord(tableId, entry.id)),
  );
}
