import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';

import { isPassphraseLongEnough, MINIMUM_PASSPHRASE_LENGTH, normalizePassphrase } from '@/domain/privacy/backupRules';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/forms/FieldError';
import { PhoneScene } from '@/ui/illustrations/PhoneScene';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import type { PressHandler } from '@/ui/Touchable';

import { PassphraseField } from './PassphraseField';

type PassphraseDraft = { passphrase: string; confirmation: string };

type BackupFormProps = {
  draft: PassphraseDraft;
  hasFailed: boolean;
  isBusy: boolean;
  onChange: (draft: PassphraseDraft) => void;
  onSubmit: PressHandler;
};

export function BackupForm({ draft, hasFailed, isBusy, onChange, onSubmit }: BackupFormProps): ReactElement {
  const { t } = useLingui();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTooShort = !isPassphraseLongEnough(draft.passphrase);
  const hasMismatch = normalizePassphrase(draft.passphrase) !== normalizePassphrase(draft.confirmation);

  function submitForm(): void {
    setIsSubmitted(true);
    if (!isTooShort && !hasMismatch) {
      onSubmit();
    }
  }

  return (
    <Screen
      title={t`Make a backup`}
      footer={
        <>
          {hasFailed && (
            <FieldError message={t`The backup couldn’t be made. Check that your phone’s storage isn’t full.`} />
          )}
          <Button label={t`Encrypt and save`} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <PhoneScene icon={Moon} file={{ icon: LockKeyhole, direction: 'outgoing' }} />
      <Text color="textMuted">{t`All your entries and photos go into one encrypted file. You choose where to keep it.`}</Text>
      <Notice
        tone="warning"
        icon={KeyRound}
        title={t`Nobody can recover your passphrase`}
        message={t`Without it, the backup can’t be opened. Write it down somewhere safe.`}
      />
      <PassphraseField
        label={t`Passphrase`}
        hint={t`At least ${MINIMUM_PASSPHRASE_LENGTH} characters. Four or more unrelated words are best.`}
        error={isSubmitted && isTooShort ? t`Use at least ${MINIMUM_PASSPHRASE_LENGTH} characters.` : undefined}
        value={draft.passphrase}
        onChangeText={(passphrase) => onChange({ ...draft, passphrase })}
      />
      <PassphraseField
        label={t`Repeat the passphrase`}
        error={isSubmitted && hasMismatch ? t`The two passphrases don’t match.` : undefined}
        value={draft.confirmation}
        returnKeyType="done"
        onChangeText={(confirmation) => onChange({ ...draft, confirmation })}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
