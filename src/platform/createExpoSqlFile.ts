import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabaseFile } from '@/services/SqlDatabase';
import { quoteSqlText } from '@/storage/sql/quoteSqlText';

import { deleteFileIfPresent } from './deleteFileIfPresent';

export function createExpoSqlFile(file: File): SqlDatabaseFile {
  const directoryUri = file.parentDirectory.uri;
  const stagingUri = `${file.uri}-staging`;

  // deleteDatabaseAsync leaves the journal of an absent file, and SQLite would apply it to the next file of that name.
  async function deleteFile(): Promise<void> {
    deleteFileIfPresent(file.uri);
    deleteFileIfPresent(`${file.uri}-journal`);
  }

  return {
    isPresent: () => file.exists,
    async openConnection() {
      // A cached connection could already carry another key.
      const database = await openDatabaseAsync(file.name, { useNewConnection: true }, directoryUri);
      if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
        await database.closeAsync();
        throw new Error(
          'PRAGMA cipher_version returned no row; the expo-sqlite plugin option useSQLCipher must be true',
        );
      }
      return {
        applyPassphrase: (passphrase, iterationCount) =>
          database.execAsync(`PRAGMA key = ${quoteSqlText(passphrase)}; PRAGMA kdf_iter = ${iterationCount}`),
        executeScript: (sql) => database.execAsync(sql),
        runStatement: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
        getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        // withExclusiveTransactionAsync would open a second connection, which has no key.
        runTransaction: (task) => database.withTransactionAsync(task),
        closeConnection: () => database.closeAsync(),
      };
    },
    deleteFile,
    getStagingFile: () => createExpoSqlFile(new File(stagingUri)),
    async replaceWithStagingFile() {
      await deleteFile();
      new File(stagingUri).rename(file.name);
    },
  };
}
