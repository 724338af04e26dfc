import type { PhotoRepository, PhotoVariant, StoredPhoto } from '@/services/PhotoRepository';
import type {
  ContentWithPhotos,
  RecordRepository,
  RepositoryOpenResult,
  StoredContent,
  StoredRow,
  StoredRowChange,
} from '@/services/RecordRepository';

import type { FakeDisk } from './FakeDisk';

const DISK_KEY = 'database';

type Database = { schemaVersion: number; rows: Map<string, StoredRow>; photos: Map<string, StoredPhoto> };

function applyChanges(rows: Map<string, StoredRow>, changes: readonly StoredRowChange[]): Map<string, StoredRow> {
  for (const { tableId, rowId, data } of changes) {
    if (data === null) {
      rows.delete(`${tableId}/${rowId}`);
    } else {
      rows.set(`${tableId}/${rowId}`, { tableId, rowId, data });
    }
  }
  return rows;
}

/** Unencrypted records and photos on a `FakeDisk`. */
export class FakeRepository implements RecordRepository, PhotoRepository {
  /** While set, the database cannot be opened or written. */
  unreadableReason: 'keyMissing' | 'corrupt' | 'newerVersion' | undefined;

  constructor(private readonly disk: FakeDisk) {}

  async openDatabase(): Promise<RepositoryOpenResult> {
    if (this.unreadableReason) {
      return { status: 'unreadable', reason: this.unreadableReason };
    }
    const database = this.disk.readValue<Database>(DISK_KEY);
    return database
      ? { status: 'loaded', schemaVersion: database.schemaVersion, rows: [...database.rows.values()] }
      : { status: 'notFound' };
  }

  createDatabase(schemaVersion: number): Promise<void> {
    return this.disk.writeValue(DISK_KEY, { schemaVersion, rows: new Map(), photos: new Map() });
  }

  async writeChanges(changes: readonly StoredRowChange[]): Promise<void> {
    await this.updateDatabase({ rows: applyChanges(new Map(this.getDatabase().rows), changes) });
  }

  async replaceContent({ schemaVersion, rows }: StoredContent): Promise<void> {
    await this.updateDatabase({ schemaVersion, rows: applyChanges(new Map(), rows) });
  }

  async restoreContent({ schemaVersion, rows, photoLoaders }: ContentWithPhotos): Promise<void> {
    const photos = new Map<string, StoredPhoto>();
    for (const loadPhoto of photoLoaders) {
      const photo = await loadPhoto();
      photos.set(photo.id, photo);
    }
    await this.disk.writeValue(DISK_KEY, { schemaVersion, rows: applyChanges(new Map(), rows), photos });
    this.unreadableReason = undefined;
  }

  eraseDatabase(): Promise<void> {
    this.unreadableReason = undefined;
    return this.disk.deleteValue(DISK_KEY);
  }

  async savePhoto(photo: StoredPhoto): Promise<void> {
    await this.updateDatabase({ photos: new Map(this.getDatabase().photos).set(photo.id, photo) });
  }

  async readPhoto(id: string, variant: PhotoVariant): Promise<Uint8Array | null> {
    return this.getDatabase().photos.get(id)?.[variant] ?? null;
  }

  async listPhotoIds(): Promise<string[]> {
    return [...this.getDatabase().photos.keys()];
  }

  async deletePhoto(id: string): Promise<void> {
    await this.updateDatabase({
      photos: new Map([...this.getDatabase().photos].filter(([photoId]) => photoId !== id)),
    });
  }

  private getDatabase(): Database {
    const database = this.disk.readValue<Database>(DISK_KEY);
    if (!database || this.unreadableReason) {
      throw new Error(`database is not open; unreadableReason is ${this.unreadableReason}`);
    }
    return database;
  }

  private updateDatabase(fields: Partial<Database>): Promise<void> {
    return this.disk.writeValue(DISK_KEY, { ...this.getDatabase(), ...fields });
  }
}
