import { existsSync, renameSync, rmSync } from 'node:fs';

import Database from 'better-sqlite3-multiple-ciphers';

import type { SqlDatabaseFile } from '@/services/SqlDatabase';
import { quoteSqlText } from '@/storage/sql/quoteSqlText';

/** A real SQLCipher 4 file. `onStatement` runs before each SQL statement, and can throw to inject a failure. */
export function createNodeSqlFile(filePath: string, onStatement?: (sql: string) => void): SqlDatabaseFile {
  const stagingPath = `${filePath}-staging`;

  async function deleteFile(): Promise<void> {
    [filePath, `${filePath}-journal`].forEach((path) => rmSync(path, { force: true }));
  }

  return {
    isPresent: () => existsSync(filePath),
    async openConnection() {
      const database = new Database(filePath);
      database.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");

      async function executeScript(sql: string): Promise<void> {
        onStatement?.(sql);
        database.exec(sql);
        // expo-sqlite's page cache is 2 MB and this library's is 16 MB. The size can be set only after the key.
        if (sql.includes('PRAGMA key')) {
          database.exec('PRAGMA cache_size = -2000');
        }
      }

      return {
        // Unlike SQLCipher, this library reads kdf_iter only when it precedes the key.
        applyPassphrase: (passphrase, iterationCount) =>
          executeScript(`PRAGMA kdf_iter = ${iterationCount}; PRAGMA key = ${quoteSqlText(passphrase)}`),
        executeScript,
        async runStatement(sql, parameters) {
          onStatement?.(sql);
          database.prepare(sql).run(parameters);
        },
        async getRows<Row>(sql: string, parameters: unknown[] = []) {
          onStatement?.(sql);
          return database.prepare(sql).all(parameters) as Row[];
        },
        async runTransaction(task) {
          await executeScript('BEGIN');
          try {
            await task();
            await executeScript('COMMIT');
          } finally {
            if (database.inTransaction) {
              database.exec('ROLLBACK');
            }
          }
        },
        closeConnection: async () => void database.close(),
      };
    },
    deleteFile,
    getStagingFile: () => createNodeSqlFile(stagingPath, onStatement),
    async replaceWithStagingFile() {
      await deleteFile();
      renameSync(stagingPath, filePath);
    },
  };
}
