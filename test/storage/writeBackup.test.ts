import { readFileSync } from 'node:fs';

import { createBackup, createDevice, EXPECTED_DEVICE_TABLE_IDS, OTHER_DATA, verifyFile } from './backupFixtures';
import { TABLE_IDS } from './deviceContent';

describe('backup file', () => {
  test('it holds no plaintext', async () => {
    const { uri } = await createBackup();

    expect(readFileSync(uri, 'latin1')).not.toMatch(/SQLite format|Ibuprofen|dayLogs|JFIF/);
  });

  test('it holds no device table', async () => {
    const { backupArchive } = await createDevice({});
    const reader = await backupArchive.openArchive(await createBackup());

    const tableIds = (await reader.readRows()).map((row) => row.tableId);

    expect(TABLE_IDS.filter((tableId) => !tableIds.includes(tableId))).toEqual(EXPECTED_DEVICE_TABLE_IDS);
  });

  test('it omits the bytes of a photo whose record is deleted', async () => {
    const { backup } = await verifyFile(await createBackup({ ...OTHER_DATA, bumpPhotos: [] }));

    expect(backup.photoIds).toEqual([]);
  });

  test('an empty passphrase is refused', async () => {
    await expect(createBackup({}, '')).rejects.toThrow('passphrase must have at least 8 characters');
  });

  test.each([
    ['quotes and SQL', `it's "mine"'; DROP TABLE records; --`, `it's "mine"'; DROP TABLE records; --`],
    ['another Unicode composition', 'caf\u00E9 au lait', 'cafe\u0301 au lait'],
    ['a trailing space', 'otter lamp ', 'otter lamp'],
  ])('a passphrase with %s opens it', async (_description, writtenPassphrase, passphrase) => {
    const file = await createBackup({}, writtenPassphrase);

    expect((await verifyFile({ ...file, passphrase })).status).toBe('verified');
  });
});
