import type { Instant } from '@/domain/dates/instant';

import type { PhotoRepository } from './PhotoRepository';
import type { ContentWithPhotos, StoredRow } from './RecordRepository';

export type BackupFile = { uri: string; passphrase: string };

export type BackupContent = ContentWithPhotos & { createdAt: Instant };

/** Each read rejects when a page that it needs is missing or altered. */
export interface BackupReader extends Pick<PhotoRepository, 'listPhotoIds' | 'readPhoto'> {
  schemaVersion: number;
  readCreationTime(): Promise<Instant>;
  readRows(): Promise<readonly StoredRow[]>;
  /** Rejects when `readPhoto` would, but allocates no photo bytes. */
  verifyPhoto(id: string): Promise<void>;
  closeArchive(): Promise<void>;
}

/** Reads and writes passphrase-encrypted files. It neither migrates nor validates their rows. */
export interface BackupArchive {
  /** No file may exist at `file.uri`. */
  writeArchive(file: BackupFile, content: BackupContent): Promise<void>;
  /** Null when the passphrase does not decrypt the file. Rejects when the file is truncated. */
  openArchive(file: BackupFile): Promise<BackupReader | null>;
}
