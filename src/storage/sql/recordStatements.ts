import type { PhotoVariant, StoredPhoto } from '@/services/PhotoRepository';
import type { ContentWithPhotos, StoredRow, StoredRowChange } from '@/services/RecordRepository';
import type { SqlDatabase, SqlValue } from '@/services/SqlDatabase';

// Three parameters per row stay below SQLite's lowest default limit of 999.
const ROWS_PER_INSERT = 300;

export async function createTables(database: SqlDatabase): Promise<void> {
  await database.executeScript(`
    CREATE TABLE records (
      table_id TEXT NOT NULL,
      row_id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (table_id, row_id)
    ) WITHOUT ROWID;
    CREATE TABLE photos (id TEXT PRIMARY KEY NOT NULL, thumbnail BLOB NOT NULL, image BLOB NOT NULL);
  `);
}

/** 0 for a file that has no content. Rejects when the key is wrong. */
export async function readSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function writeSchemaVersion(database: SqlDatabase, schemaVersion: number): Promise<void> {
  await database.executeScript(`PRAGMA user_version = ${schemaVersion}`);
}

/**
 * When the last page that a query reads fails authentication, SQLCipher returns zeros for it and rejects only the next
 * statement. The second read makes this call reject instead.
 */
async function getAuthenticatedRows<Row>(database: SqlDatabase, sql: string, parameters?: SqlValue[]): Promise<Row[]> {
  const rows = await database.getRows<Row>(sql, parameters);
  await readSchemaVersion(database);
  return rows;
}

export function readRows(database: SqlDatabase): Promise<StoredRow[]> {
  return getAuthenticatedRows(
    database,
    'SELECT table_id AS tableId, row_id AS rowId, data FROM records ORDER BY table_id, row_id',
  );
}

/** `changes` must hold at most one change per row. */
export async function writeRows(database: SqlDatabase, changes: readonly StoredRowChange[]): Promise<void> {
  for (const { tableId, rowId } of changes.filter((change) => change.data === null)) {
    await database.runStatement('DELETE FROM records WHERE table_id = ? AND row_id = ?', [tableId, rowId]);
  }
  const upserts = changes.filter((change) => change.data !== null);
  for (let index = 0; index < upserts.length; index += ROWS_PER_INSERT) {
    const batch = upserts.slice(index, index + ROWS_PER_INSERT);
    await database.runStatement(
      `INSERT OR REPLACE INTO records (table_id, row_id, data) VALUES ${batch.map(() => '(?, ?, ?)').join(', ')}`,
      batch.flatMap(({ tableId, rowId, data }) => [tableId, rowId, data]),
    );
  }
}

export async function writePhoto(database: SqlDatabase, { id, thumbnail, image }: StoredPhoto): Promise<void> {
  await database.runStatement('INSERT OR REPLACE INTO photos (id, thumbnail, image) VALUES (?, ?, ?)', [
    id,
    thumbnail,
    image,
  ]);
}

/** Fills empty tables. The caller provides the transaction. */
export async function writeContent(database: SqlDatabase, content: ContentWithPhotos): Promise<void> {
  await writeRows(database, content.rows);
  for (const loadPhoto of content.photoLoaders) {
    await writePhoto(database, await loadPhoto());
  }
  await writeSchemaVersion(database, content.schemaVersion);
}

export async function readPhoto(database: SqlDatabase, id: string, variant: PhotoVariant): Promise<Uint8Array | null> {
  const sql = `SELECT ${variant} AS bytes FROM photos WHERE id = ?`;
  const [row] = await getAuthenticatedRows<{ bytes: Uint8Array }>(database, sql, [id]);
  return row?.bytes ?? null;
}

/** `substr` makes SQLite read and authenticate every page of both variants, without copying them to JavaScript. */
export async function verifyPhoto(database: SqlDatabase, id: string): Promise<void> {
  const sql = 'SELECT substr(thumbnail, -1) AS thumbnail, substr(image, -1) AS image FROM photos WHERE id = ?';
  const [row] = await getAuthenticatedRows<Record<PhotoVariant, unknown>>(database, sql, [id]);
  if (!ArrayBuffer.isView(row?.thumbnail) || !ArrayBuffer.isView(row.image)) {
    throw new TypeError(`thumbnail and image must be non-empty BLOBs; id is ${id}`);
  }
}

export async function readPhotoIds(database: SqlDatabase): Promise<string[]> {
  const rows = await database.getRows<{ id: string }>('SELECT id FROM photos ORDER BY id');
  return rows.map((row) => row.id);
}
