import { awaitDeviceCall } from '@/services/DeviceError';
import type { RecordRepository } from '@/services/RecordRepository';

import { CURRENT_SCHEMA_VERSION } from './migrations';
import type { RecordStore } from './RecordStore';

/** Deletes the database and its key, then starts an empty database under a new key. Empties `store` even on failure. */
export async function eraseStore(store: RecordStore, repository: RecordRepository): Promise<void> {
  try {
    await store.reloadRows(async () => {
      await awaitDeviceCall(repository.eraseDatabase());
      await awaitDeviceCall(repository.createDatabase(CURRENT_SCHEMA_VERSION));
      return [];
    });
  } catch (error) {
    await store.reloadRows(async () => []);
    throw error;
  }
}
