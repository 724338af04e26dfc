import type { RecordRepository, StoredContent, StoredRow } from '@/services/RecordRepository';

import { CURRENT_SCHEMA_VERSION, migrateRows } from './migrations';
import type { RecordStore } from './RecordStore';
import { validateRows } from './validateRows';

/** `unavailable` is a keystore or file system error that a retry may resolve. */
export type UnreadableReason = 'keyMissing' | 'corrupt' | 'newerVersion' | 'unavailable';

export type OpenStoreResult =
  { status: 'loaded' | 'notFound' } | { status: 'unreadable'; reason: UnreadableReason; cause?: unknown };

/** Rows of the current version are not validated again: each was validated on save, and SQLCipher authenticates them. */
async function upgradeContent(repository: RecordRepository, content: StoredContent): Promise<readonly StoredRow[]> {
  if (content.schemaVersion === CURRENT_SCHEMA_VERSION) {
    return content.rows;
  }
  const rows = validateRows(migrateRows(content));
  await repository.replaceContent({ schemaVersion: CURRENT_SCHEMA_VERSION, rows });
  return rows;
}

/** Loads the database into `store`, or creates it on first launch. An unreadable database is not modified. */
export async function openStore(store: RecordStore, repository: RecordRepository): Promise<OpenStoreResult> {
  try {
    const result = await repository.openDatabase(CURRENT_SCHEMA_VERSION);
    if (result.status === 'unreadable') {
      return result;
    }
    if (result.status === 'notFound') {
      await repository.createDatabase(CURRENT_SCHEMA_VERSION);
    } else {
      await store.reloadRows(() => upgradeContent(repository, result));
    }
    return { status: result.status };
  } catch (cause) {
    return { status: 'unreadable', reason: 'unavailable', cause };
  }
}
