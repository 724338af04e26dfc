import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEVICE_TABLE_IDS } from '@/storage/backup/backupTables';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { verifyBackup } from '@/storage/backup/verifyBackup';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { getTableSchema } from '@/storage/tables';
import { validateRows } from '@/storage/validateRows';

import { createTestDirectory } from './createTestDirectory';
import { readDeviceContent, TABLE_IDS } from './deviceContent';
import { openNodeDevice } from './openNodeDevice';

const SCHEMA_VERSIONS = Array.from({ length: CURRENT_SCHEMA_VERSION }, (_, index) => index + 1);

/** Opening a database migrates it, so each test works on a copy. */
function copyFixture(schemaVersion) {
  const directory = createTestDirectory();
  cpSync(path.join(__dirname, `../fixtures/formats/version-${schemaVersion}`), directory, { recursive: true });
  return { directory, expectedContent: JSON.parse(readFileSync(path.join(directory, 'content.json'), 'utf8')) };
}

describe.each(SCHEMA_VERSIONS)('schema version %i', (schemaVersion) => {
  test('the database opens with every row and photo', async () => {
    const { directory, expectedContent } = copyFixture(schemaVersion);

    expect(await readDeviceContent(await openNodeDevice(directory))).toEqual(expectedContent);
  });

  test('the opened rows satisfy the current schemas without added defaults', async () => {
    const { store } = await openNodeDevice(copyFixture(schemaVersion).directory);
    const rows = store.getStoredRows(TABLE_IDS);

    expect(validateRows(rows).map((row) => JSON.parse(row.data))).toEqual(rows.map((row) => JSON.parse(row.data)));
  });

  test('the backup restores every row and photo outside the device tables', async () => {
    const { directory, expectedContent } = copyFixture(schemaVersion);
    DEVICE_TABLE_IDS.forEach((tableId) => delete expectedContent.tables[tableId]);
    const device = await openNodeDevice(createTestDirectory());
    const file = { uri: path.join(directory, 'sample.backup'), passphrase: 'fixture passphrase' };

    await restoreBackup(device, (await verifyBackup(device.backupArchive, file)).backup);

    expect(await readDeviceContent(device)).toEqual(expectedContent);
  });
});

test.each(TABLE_IDS)('the newest fixture uses every field of %s', (tableId) => {
  const records = Object.values(copyFixture(CURRENT_SCHEMA_VERSION).expectedContent.tables[tableId] ?? {});

  expect(new Set(records.flatMap(Object.keys))).toEqual(new Set(Object.keys(getTableSchema(tableId).shape)));
});
