import type { Instant } from '@/domain/dates/instant';
import type { BackupFile } from '@/services/BackupArchive';
import type { Services } from '@/services/Services';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import type { RecordStore } from '@/storage/RecordStore';

import { BACKUP_TABLE_IDS } from './backupTables';
import { createPhotoLoaders, type ProgressListener } from './createPhotoLoaders';

type BackupDependencies = Pick<Services, 'backupArchive' | 'photoRepository'> & { store: RecordStore };

/** Takes the rows from `store`, so the backup includes changes whose save has failed. */
export async function writeBackup(
  { backupArchive, photoRepository, store }: BackupDependencies,
  file: BackupFile,
  createdAt: Instant,
  onProgress?: ProgressListener,
): Promise<void> {
  const storedPhotoIds = await photoRepository.listPhotoIds();
  // The bytes of a deleted photo can remain in the repository while Undo is possible.
  const photoIds = storedPhotoIds.filter((id) => store.getRecord('bumpPhotos', id) !== undefined);
  await backupArchive.writeArchive(file, {
    schemaVersion: CURRENT_SCHEMA_VERSION,
    createdAt,
    rows: store.getStoredRows(BACKUP_TABLE_IDS),
    photoLoaders: createPhotoLoaders(photoRepository, photoIds, onProgress),
  });
}
