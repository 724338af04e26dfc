import path from 'node:path';

import { addDays } from '@/domain/dates/localDate';

const OPERATIONS_PER_RESTORE = 3;
const ROW_COUNT = 40;

export function isRestoreOperation(operationIndex) {
  return operationIndex % OPERATIONS_PER_RESTORE === 0;
}

/** Restores alternate between backups 0 and 1. */
export function getLastBackupIndex(operationIndex) {
  return Math.floor(operationIndex / OPERATIONS_PER_RESTORE) % 2;
}

export function getBackupFile(directory, backupIndex) {
  return { uri: path.join(directory, `${backupIndex}.backup`), passphrase: 'otter lamp violet' };
}

/** The notes are long, so that one transaction spans many pages. */
export function buildLabeledDayLogs(label) {
  return Array.from({ length: ROW_COUNT }, (_, index) => ({
    date: addDays('2027-01-01', index),
    note: label.padEnd(1000, '.'),
  }));
}
