import { type Instant, instantSchema } from '@/domain/dates/instant';
import { isPassphraseLongEnough, MINIMUM_PASSPHRASE_LENGTH, normalizePassphrase } from '@/domain/privacy/backupRules';
import type { BackupArchive, BackupContent, BackupFile, BackupReader } from '@/services/BackupArchive';
import type { SqlDatabase, SqlDatabaseFile } from '@/services/SqlDatabase';

import {
  createTables,
  readPhoto,
  readPhotoIds,
  readRows,
  readSchemaVersion,
  verifyPhoto,
  writeContent,
} from './recordStatements';

/** Part of the file format: with another value, existing backups do not decrypt. */
const KEY_DERIVATION_ITERATION_COUNT = 1_000_000;

/** The message of SQLITE_NOTADB, which SQLCipher reports when the first page fails authentication. */
const DECRYPTION_ERROR_PATTERN = /file is not a database/;

async function readCreationTime(database: SqlDatabase): Promise<Instant> {
  const [row] = await database.getRows<{ created_at: unknown }>('SELECT created_at FROM backup_metadata');
  return instantSchema.parse(row?.created_at);
}

/** A backup is a SQLCipher file with the tables of the main database and one row of metadata. */
export function createSqlBackupArchive(createSqlFile: (uri: string) => SqlDatabaseFile): BackupArchive {
  async function writeArchive({ uri, passphrase }: BackupFile, content: BackupContent): Promise<void> {
    // SQLCipher writes plaintext when the key is empty.
    if (!isPassphraseLongEnough(passphrase)) {
      throw new RangeError(`passphrase must have at least ${MINIMUM_PASSPHRASE_LENGTH} characters`);
    }
    const database = await createSqlFile(uri).openConnection();
    try {
      await database.applyPassphrase(normalizePassphrase(passphrase), KEY_DERIVATION_ITERATION_COUNT);
      await database.runTransaction(async () => {
        await createTables(database);
        await database.executeScript('CREATE TABLE backup_metadata (created_at INTEGER NOT NULL)');
        await database.runStatement('INSERT INTO backup_metadata (created_at) VALUES (?)', [content.createdAt]);
        await writeContent(database, content);
      });
    } finally {
      await database.closeConnection();
    }
  }

  async function openArchive({ uri, passphrase }: BackupFile): Promise<BackupReader | null> {
    if (!isPassphraseLongEnough(passphrase)) {
      return null;
    }
    const database = await createSqlFile(uri).openConnection();
    try {
      await database.applyPassphrase(normalizePassphrase(passphrase), KEY_DERIVATION_ITERATION_COUNT);
      return {
        schemaVersion: await readSchemaVersion(database),
        readCreationTime: () => readCreationTime(database),
        readRows: () => readRows(database),
        listPhotoIds: () => readPhotoIds(database),
        readPhoto: (id, variant) => readPhoto(database, id, variant),
        verifyPhoto: (id) => verifyPhoto(database, id),
        closeArchive: () => database.closeConnection(),
      };
    } catch (error) {
      await database.closeConnection();
      if (DECRYPTION_ERROR_PATTERN.test(String(error))) {
        return null;
      }
      throw error;
    }
  }

  return { writeArchive, openArchive };
}
