import type { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabaseFile } from '@/services/SqlDatabase';

export function createExpoSqlFile(file: File): SqlDatabaseFile {
  const directoryUri = file.parentDirectory.uri;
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
        executeScript: (sql) => database.execAsync(sql),
        runStatement: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
        getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        // withExclusiveTransactionAsync would open a second connection, which has no key.
        runTransaction: (task) => database.withTransactionAsync(task),
        closeConnection: () => database.closeAsync(),
      };
    },
    async deleteFile() {
      if (file.exists) {
        await deleteDatabaseAsync(file.name, directoryUri);
      }
    },
  };
}
