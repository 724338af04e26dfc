import { writeSync } from 'node:fs';

import { restoreBackup } from '@/storage/backup/restoreBackup';
import { verifyBackup } from '@/storage/backup/verifyBackup';
import { putDayLog } from '@/storage/changes';

import { openNodeDevice } from './openNodeDevice';
import { buildLabeledDayLogs, getBackupFile, getLastBackupIndex, isRestoreOperation } from './writeOperations';

/** The child process of the kill test. It prints the index of each operation after the operation has resolved. */
async function writeUntilKilled(directory, firstOperationIndex) {
  const device = await openNodeDevice(directory, { hasFastKeyDerivation: true });

  async function runOperation(operationIndex) {
    if (!isRestoreOperation(operationIndex)) {
      return device.store.saveChanges(buildLabeledDayLogs(`save ${operationIndex}`).map(putDayLog));
    }
    const file = getBackupFile(directory, getLastBackupIndex(operationIndex));
    return restoreBackup(device, (await verifyBackup(device.backupArchive, file)).backup);
  }

  for (let operationIndex = firstOperationIndex; ; operationIndex += 1) {
    const { cause } = await runOperation(operationIndex);
    if (cause) {
      throw cause;
    }
    writeSync(process.stdout.fd, `${operationIndex}\n`);
  }
}

void writeUntilKilled(process.argv[2], Number(process.argv[3]));
