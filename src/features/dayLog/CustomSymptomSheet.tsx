import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { MAXIMUM_SYMPTOM_NAME_LENGTH } from '@/domain/dayLog/symptoms';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/forms/TextField';
import { Sheet } from '@/ui/screen/Sheet';

export function CustomSymptomSheet({ onSubmit }: { onSubmit: (name: string) => void }): ReactElement {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();

  function submitName(): void {
    setIsSubmitted(true);
    if (name !== '') {
      onSubmit(name);
    }
  }

  return (
    <Sheet title={t`Add your own symptom`}>
      <TextField
        autoFocus
        label={t`Symptom name`}
        maxLength={MAXIMUM_SYMPTOM_NAME_LENGTH}
        returnKeyType="done"
        value={text}
        error={isSubmitted && name === '' ? t`Enter a name.` : undefined}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button label={t`Add`} onPress={submitName} />
    </Sheet>
  );
}
