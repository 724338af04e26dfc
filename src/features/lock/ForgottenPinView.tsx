import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';

import { useDataDeletion } from '@/services/DataDeletionContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { Column } from '@/ui/layout';

import { LockLayout } from './LockLayout';

/** It confirms with a switch, because the lock would hide a dialog. */
export function ForgottenPinView({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useLingui();
  const { isDeleting, startDeletion } = useDataDeletion();
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <LockLayout>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={KeyRound}
          tone="warning"
          title={t`A PIN can’t be reset`}
          message={t`The only way back in is to erase the app’s data. If you have a backup, you can restore it afterward.`}
        />
        <SwitchRow
          title={t`I understand that everything will be erased`}
          isOn={isConfirmed}
          onChange={setIsConfirmed}
        />
      </Column>
      <Button
        label={t`Erase and start again`}
        tone="period"
        isDisabled={!isConfirmed}
        isBusy={isDeleting}
        onPress={() => startDeletion()}
      />
      <Button label={t`Cancel`} variant="soft" tone="neutral" onPress={onCancel} />
    </LockLayout>
  );
}
