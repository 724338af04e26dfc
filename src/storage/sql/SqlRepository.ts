import type { PhotoRepository, PhotoVariant, StoredPhoto } from '@/services/PhotoRepository';
import type { RandomSource } from '@/services/RandomSource';
import type {
  ContentWithPhotos,
  RecordRepository,
  RepositoryOpenResult,
  StoredContent,
  StoredRowChange,
} from '@/services/RecordRepository';
import type { SecureStorage } from '@/services/SecureStorage';
import type { SqlDatabase, SqlDatabaseFile } from '@/services/SqlDatabase';
import { createTaskQueue } from '@/storage/createTaskQueue';

import {
  createTables,
  readPhoto,
  readPhotoIds,
  readRows,
  readSchemaVersion,
  writeContent,
  writePhoto,
  writeRows,
  writeSchemaVersion,
} from './recordStatements';

export const DATABASE_KEY_NAME = 'databaseKey';
const STAGING_KEY_NAME = 'stagingDatabaseKey';
const KEY_BYTE_COUNT = 32;

type SqlRepositoryDependencies = { file: SqlDatabaseFile; secureStorage: SecureStorage; randomSource: RandomSource };

/** Records and photos in one SQLCipher file. One queue serializes every use of the one keyed connection. */
export class SqlRepository implements RecordRepository, PhotoRepository {
  private readonly enqueueTask = createTaskQueue();
  private database: SqlDatabase | null = null;

  constructor(private readonly dependencies: SqlRepositoryDependencies) {}

  openDatabase(maximumSchemaVersion: number): Promise<RepositoryOpenResult> {
    return this.enqueueTask(async () => {
      const { file, secureStorage } = this.dependencies;
      await this.closeDatabase();
      await this.resolveStagingFile();
      if (!file.isPresent()) {
        return { status: 'notFound' };
      }
      const key = await secureStorage.getItem(DATABASE_KEY_NAME);
      if (key === null) {
        return { status: 'unreadable', reason: 'keyMissing' };
      }
      const database = await file.openConnection();
      const result = await readContent(database, key, maximumSchemaVersion);
      if (result.status === 'loaded') {
        this.database = database;
      } else {
        await database.closeConnection();
      }
      return result;
    });
  }

  createDatabase(schemaVersion: number): Promise<void> {
    return this.enqueueTask(async () => {
      const { file, secureStorage, randomSource } = this.dependencies;
      // The key is stored first, so that an interrupted first launch never leaves a file without its key.
      const key = (await secureStorage.getItem(DATABASE_KEY_NAME)) ?? encodeHex(randomSource.getBytes(KEY_BYTE_COUNT));
      await secureStorage.setItem(DATABASE_KEY_NAME, key);
      this.database = await createDatabaseFile(file, key, { schemaVersion, rows: [], photoLoaders: [] });
    });
  }

  writeChanges(changes: readonly StoredRowChange[]): Promise<void> {
    return this.runWithDatabase((database) => database.runTransaction(() => writeRows(database, changes)));
  }

  replaceContent({ schemaVersion, rows }: StoredContent): Promise<void> {
    return this.runWithDatabase((database) =>
      database.runTransaction(async () => {
        await database.executeScript('DELETE FROM records');
        await writeRows(database, rows);
        await writeSchemaVersion(database, schemaVersion);
      }),
    );
  }

  restoreContent(content: ContentWithPhotos): Promise<void> {
    return this.enqueueTask(() => {
      const { database } = this;
      if (database === null) {
        return this.replaceUnreadableFile(content);
      }
      return database.runTransaction(async () => {
        await database.executeScript('DELETE FROM records; DELETE FROM photos');
        await writeContent(database, content);
      });
    });
  }

  eraseDatabase(): Promise<void> {
    return this.enqueueTask(async () => {
      const { file, secureStorage } = this.dependencies;
      try {
        await this.closeDatabase();
        await file.deleteFile();
        await file.getStagingFile().deleteFile();
      } finally {
        // Without its key, a file that could not be deleted is unreadable.
        await secureStorage.deleteItem(DATABASE_KEY_NAME);
        await secureStorage.deleteItem(STAGING_KEY_NAME);
      }
    });
  }

  savePhoto(photo: StoredPhoto): Promise<void> {
    return this.runWithDatabase((database) => writePhoto(database, photo));
  }

  readPhoto(id: string, variant: PhotoVariant): Promise<Uint8Array | null> {
    return this.runWithDatabase((database) => readPhoto(database, id, variant));
  }

  listPhotoIds(): Promise<string[]> {
    return this.runWithDatabase(readPhotoIds);
  }

  deletePhoto(id: string): Promise<void> {
    return this.runWithDatabase((database) => database.runStatement('DELETE FROM photos WHERE id = ?', [id]));
  }

  /** The unreadable file and its key stay unchanged until the staging file is complete. */
  private async replaceUnreadableFile(content: ContentWithPhotos): Promise<void> {
    const { file, secureStorage, randomSource } = this.dependencies;
    const key = encodeHex(randomSource.getBytes(KEY_BYTE_COUNT));
    await this.resolveStagingFile();
    // A key left by an earlier restore would mark the new staging file as complete.
    await secureStorage.deleteItem(STAGING_KEY_NAME);
    try {
      const stagingDatabase = await createDatabaseFile(file.getStagingFile(), key, content);
      await stagingDatabase.closeConnection();
      // This is the commit point of the restore.
      await secureStorage.setItem(STAGING_KEY_NAME, key);
    } finally {
      await this.resolveStagingFile();
    }
    this.database = await file.openConnection();
    await applyKey(this.database, key);
  }

  /** Promotes a committed staging file and deletes an uncommitted one. It can be repeated after an interruption. */
  private async resolveStagingFile(): Promise<void> {
    const { file, secureStorage } = this.dependencies;
    const stagingFile = file.getStagingFile();
    if (!stagingFile.isPresent()) {
      return;
    }
    const key = await secureStorage.getItem(STAGING_KEY_NAME);
    if (key === null) {
      await stagingFile.deleteFile();
      return;
    }
    await secureStorage.setItem(DATABASE_KEY_NAME, key);
    await file.replaceWithStagingFile();
    await secureStorage.deleteItem(STAGING_KEY_NAME);
  }

  private runWithDatabase<Result>(task: (database: SqlDatabase) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => {
      if (this.database === null) {
        throw new Error('database is null; openDatabase or createDatabase must succeed first');
      }
      return task(this.database);
    });
  }

  private async closeDatabase(): Promise<void> {
    const { database } = this;
    this.database = null;
    await database?.closeConnection();
  }
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The `x'…'` form passes a raw key, which skips key derivation at launch. */
async function applyKey(database: SqlDatabase, hexKey: string): Promise<void> {
  await database.executeScript(`PRAGMA key = "x'${hexKey}'"; PRAGMA secure_delete = ON;`);
}

/** Resolves to the open connection. */
async function createDatabaseFile(
  file: SqlDatabaseFile,
  hexKey: string,
  content: ContentWithPhotos,
): Promise<SqlDatabase> {
  const database = await file.openConnection();
  try {
    await applyKey(database, hexKey);
    await database.runTransaction(async () => {
      await createTables(database);
      await writeContent(database, content);
    });
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

async function readContent(
  database: SqlDatabase,
  hexKey: string,
  maximumSchemaVersion: number,
): Promise<RepositoryOpenResult> {
  try {
    await applyKey(database, hexKey);
    const schemaVersion = await readSchemaVersion(database);
    // Version 0 is the empty file of an interrupted first launch.
    if (schemaVersion === 0) {
      return { status: 'notFound' };
    }
    if (schemaVersion > maximumSchemaVersion) {
      return { status: 'unreadable', reason: 'newerVersion' };
    }
    return { status: 'loaded', schemaVersion, rows: await readRows(database) };
  } catch (cause) {
    return { status: 'unreadable', reason: 'corrupt', cause };
  }
}
