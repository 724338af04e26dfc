import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';

import { awaitDeviceCall, DeviceError } from '@/services/DeviceError';
import type { PickedFile } from '@/services/FilePicker';
import { useReauthentication } from '@/services/ReauthenticationContext';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/services/ToastProvider';
import { BACKUP_TABLE_IDS } from '@/storage/backup/backupTables';
import { compareRows, type RowComparison } from '@/storage/backup/compareRows';
import { findFileProblem } from '@/storage/backup/findFileProblem';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { type VerifiedBackup, verifyBackup } from '@/storage/backup/verifyBackup';
import { patchSettings } from '@/storage/changes';
import { useDatabaseState, useStore } from '@/storage/StoreProvider';

import type { RestoreProblem } from './RestoreFileStep';

type RestoreState =
  | { step: 'file'; problem?: RestoreProblem; cause?: unknown }
  | { step: 'passphrase'; file: PickedFile; hasFailed?: boolean }
  | { step: 'verifying' | 'restoring'; fraction: number }
  | { step: 'review'; backup: VerifiedBackup; comparison: RowComparison; failure?: { cause: unknown } }
  | { step: 'restored' };

type RestoreFlow = {
  state: RestoreState;
  pickFile: () => Promise<void>;
  openBackup: (file: PickedFile, passphrase: string) => Promise<void>;
  replaceData: (backup: VerifiedBackup) => Promise<void>;
};

export function useRestoreFlow(): RestoreFlow {
  const { t } = useLingui();
  const { backupArchive, filePicker, recordRepository, temporaryFiles } = useServices();
  const store = useStore();
  const { unreadableReason, reopenDatabase } = useDatabaseState();
  const reauthenticateUser = useReauthentication();
  const showToast = useShowToast();
  const [state, setState] = useState<RestoreState>({ step: 'file' });
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  // The system rejects a second request while its picker is opening, as on a double tap.
  const isPickingRef = useRef(false);

  useEffect(
    () => (pickedUri === null ? undefined : () => void temporaryFiles.deleteFile(pickedUri)),
    [pickedUri, temporaryFiles],
  );

  async function pickAndCheckFile(): Promise<void> {
    const file = await awaitDeviceCall(filePicker.pickFile());
    if (file) {
      setPickedUri(file.uri);
      const problem = await findFileProblem(file);
      setState(problem ? { step: 'file', problem } : { step: 'passphrase', file });
    }
  }

  function showReadFailure(error: unknown): void {
    if (!(error instanceof DeviceError)) {
      throw error;
    }
    setState({ step: 'file', problem: 'unreadable', cause: error.cause });
  }

  async function pickFile(): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    await pickAndCheckFile()
      .catch(showReadFailure)
      .finally(() => (isPickingRef.current = false));
  }

  function showReview(backup: VerifiedBackup, failure?: { cause: unknown }): void {
    const comparison = compareRows(backup.rows, store.getStoredRows(BACKUP_TABLE_IDS));
    setState({ step: 'review', backup, comparison, failure });
  }

  async function openBackup(file: PickedFile, passphrase: string): Promise<void> {
    setState({ step: 'verifying', fraction: 0 });
    const result = await verifyBackup(backupArchive, { uri: file.uri, passphrase }, (fraction) =>
      setState({ step: 'verifying', fraction }),
    );
    if (result.status === 'verified') {
      showReview(result.backup);
    } else if (result.status === 'decryptionFailed') {
      setState({ step: 'passphrase', file, hasFailed: true });
    } else {
      setState({ step: 'file', problem: result.status, cause: 'cause' in result ? result.cause : undefined });
    }
  }

  async function replaceData(backup: VerifiedBackup): Promise<void> {
    if (!(await reauthenticateUser())) {
      return;
    }
    setState({ step: 'restoring', fraction: 0 });
    const result = await restoreBackup({ backupArchive, recordRepository, store }, backup, (fraction) =>
      setState({ step: 'restoring', fraction }),
    );
    if (result.status === 'writeFailed') {
      showReview(backup, result);
      return;
    }
    if (unreadableReason) {
      await reopenDatabase();
    }
    // Every record is now in a backup.
    await store.saveChanges([patchSettings('backupStatus', { firstChangeAt: undefined })]);
    showToast({ message: t`Your backup is restored` });
    setState({ step: 'restored' });
  }

  return { state, pickFile, openBackup, replaceData };
}
