import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Instant } from '@/domain/dates/instant';
import { getBackupFileName } from '@/domain/privacy/backupRules';
import { useReauthentication } from '@/services/ReauthenticationContext';
import type { Services } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';
import { shareTemporaryFile } from '@/services/shareTemporaryFile';
import { useToday } from '@/services/TodayProvider';
import type { ProgressListener } from '@/storage/backup/createPhotoLoaders';
import { writeBackup } from '@/storage/backup/writeBackup';
import { useProfile } from '@/storage/readHooks';
import type { RecordStore } from '@/storage/RecordStore';
import { useStore } from '@/storage/StoreProvider';

type BackupState =
  | { status: 'editing' }
  | { status: 'writing'; fraction: number }
  | { status: 'shared'; createdAt: Instant }
  | { status: 'failed'; cause: unknown };

type BackupFlow = { state: BackupState; isBusy: boolean; createBackup: (passphrase: string) => Promise<void> };

/** Resolves to the backup's creation time after the share sheet has closed. */
async function shareBackup(
  services: Services & { store: RecordStore },
  { fileName, passphrase }: { fileName: string; passphrase: string },
  onProgress: ProgressListener,
): Promise<Instant> {
  const createdAt = services.clock.getNow();
  const uri = services.temporaryFiles.reserveUri(fileName);
  try {
    await writeBackup(services, { uri, passphrase }, createdAt, onProgress);
  } catch (error) {
    await services.temporaryFiles.deleteFile(uri);
    throw error;
  }
  onProgress(1);
  await shareTemporaryFile(services, { uri, mimeType: 'application/octet-stream' });
  return createdAt;
}

export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const store = useStore();
  const reauthenticateUser = useReauthentication();
  const fileName = getBackupFileName(useToday(), useProfile().isDiscreet);
  const [state, setState] = useState<BackupState>({ status: 'editing' });
  const [isBusy, setIsBusy] = useState(false);

  function showProgress(fraction: number): void {
    setState({ status: 'writing', fraction });
  }

  async function createBackup(passphrase: string): Promise<void> {
    Keyboard.dismiss();
    setIsBusy(true);
    if (await reauthenticateUser()) {
      showProgress(0);
      await shareBackup({ ...services, store }, { fileName, passphrase }, showProgress).then(
        (createdAt) => setState({ status: 'shared', createdAt }),
        (cause: unknown) => setState({ status: 'failed', cause }),
      );
    }
    setIsBusy(false);
  }

  return { state, isBusy, createBackup };
}
