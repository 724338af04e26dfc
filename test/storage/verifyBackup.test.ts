import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { verifyBackup } from '@/storage/backup/verifyBackup';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { COMPLETE_SAMPLE_DATA } from '@test/completeSampleData';

import { createBackup, createBackupFile, createRawBackup, launchDevice, verifyFile } from './backupFixtures';
import { createTestDirectory } from './createTestDirectory';

const PAGE_SIZE_BYTES = 4096;

describe('verification', () => {
  test.each(['another passphrase', 'Otter lamp violet', ''])(
    'the passphrase "%s" fails to decrypt',
    async (passphrase) => {
      expect(await verifyFile({ ...(await createBackup()), passphrase })).toEqual({ status: 'decryptionFailed' });
    },
  );

  test('random bytes fail to decrypt', async () => {
    const file = createBackupFile();
    writeFileSync(file.uri, randomBytes(5 * PAGE_SIZE_BYTES));

    expect(await verifyFile(file)).toEqual({ status: 'decryptionFailed' });
  });

  test('a file without its last page is corrupt', async () => {
    const file = await createBackup();
    writeFileSync(file.uri, readFileSync(file.uri).subarray(0, -PAGE_SIZE_BYTES));

    expect((await verifyFile(file)).status).toBe('corrupt');
  });

  test('one flipped bit is detected in every page', async () => {
    const photos = [{ id: 'photo-1', thumbnail: randomBytes(6000), image: randomBytes(20_000) }];
    const file = await createBackup({ ...COMPLETE_SAMPLE_DATA, photos });
    const bytes = readFileSync(file.uri);
    const statuses = [];

    for (let offset = 2000; offset < bytes.length; offset += PAGE_SIZE_BYTES) {
      writeFileSync(file.uri, bytes.with(offset, bytes[offset] ^ 1));
      statuses.push((await verifyFile(file)).status);
    }

    expect(statuses).toEqual(['decryptionFailed', ...Array(bytes.length / PAGE_SIZE_BYTES - 1).fill('corrupt')]);
  });

  test('an altered last page is detected when only the next statement fails, as in SQLCipher', async () => {
    const file = await createBackup();
    let previousStatement = '';
    const { backupArchive } = await launchDevice(createTestDirectory(), (statement) => {
      if (previousStatement.endsWith('FROM photos WHERE id = ?')) {
        throw new Error('file is not a database');
      }
      previousStatement = statement;
    });

    expect((await verifyBackup(backupArchive, file)).status).toBe('corrupt');
  });

  test('a newer schema version is refused', async () => {
    const file = await createRawBackup({ schemaVersion: CURRENT_SCHEMA_VERSION + 1 });

    expect(await verifyFile(file)).toEqual({ status: 'newerVersion' });
  });

  test.each([
    ['a value outside its range', { tableId: 'dayLogs', rowId: '2027-01-01', data: '{"date":"2027-01-01","pain":11}' }],
    [
      'a row id that differs from its record',
      { tableId: 'dayLogs', rowId: '2027-01-02', data: '{"date":"2027-01-01"}' },
    ],
    ['invalid JSON', { tableId: 'dayLogs', rowId: '2027-01-01', data: '{' }],
    ['an unknown table', { tableId: 'unknown', rowId: '1', data: '{}' }],
  ])('%s makes the backup corrupt', async (_description, row) => {
    expect((await verifyFile(await createRawBackup({ rows: [row] }))).status).toBe('corrupt');
  });
});
