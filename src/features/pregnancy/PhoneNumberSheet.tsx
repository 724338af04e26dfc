import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { MAXIMUM_PHONE_NUMBER_LENGTH } from '@/domain/pregnancy/pregnancy';
import { toDialString } from '@/domain/pregnancy/toDialString';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/forms/TextField';
import { Sheet } from '@/ui/screen/Sheet';

type PhoneNumberSheetProps = {
  initialText: string;
  /** Receives an empty string when the number is removed. */
  onSubmit: (phoneNumber: string) => void;
};

export function PhoneNumberSheet({ initialText, onSubmit }: PhoneNumberSheetProps): ReactElement {
  const { t } = useLingui();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phoneNumber = text.trim();
  const isValid = phoneNumber === '' || toDialString(phoneNumber) !== null;
  return (
    <Sheet title={t`Your maternity unit`}>
      <TextField
        autoFocus
        label={t`Phone number`}
        hint={t`Alerts in the app then show a button that calls it.`}
        inputMode="tel"
        maxLength={MAXIMUM_PHONE_NUMBER_LENGTH}
        value={text}
        error={isSubmitted && !isValid ? t`Enter one phone number, in digits.` : undefined}
        onChangeText={setText}
      />
      <Button label={t`Save`} onPress={() => (isValid ? onSubmit(phoneNumber) : setIsSubmitted(true))} />
    </Sheet>
  );
}
