import { profileSchema } from '@/domain/profile/profile';
import { awaitDeviceCall, DeviceError } from '@/services/DeviceError';
import type { StoredRow } from '@/services/RecordRepository';
import type { Services } from '@/services/Services';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import type { RecordStore } from '@/storage/RecordStore';
import { SETTINGS_ROW_ID } from '@/storage/tables';

import { DEVICE_TABLE_IDS } from './backupTables';
import { createPhotoLoaders, type ProgressListener } from './createPhotoLoaders';
import type { VerifiedBackup } from './verifyBackup';

type RestoreDependencies = Pick<Services, 'backupArchive' | 'recordRepository'> & { store: RecordStore };

type RestoreResult = { status: 'restored' } | { status: 'writeFailed'; cause: unknown };

/** Without `isOnboarded`, the welcome screen would hide the restored data. */
function markOnboarded(rows: readonly StoredRow[]): StoredRow[] {
  const profileRow = rows.find((row) => row.tableId === 'profile');
  const profile = { ...profileSchema.parse(JSON.parse(profileRow?.data ?? '{}')), isOnboarded: true };
  return [
    ...rows.filter((row) => row !== profileRow),
    { tableId: 'profile', rowId: SETTINGS_ROW_ID, data: JSON.stringify(profile) },
  ];
}

async function commitBackup(
  { backupArchive, recordRepository, store }: RestoreDependencies,
  backup: VerifiedBackup,
  onProgress?: ProgressListener,
): Promise<StoredRow[]> {
  const reader = await awaitDeviceCall(backupArchive.openArchive(backup.file));
  if (reader === null) {
    throw new DeviceError(new Error(`backup.file no longer decrypts; uri is ${backup.file.uri}`));
  }
  try {
    const rows = markOnboarded(backup.rows);
    await awaitDeviceCall(
      recordRepository.restoreContent({
        schemaVersion: CURRENT_SCHEMA_VERSION,
        rows: [...rows, ...store.getStoredRows(DEVICE_TABLE_IDS)],
        photoLoaders: createPhotoLoaders(reader, backup.photoIds, onProgress),
      }),
    );
    return rows;
  } finally {
    // A rejection here would report a committed restore as failed, and leave the replaced rows in `store`.
    await Promise.allSettled([reader.closeArchive()]);
  }
}

/** Replaces everything but the device tables. After `writeFailed`, the database and `store` are unchanged. */
export async function restoreBackup(
  dependencies: RestoreDependencies,
  backup: VerifiedBackup,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  try {
    await dependencies.store.reloadRows(() => commitBackup(dependencies, backup, onProgress), DEVICE_TABLE_IDS);
    return { status: 'restored' };
  } catch (error) {
    if (error instanceof DeviceError) {
      return { status: 'writeFailed', cause: error.cause };
    }
    throw error;
  }
}
