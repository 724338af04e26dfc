import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_TABLE_IDS } from '@/storage/backup/backupTables';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { verifyBackup } from '@/storage/backup/verifyBackup';
import { writeBackup } from '@/storage/backup/writeBackup';
import { patchSettings, putDayLog } from '@/storage/changes';
import { eraseStore } from '@/storage/eraseStore';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { buildPeriod } from '@test/builders';
import { COMPLETE_SAMPLE_DATA } from '@test/completeSampleData';
import { createTestDirectory } from '@test/createTestDirectory';
import { readDeviceContent, TABLE_IDS, writeDeviceContent } from '@test/deviceContent';
import { DATABASE_FILE_NAME, openNodeDevice } from '@test/openNodeDevice';

const PASSPHRASE = 'otter lamp violet';
const CREATED_AT = Date.UTC(2027, 4, 12);
const PAGE_SIZE_BYTES = 4096;
const DEVICE_TABLE_IDS = [
  'analyticsSettings',
  'backupStatus',
  'calendarLink',
  'entitlement',
  'lockSettings',
  'reminderState',
  'themeTrials',
];
const OTHER_DATA = {
  dayLogs: [{ date: '2020-01-01', note: 'Other' }],
  bumpPhotos: [{ id: 'other-photo', pregnancyId: 'other', date: '2020-01-01' }],
  photos: [{ id: 'other-photo', thumbnail: Uint8Array.of(1), image: Uint8Array.of(2, 3) }],
};

function launchDevice(directory, onOperation) {
  return openNodeDevice(directory, { hasFastKeyDerivation: true, onOperation });
}

async function createDevice(data) {
  const directory = createTestDirectory();
  const device = await launchDevice(directory);
  await writeDeviceContent(device, data);
  return { ...device, directory };
}

function createBackupFile(passphrase = PASSPHRASE) {
  return { uri: path.join(createTestDirectory(), 'notes.backup'), passphrase };
}

async function createBackup(data = COMPLETE_SAMPLE_DATA, passphrase = PASSPHRASE) {
  const file = createBackupFile(passphrase);
  await writeBackup(await createDevice(data), file, CREATED_AT);
  return file;
}

/** Bypasses validation, as a file from another app version would. */
async function createRawBackup(content) {
  const file = createBackupFile();
  const { backupArchive } = await launchDevice(createTestDirectory());
  const defaults = { schemaVersion: CURRENT_SCHEMA_VERSION, createdAt: CREATED_AT, rows: [], photoLoaders: [] };
  await backupArchive.writeArchive(file, { ...defaults, ...content });
  return file;
}

async function verifyFile(file) {
  return verifyBackup((await launchDevice(createTestDirectory())).backupArchive, file);
}

async function restoreFile(device, file) {
  return restoreBackup(device, (await verifyFile(file)).backup);
}

async function readCommittedContent(directory) {
  return readDeviceContent(await launchDevice(directory));
}

async function getRestoredSampleContent() {
  const content = await readDeviceContent(await createDevice(COMPLETE_SAMPLE_DATA));
  DEVICE_TABLE_IDS.forEach((tableId) => delete content.tables[tableId]);
  return content;
}

function readFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), 'hex')]),
  );
}

/** Restores `backup` while every operation for which `shouldFail(operationIndex)` holds throws. */
async function restoreWithFailures(directory, backup, shouldFail) {
  let operationCount = null;
  const device = await launchDevice(directory, (description) => {
    if (operationCount !== null && shouldFail(operationCount++, description)) {
      throw new Error('database or disk is full');
    }
  });
  operationCount = 0;
  const { status } = await restoreBackup(device, backup);
  return { device, status, operationCount };
}

/** Calls `runAttempt` once per operation index of a successful restore, and returns the results. */
async function mapOperations(directory, backup, runAttempt) {
  const { operationCount } = await restoreWithFailures(directory, backup, () => false);
  const results = [];
  for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
    results.push(await runAttempt(operationIndex));
  }
  expect(results.length).toBeGreaterThan(8);
  return results;
}

describe('round trip', () => {
  test('the sample has a row in every table', async () => {
    const { tables } = await readDeviceContent(await createDevice(COMPLETE_SAMPLE_DATA));

    expect(Object.keys(tables)).toEqual(TABLE_IDS);
  });

  test('a restore replaces every row and photo with those of the backup', async () => {
    const device = await createDevice(OTHER_DATA);

    await restoreFile(device, await createBackup());

    expect(await readCommittedContent(device.directory)).toEqual(await getRestoredSampleContent());
  });

  test('the store holds the restored rows without a restart', async () => {
    const device = await createDevice(OTHER_DATA);

    await restoreFile(device, await createBackup());

    expect(await readDeviceContent(device)).toEqual(await getRestoredSampleContent());
  });

  test('a backup of more rows than one validation batch restores them all', async () => {
    const device = await createDevice({});

    await restoreFile(device, await createBackup({ dayLogs: buildPeriod('2020-01-01', 601) }));

    expect(device.store.getRecords('dayLogs')).toHaveLength(601);
  });

  test('a renamed backup verifies', async () => {
    const file = await createBackup();
    const uri = path.join(createTestDirectory(), 'holiday (1).jpg');
    renameSync(file.uri, uri);

    expect(await verifyFile({ ...file, uri })).toMatchObject({ status: 'verified', backup: { createdAt: CREATED_AT } });
  });

  test('a backup without a profile restores as onboarded', async () => {
    const device = await createDevice({ profile: { isOnboarded: false } });

    await restoreFile(device, await createRawBackup({}));

    expect(device.store.getSettings('profile').isOnboarded).toBe(true);
  });

  test('a profile that was not onboarded restores as onboarded with its other fields', async () => {
    const device = await createDevice({});

    await restoreFile(device, await createBackup({ profile: { isOnboarded: false, mode: 'conceive' } }));

    expect(device.store.getSettings('profile')).toMatchObject({ isOnboarded: true, mode: 'conceive' });
  });
});

describe('backup file', () => {
  test('it holds no plaintext', async () => {
    const { uri } = await createBackup();

    expect(readFileSync(uri, 'latin1')).not.toMatch(/SQLite format|Ibuprofen|dayLogs|JFIF/);
  });

  test('it holds no device table', async () => {
    const { backupArchive } = await createDevice({});
    const reader = await backupArchive.openArchive(await createBackup());

    const tableIds = (await reader.readRows()).map((row) => row.tableId);

    expect(TABLE_IDS.filter((tableId) => !tableIds.includes(tableId))).toEqual(DEVICE_TABLE_IDS);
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

describe('device tables', () => {
  test('they survive a restore', async () => {
    const device = await createDevice(COMPLETE_SAMPLE_DATA);
    const expectedRows = device.store.getStoredRows(DEVICE_TABLE_IDS);

    await restoreFile(device, await createBackup(OTHER_DATA));

    expect((await launchDevice(device.directory)).store.getStoredRows(DEVICE_TABLE_IDS)).toEqual(expectedRows);
  });

  test('an entitlement row in a backup is ignored', async () => {
    const device = await createDevice({});
    const rows = [{ tableId: 'entitlement', rowId: 'current', data: '{"isPremium":true}' }];

    await restoreFile(device, await createRawBackup({ rows }));

    expect(device.store.getSettings('entitlement').isPremium).toBe(false);
  });

  test('a purchase that is saved during a restore is committed', async () => {
    const device = await createDevice({});
    const { backup } = await verifyFile(await createBackup());
    let pendingSave;

    await restoreBackup(device, backup, () => {
      pendingSave = device.store.saveChanges([patchSettings('entitlement', { isPremium: true })]);
    });
    await pendingSave;

    expect((await launchDevice(device.directory)).store.getSettings('entitlement').isPremium).toBe(true);
  });
});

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

test('a failure at any operation of a restore changes neither the database nor the store', async () => {
  const { backup } = await verifyFile(await createBackup());
  const { directory } = await createDevice(OTHER_DATA);
  const content = await readCommittedContent(directory);

  const outcomes = await mapOperations((await createDevice(OTHER_DATA)).directory, backup, async (failingIndex) => {
    const { device, status } = await restoreWithFailures(directory, backup, (index) => index === failingIndex);
    return [status, await readDeviceContent(device), await readCommittedContent(directory)];
  });

  expect(outcomes).toEqual(outcomes.map(() => ['writeFailed', content, content]));
});

describe('restore over an unreadable database', () => {
  async function createUnreadableDirectory() {
    const { directory } = await createDevice(OTHER_DATA);
    writeFileSync(path.join(directory, 'databaseKey.txt'), 'ab'.repeat(32));
    return directory;
  }

  test('it replaces a database whose key is wrong', async () => {
    const directory = await createUnreadableDirectory();

    await restoreFile(await launchDevice(directory), await createBackup());

    expect(await readCommittedContent(directory)).toEqual(await getRestoredSampleContent());
  });

  test('it leaves only the database and its key', async () => {
    const directory = await createUnreadableDirectory();
    rmSync(path.join(directory, 'databaseKey.txt'));

    await restoreFile(await launchDevice(directory), await createBackup());

    expect(readdirSync(directory)).toEqual(['databaseKey.txt', 'records.db']);
  });

  test('a save succeeds after it', async () => {
    const device = await launchDevice(await createUnreadableDirectory());
    await restoreFile(device, await createBackup());

    const { status } = await device.store.saveChanges([putDayLog({ date: '2027-05-12', flow: 'light' })]);

    expect(status).toBe('saved');
  });

  test.each(['INSERT OR REPLACE INTO photos', 'COMMIT', 'setItem stagingDatabaseKey'])(
    'a failure at %s leaves every file unchanged',
    async (failingOperation) => {
      const { backup } = await verifyFile(await createBackup());
      const directory = await createUnreadableDirectory();
      const expectedFiles = readFiles(directory);

      const { status } = await restoreWithFailures(directory, backup, (_index, description) =>
        description.startsWith(failingOperation),
      );

      expect(status).toBe('writeFailed');
      expect(readFiles(directory)).toEqual(expectedFiles);
    },
  );

  test('after an interruption at any operation, the next launch finds the old files or the whole backup', async () => {
    const { backup } = await verifyFile(await createBackup());
    const restoredContent = await getRestoredSampleContent();

    const statuses = await mapOperations(await createUnreadableDirectory(), backup, async (firstFailingIndex) => {
      const directory = await createUnreadableDirectory();
      const oldFiles = readFiles(directory);
      await restoreWithFailures(directory, backup, (index) => index >= firstFailingIndex);
      const device = await launchDevice(directory);
      const isRestored = device.openResult.status === 'loaded';
      expect(isRestored ? await readDeviceContent(device) : readFiles(directory)).toEqual(
        isRestored ? restoredContent : oldFiles,
      );
      return device.openResult.status;
    });

    expect([...new Set(statuses)]).toEqual(['unreadable', 'loaded']);
  });

  test('the next launch completes a restore that stopped between deleting and renaming', async () => {
    const { backup } = await verifyFile(await createBackup());
    const directory = await createUnreadableDirectory();
    await restoreWithFailures(directory, backup, (_index, description) => description === 'setItem databaseKey');
    rmSync(path.join(directory, DATABASE_FILE_NAME));

    expect(await readCommittedContent(directory)).toEqual(await getRestoredSampleContent());
  });

  test('erasing also deletes a restore that was committed but not promoted', async () => {
    const { backup } = await verifyFile(await createBackup());
    const directory = await createUnreadableDirectory();
    const shouldFail = jest.fn((_index, description) => description === 'setItem databaseKey');
    const { device } = await restoreWithFailures(directory, backup, shouldFail);
    shouldFail.mockReturnValue(false);

    await eraseStore(device.store, device.recordRepository);

    expect((await launchDevice(directory)).store.getStoredRows(BACKUP_TABLE_IDS)).toEqual([]);
  });
});
