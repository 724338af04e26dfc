import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BackupArchive } from '@/services/BackupArchive';
import type { SecureStorage } from '@/services/SecureStorage';
import type { SqlDatabaseFile } from '@/services/SqlDatabase';
import { openStore, type OpenStoreResult } from '@/storage/openStore';
import { RecordStore } from '@/storage/RecordStore';
import { createSqlBackupArchive } from '@/storage/sql/createSqlBackupArchive';
import { SqlRepository } from '@/storage/sql/SqlRepository';
import { fakeRandomSource } from '@dev/fakes/fakeRandomSource';

import { createNodeSqlFile } from './createNodeSqlFile';

export const DATABASE_FILE_NAME = 'records.db';

type NodeDeviceOptions = {
  /** Runs before each SQL statement and keystore write, and can throw to inject a failure. */
  onOperation?: (description: string) => void;
  /** Derives backup keys with one iteration, for tests that open many backups. */
  hasFastKeyDerivation?: boolean;
};

export type NodeDevice = {
  store: RecordStore;
  recordRepository: SqlRepository;
  photoRepository: SqlRepository;
  backupArchive: BackupArchive;
  openResult: OpenStoreResult;
};

/** Each item is a file named `<key>.txt`. */
function createDirectoryKeystore(directory: string, { onOperation }: NodeDeviceOptions): SecureStorage {
  function getItemPath(key: string): string {
    return path.join(directory, `${key}.txt`);
  }
  return {
    getItem: async (key) => (existsSync(getItemPath(key)) ? readFileSync(getItemPath(key), 'utf8') : null),
    async setItem(key, value) {
      onOperation?.(`setItem ${key}`);
      writeFileSync(getItemPath(key), value);
    },
    async deleteItem(key) {
      onOperation?.(`deleteItem ${key}`);
      rmSync(getItemPath(key), { force: true });
    },
  };
}

function createBackupFile(filePath: string, { onOperation, hasFastKeyDerivation }: NodeDeviceOptions): SqlDatabaseFile {
  const file = createNodeSqlFile(filePath, onOperation);
  return {
    ...file,
    async openConnection() {
      const database = await file.openConnection();
      return hasFastKeyDerivation
        ? { ...database, applyPassphrase: (passphrase) => database.applyPassphrase(passphrase, 1) }
        : database;
    },
  };
}

/** Launches the app's storage on real encrypted files in `directory`. A backup's `uri` is a file path. */
export async function openNodeDevice(directory: string, options: NodeDeviceOptions = {}): Promise<NodeDevice> {
  mkdirSync(directory, { recursive: true });
  const repository = new SqlRepository({
    file: createNodeSqlFile(path.join(directory, DATABASE_FILE_NAME), options.onOperation),
    secureStorage: createDirectoryKeystore(directory, options),
    randomSource: fakeRandomSource,
  });
  const store = new RecordStore(repository);
  return {
    store,
    recordRepository: repository,
    photoRepository: repository,
    backupArchive: createSqlBackupArchive((filePath) => createBackupFile(filePath, options)),
    openResult: await openStore(store, repository),
  };
}
