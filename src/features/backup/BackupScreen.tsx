import { useLingui } from '@lingui/react/macro';
import FileLock from 'lucide-react-native/icons/file-lock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';

import type { Instant } from '@/domain/dates/instant';
import { useShowToast } from '@/services/ToastProvider';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { EmptyState } from '@/ui/EmptyState';
import { IconList } from '@/ui/IconList';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';

import { BackupForm } from './BackupForm';
import { ProgressStep } from './ProgressStep';
import { useBackupFlow } from './useBackupFlow';

export function BackupScreen(): ReactElement {
  const { t } = useLingui();
  const { state, isBusy, createBackup } = useBackupFlow();
  const patchBackupStatus = usePatchSettings('backupStatus');
  const showToast = useShowToast();
  const [draft, setDraft] = useState({ passphrase: '', confirmation: '' });
  const isFormShown = state.status === 'editing' || state.status === 'failed';
  const closeScreen = useDiscardGuard(isFormShown && draft.passphrase !== '');

  async function recordBackup(lastBackupAt: Instant): Promise<void> {
    if (await patchBackupStatus({ lastBackupAt, firstChangeAt: undefined, suggestionDismissedAt: undefined })) {
      showToast({ message: t`Backup complete` });
      closeScreen();
    }
  }

  if (state.status === 'writing') {
    return <ProgressStep title={t`Encrypting your backup`} fraction={state.fraction} />;
  }
  if (isFormShown) {
    return (
      <BackupForm
        draft={draft}
        hasFailed={state.status === 'failed'}
        isBusy={isBusy}
        onChange={setDraft}
        onSubmit={() => createBackup(draft.passphrase)}
      />
    );
  }
  // Neither platform reports a cancelled share sheet, so only the user knows whether a copy exists.
  return (
    <Screen
      title={t`Make a backup`}
      footer={
        <>
          <Button label={t`Yes, it’s saved`} onPress={() => recordBackup(state.createdAt)} />
          <Button
            label={t`No, try again`}
            variant="soft"
            isBusy={isBusy}
            onPress={() => createBackup(draft.passphrase)}
          />
        </>
      }
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={FileLock}
          tone="fertile"
          title={t`Is the file saved?`}
          message={t`The app can’t see where it went, so please check.`}
        />
        <Card>
          <IconList
            tone="fertile"
            items={[
              { icon: HardDrive, text: t`Keep the file somewhere other than this phone.` },
              { icon: KeyRound, text: t`Keep the passphrase apart from the file.` },
            ]}
          />
        </Card>
      </Column>
    </Screen>
  );
}
