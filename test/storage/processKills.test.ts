import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { writeBackup } from '@/storage/backup/writeBackup';

import { createTestDirectory } from './createTestDirectory';
import { readDeviceContent, writeDeviceContent } from './deviceContent';
import { DATABASE_FILE_NAME, openNodeDevice } from './openNodeDevice';
import { buildLabeledDayLogs, getBackupFile, getLastBackupIndex, isRestoreOperation } from './writeOperations';

const KILL_COUNT = 100;
const MAXIMUM_KILL_DELAY_MILLISECONDS = 40;
const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');

function bundleWriter() {
  const outputPath = path.join(createTestDirectory(), 'writer.js');
  execFileSync(path.join(MODULES_DIRECTORY, '.bin/esbuild'), [
    path.join(__dirname, 'writeUntilKilled.ts'),
    '--bundle',
    '--platform=node',
    '--external:better-sqlite3-multiple-ciphers',
    '--log-level=error',
    `--outfile=${outputPath}`,
  ]);
  return outputPath;
}

/** Writes both backups, and leaves the database in the state after operation 0. */
async function prepareDirectory() {
  const directory = createTestDirectory();
  const device = await openNodeDevice(directory, { hasFastKeyDerivation: true });
  for (const backupIndex of [1, 0]) {
    const id = `photo ${backupIndex}`;
    await writeDeviceContent(device, {
      dayLogs: buildLabeledDayLogs(`backup ${backupIndex}`),
      bumpPhotos: [{ id, pregnancyId: 'pregnancy', date: '2027-01-01' }],
      photos: [{ id, thumbnail: Buffer.from(id), image: Buffer.from(id.padEnd(100_000, '.')) }],
    });
    await writeBackup(device, getBackupFile(directory, backupIndex), 0);
  }
  return directory;
}

/** Resolves to the index of the last operation that the writer acknowledged. */
async function runAndKillWriter(writerPath, directory, firstOperationIndex) {
  const writer = spawn(process.execPath, [writerPath, directory, String(firstOperationIndex)], {
    env: { NODE_PATH: MODULES_DIRECTORY },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => {
    setTimeout(() => writer.kill('SIGKILL'), Math.random() * MAXIMUM_KILL_DELAY_MILLISECONDS);
  });
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

/** A mix of two operations would list several labels. */
async function describeDatabase(directory) {
  const { tables, photos } = await readDeviceContent(await openNodeDevice(directory));
  const notes = Object.values(tables.dayLogs).map((dayLog) => dayLog.note);
  const images = Object.values(photos).map((photo) => atob(photo.image));
  const labels = [...notes, ...Object.keys(tables.bumpPhotos), ...images].map((text) => text.replaceAll('.', ''));
  return `${notes.length} logs, ${images.length} image: ${[...new Set(labels)].join(', ')}`;
}

function describeExpectedDatabase(operationIndex) {
  const backupIndex = getLastBackupIndex(operationIndex);
  const label = isRestoreOperation(operationIndex) ? `backup ${backupIndex}` : `save ${operationIndex}`;
  return `40 logs, 1 image: ${label}, photo ${backupIndex}`;
}

test('100 kills during saves and restores lose no acknowledged write and leave no mix', async () => {
  const writerPath = bundleWriter();
  const directory = await prepareDirectory();
  const interruptedOperations = new Set();
  let committedIndex = 0;

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const acknowledgedIndex = await runAndKillWriter(writerPath, directory, committedIndex + 1);
    // A journal remains only when the kill interrupted a transaction.
    if (existsSync(path.join(directory, `${DATABASE_FILE_NAME}-journal`))) {
      interruptedOperations.add(isRestoreOperation(acknowledgedIndex + 1) ? 'restore' : 'save');
    }
    // The next operation can have committed without being acknowledged.
    const allowedStates = [acknowledgedIndex, acknowledgedIndex + 1].map(describeExpectedDatabase);
    const state = await describeDatabase(directory);
    expect(allowedStates).toContain(state);
    committedIndex = acknowledgedIndex + allowedStates.indexOf(state);
  }

  expect(interruptedOperations).toEqual(new Set(['save', 'restore']));
}, 600_000);
