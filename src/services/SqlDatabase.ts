export type SqlValue = string | number | Uint8Array | null;

/** One connection to a SQLCipher file. */
export interface SqlDatabase {
  /** Derives the key with PBKDF2. It must precede the first read or write. */
  applyPassphrase(passphrase: string, iterationCount: number): Promise<void>;
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits when `task` resolves, and rolls back when it rejects. */
  runTransaction(task: () => Promise<void>): Promise<void>;
  closeConnection(): Promise<void>;
}

export interface SqlDatabaseFile {
  isPresent(): boolean;
  /** Creates the file when it is absent. The caller sets the key. */
  openConnection(): Promise<SqlDatabase>;
  /** Deletes the file and its journal, if present. */
  deleteFile(): Promise<void>;
  /** A second file in the same directory, in which a replacement for this file is built. */
  getStagingFile(): SqlDatabaseFile;
  /** Deletes this file, then gives its name to the staging file. Neither may be open. */
  replaceWithStagingFile(): Promise<void>;
}
