import type { StoredContent, StoredRow } from '@/services/RecordRepository';

type Migration = (rows: readonly StoredRow[]) => readonly StoredRow[];

/** Append-only. The migration at index `i` converts rows of schema version `i + 1` to version `i + 2`. */
const MIGRATIONS: readonly Migration[] = [];

export const CURRENT_SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Converts stored rows to the newest schema version. Launch and restore both use it. */
export function migrateRows({ schemaVersion, rows }: StoredContent, migrations = MIGRATIONS): readonly StoredRow[] {
  const newestVersion = migrations.length + 1;
  if (schemaVersion < 1 || schemaVersion > newestVersion) {
    throw new RangeError(`schemaVersion must be from 1 to ${newestVersion}; received ${schemaVersion}`);
  }
  return migrations
    .slice(schemaVersion - 1)
    .reduce((migratedRows, applyMigration) => applyMigration(migratedRows), rows);
}
