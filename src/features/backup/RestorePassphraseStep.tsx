import { useLingui } from '@lingui/react/macro';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import type { PressHandler } from '@/ui/Touchable';

import { PassphraseField } from './PassphraseField';

type RestorePassphraseStepProps = {
  fileName: string;
  passphrase: string;
  hasFailed?: boolean;
  onChange: (passphrase: string) => void;
  onSubmit: PressHandler;
  onPickFile: PressHandler;
};

export function RestorePassphraseStep(props: RestorePassphraseStepProps): ReactElement {
  const { fileName, passphrase, hasFailed, onChange, onSubmit, onPickFile } = props;
  const { t } = useLingui();
  const failureMessage = t`That passphrase doesn’t open this file. If it’s right, the file is damaged or isn’t a backup. Your data is unchanged.`;
  return (
    <Screen
      title={t`Restore a backup`}
      footer={<Button label={t`Open the backup`} isDisabled={passphrase === ''} onPress={onSubmit} />}
    >
      <EmptyState
        icon={KeyRound}
        title={t`Enter its passphrase`}
        message={t`It’s the one from when the backup was made, not your app PIN.`}
      />
      <PassphraseField
        label={t`Passphrase`}
        error={hasFailed ? failureMessage : undefined}
        value={passphrase}
        returnKeyType="done"
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
      />
      <ListRow icon={FileLock} title={fileName} subtitle={t`Choose another file`} onPress={onPickFile} />
    </Screen>
  );
}
