import { openStore } from '@/storage/openStore';
import { RecordStore } from '@/storage/RecordStore';

export async function readRecords(services, tableId) {
  return (await readCommittedStore(services)).getRecords(tableId);
}

export async function readSettings(services, tableId) {
  return (await readCommittedStore(services)).getSettings(tableId);
}

/** A separate store of what has been committed, for assertions. */
export async function readCommittedStore(services) {
  const store = new RecordStore(services.recordRepository);
  await openStore(store, services.recordRepository);
  return store;
}
