import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDataDeletion } from '@/services/DataDeletionContext';
import { useReauthentication } from '@/services/ReauthenticationContext';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useDatabaseState } from '@/storage/StoreProvider';
import { Button } from '@/ui/Button';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';
import { EmptyState } from '@/ui/EmptyState';
import { OrphanedCalendarNotice } from '@/ui/OrphanedCalendarNotice';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { DELETION_STEPS, DeletionStepList } from './DeletionStepList';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactElement {
  const { t } = useLingui();
  const { isDeleting, startDeletion } = useDataDeletion();
  const requestConfirmation = useConfirmation();
  const reauthenticateUser = useReauthentication();
  const isReadable = useDatabaseState().unreadableReason === null;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t`Delete everything for good?`,
      message: t`Only a backup can bring your data back.`,
      confirmLabel: t`Yes, delete everything`,
      isDestructive: true,
    });
    if (isConfirmed && (await reauthenticateUser())) {
      await startDeletion();
    }
  }

  return (
    <Screen
      title={t`Delete all data`}
      footer={
        <>
          {isReadable && (
            <Button label={t`Make a backup first`} variant="soft" onPress={() => navigation.navigate('Backup')} />
          )}
          <Button label={t`Delete everything`} tone="period" isBusy={isDeleting} onPress={confirmDeletion} />
        </>
      }
    >
      <EmptyState
        icon={Trash}
        tone="period"
        title={t`Start with a blank page`}
        message={t`The app goes back to how it was on the first day. This can’t be undone.`}
      />
      {!isReadable && <OrphanedCalendarNotice />}
      <DeletionStepList
        title={t`What gets deleted`}
        steps={DELETION_STEPS.filter((step) => isReadable || step !== 'calendar')}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t`Backups and exports saved elsewhere stay where they are. Premium can be restored from your app store.`}
      </Text>
    </Screen>
  );
}
