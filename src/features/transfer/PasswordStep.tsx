import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { TextField } from '@/ui/forms/TextField';

import { ImportLayout } from './ImportLayout';

type PasswordStepProps = { rejectedPassword?: string; onSubmit: (password: string) => void; onCancel: () => void };

export function PasswordStep({ rejectedPassword, onSubmit, onCancel }: PasswordStepProps): ReactElement {
  const { t } = useLingui();
  const [text, setText] = useState(rejectedPassword ?? '');
  // A password copied from an email often includes a space or a line break.
  const password = text.trim();

  function submitPassword(): void {
    if (password !== '') {
      onSubmit(password);
    }
  }

  return (
    <ImportLayout
      footer={
        <>
          <Button label={t`Open the file`} isDisabled={password === ''} onPress={submitPassword} />
          <Button label={t`Cancel`} variant="text" onPress={onCancel} />
        </>
      }
    >
      <EmptyState
        icon={KeyRound}
        title={t`This file has a password`}
        message={t`Clue shows it when you ask for your data. Flo sends it in a separate email. It isn’t your account password.`}
      >
        <TextField
          label={t`File password`}
          hint={t`It’s used once and never stored.`}
          error={
            password === rejectedPassword ? t`That password doesn’t open this file. Check it and try again.` : undefined
          }
          keyboardType="visible-password"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitPassword}
        />
      </EmptyState>
    </ImportLayout>
  );
}
