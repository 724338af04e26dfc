import path from 'node:path';

import { verifyBackup } from '@/storage/backup/verifyBackup';
import { writeBackup } from '@/storage/backup/writeBackup';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { COMPLETE_SAMPLE_DATA } from '@test/completeSampleData';

import { createTestDirectory } from './createTestDirectory';
import { writeDeviceContent } from './deviceContent';
import { openNodeDevice } from './openNodeDevice';

const PASSPHRASE = 'otter lamp violet';
export const CREATED_AT = Date.UTC(2027, 4, 12);
export const EXPECTED_DEVICE_TABLE_IDS = [
  'analyticsSettings',
  'backupStatus',
  'calendarLink',
  'entitlement',
  'lockSettings',
  'reminderState',
  'themeTrials',
];
export const OTHER_DATA = {
  dayLogs: [{ date: '2020-01-01', note: 'Other' }],
  bumpPhotos: [{ id: 'other-photo', pregnancyId: 'other', date: '2020-01-01' }],
  photos: [{ id: 'other-photo', thumbnail: Uint8Array.of(1), image: Uint8Array.of(2, 3) }],
};

export function launchDevice(directory, onOperation) {
  return openNodeDevice(directory, { hasFastKeyDerivation: true, onOperation });
}

export async function createDevice(data) {
  const directory = createTestDirectory();
  const device = await launchDevice(directory);
  await writeDeviceContent(device, data);
  return { ...device, directory };
}

export function createBackupFile(passphrase = PASSPHRASE) {
  return { uri: path.join(createTestDirectory(), 'notes.backup'), passphrase };
}

export async function createBackup(data = COMPLETE_SAMPLE_DATA, passphrase = PASSPHRASE) {
  const file = createBackupFile(passphrase);
  await writeBackup(await createDevice(data), file, CREATED_AT);
  return file;
}

/** Bypasses validation, as a file from another app version would. */
export async function createRawBackup(content) {
  const file = createBackupFile();
  const { backupArchive } = await launchDevice(createTestDirectory());
  const defaults = { schemaVersion: CURRENT_SCHEMA_VERSION, createdAt: CREATED_AT, rows: [], photoLoaders: [] };
  await backupArchive.writeArchive(file, { ...defaults, ...content });
  return file;
}

export async function verifyFile(file) {
  return verifyBackup((await launchDevice(createTestDirectory())).backupArchive, file);
}
