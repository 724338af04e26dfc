import { fromByteArray, toByteArray } from 'base64-js';

import { normalizePassphrase } from '@/domain/privacy/backupRules';
import type { BackupArchive, BackupContent, BackupFile, BackupReader } from '@/services/BackupArchive';
import type { PhotoVariant } from '@/services/PhotoRepository';

import { CHECKSUM_LENGTH, computeChecksum } from './computeChecksum';
import type { FakeFileSystem } from './FakeFileSystem';

const PAGE_SIZE_BYTES = 4096;
const SPACE_BYTE = 0x20;

type Payload = Omit<BackupContent, 'photoLoaders'> & { photos: Record<string, Record<PhotoVariant, string>> };

/** Keeps the file from being recognized as text, like a real backup. */
function invertBytes(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte) => byte ^ 0xff);
}

/**
 * Not encrypted, and not interchangeable with a real backup. A file holds a checksum of the passphrase, a checksum of
 * the payload and the payload as JSON, padded to whole pages.
 */
export class FakeBackupArchive implements BackupArchive {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async writeArchive({ uri, passphrase }: BackupFile, { photoLoaders, ...content }: BackupContent): Promise<void> {
    const payload: Payload = { ...content, photos: {} };
    for (const loadPhoto of photoLoaders) {
      const { id, thumbnail, image } = await loadPhoto();
      payload.photos[id] = { thumbnail: fromByteArray(thumbnail), image: fromByteArray(image) };
    }
    const json = JSON.stringify(payload);
    const bytes = new TextEncoder().encode(
      computeChecksum(normalizePassphrase(passphrase)) + computeChecksum(json) + json,
    );
    const pages = new Uint8Array(Math.ceil(bytes.length / PAGE_SIZE_BYTES) * PAGE_SIZE_BYTES).fill(SPACE_BYTE);
    pages.set(bytes);
    this.fileSystem.writeBytes(uri, invertBytes(pages));
  }

  async openArchive({ uri, passphrase }: BackupFile): Promise<BackupReader | null> {
    const text = new TextDecoder().decode(invertBytes(this.fileSystem.readBytes(uri)));
    if (!text.startsWith(computeChecksum(normalizePassphrase(passphrase)))) {
      return null;
    }
    const json = text.slice(2 * CHECKSUM_LENGTH).trimEnd();
    if (!text.startsWith(computeChecksum(json), CHECKSUM_LENGTH)) {
      throw new Error(`payload does not match its checksum; uri is ${uri}`);
    }
    const { schemaVersion, createdAt, rows, photos } = JSON.parse(json) as Payload;
    return {
      schemaVersion,
      readCreationTime: async () => createdAt,
      readRows: async () => rows,
      listPhotoIds: async () => Object.keys(photos),
      readPhoto: async (id, variant) => (photos[id] ? toByteArray(photos[id][variant]) : null),
      // The checksum of the payload has already covered every photo.
      verifyPhoto: async () => undefined,
      closeArchive: async () => undefined,
    };
  }
}
