import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_TABLE_IDS } from '@/storage/backup/backupTables';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { patchSettings, putDayLog } from '@/storage/changes';
import { eraseStore } from '@/storage/eraseStore';
import { buildPeriod } from '@test/builders';
import { COMPLETE_SAMPLE_DATA } from '@test/completeSampleData';

import {
  createBackup,
  CREATED_AT,
  createDevice,
  createRawBackup,
  EXPECTED_DEVICE_TABLE_IDS,
  launchDevice,
  OTHER_DATA,
  verifyFile,
} from './backupFixtures';
import { createTestDirectory } from './createTestDirectory';
import { readDeviceContent, TABLE_IDS } from './deviceContent';
import { DATABASE_FILE_NAME } from './openNodeDevice';

async function restoreFile(device, file) {
  return restoreBackup(device, (await verifyFile(file)).backup);
}

async function readCommittedContent(directory) {
  return readDeviceContent(await launchDevice(directory));
}

async function getRestoredSampleContent() {
  const content = await readDeviceContent(await createDevice(COMPLETE_SAMPLE_DATA));
  EXPECTED_DEVICE_TABLE_IDS.forEach((tableId) => delete content.tables[tableId]);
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

  test('verified rows are identical to the saved rows that they came from', async () => {
    const { store } = await createDevice(COMPLETE_SAMPLE_DATA);

    const { backup } = await verifyFile(await createBackup());

    expect(new Set(backup.rows)).toEqual(new Set(store.getStoredRows(BACKUP_TABLE_IDS)));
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

describe('device tables', () => {
  test('they survive a restore', async () => {
    const device = await createDevice(COMPLETE_SAMPLE_DATA);
    const expectedRows = device.store.getStoredRows(EXPECTED_DEVICE_TABLE_IDS);

    await restoreFile(device, await createBackup(OTHER_DATA));

    expect((await launchDevice(device.directory)).store.getStoredRows(EXPECTED_DEVICE_TABLE_IDS)).toEqual(expectedRows);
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

test('a backup file that fails to close after the commit is still restored', async () => {
  const device = await createDevice(OTHER_DATA);
  const { backup } = await verifyFile(await createBackup());
  const reader = await device.backupArchive.openArchive(backup.file);
  const failingReader = { ...reader, closeArchive: () => Promise.reject(new Error('disk I/O error')) };

  await restoreBackup({ ...device, backupArchive: { openArchive: async () => failingReader } }, backup);
  await reader.closeArchive();

  expect(await readDeviceContent(device)).toEqual(await getRestoredSampleContent());
});

test('a programming error in a restore rejects', async () => {
  const { backup } = await verifyFile(await createBackup());

  await expect(restoreBackup(await createDevice({}), { ...backup, photoIds: undefined })).rejects.toThrow(TypeError);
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
