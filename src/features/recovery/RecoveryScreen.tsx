import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useShowToast } from '@/services/ToastProvider';
import type { UnreadableReason } from '@/storage/openStore';
import { useDatabaseState } from '@/storage/StoreProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';

const REASON_MESSAGES: Record<UnreadableReason, MessageDescriptor> = {
  keyMissing: msg`The key that unlocks it isn’t on this phone. This can happen after moving to a new phone.`,
  corrupt: msg`The file is damaged, or it doesn’t match the key on this phone.`,
  newerVersion: msg`A newer version of the app saved it. Update the app to open it.`,
  unavailable: msg`Your phone’s storage didn’t respond. Check that it isn’t full, or restart your phone.`,
};

export function RecoveryScreen(): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { unreadableReason, reopenDatabase } = useDatabaseState();
  if (unreadableReason === null) {
    return null;
  }

  async function retryOpening(): Promise<void> {
    if ((await reopenDatabase()).status === 'unreadable') {
      showToast({ message: t`It still can’t be opened` });
    }
  }

  return (
    <Screen
      glow="warning"
      footer={
        <>
          <Button label={t`Try again`} onPress={retryOpening} />
          <Button
            label={t`Restore a backup`}
            icon={ArchiveRestore}
            variant="soft"
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            label={t`Erase and start again`}
            variant="text"
            tone="period"
            onPress={() => navigation.navigate('DeleteData')}
          />
        </>
      }
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={FileLock}
          tone="warning"
          title={t`Your data can’t be opened`}
          message={i18n._(REASON_MESSAGES[unreadableReason])}
        />
        <Notice tone="neutral" icon={ShieldCheck} message={t`Nothing has been changed or deleted.`} />
      </Column>
    </Screen>
  );
}
