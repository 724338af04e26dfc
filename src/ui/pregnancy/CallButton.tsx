import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { toDialString } from '@/domain/pregnancy/toDialString';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/services/ToastProvider';
import { Button } from '@/ui/Button';

/** Renders nothing without a dialable `phoneNumber`. */
export function CallButton({ phoneNumber = '' }: { phoneNumber: string | undefined }): ReactElement | null {
  const { t } = useLingui();
  const { phoneDialer } = useServices();
  const showToast = useShowToast();
  const dialString = toDialString(phoneNumber);
  const spokenLabel = t`Call ${phoneNumber}`;
  // No-break spaces keep the number on one line.
  const label = spokenLabel.replace(phoneNumber, phoneNumber.replaceAll(' ', '\u00A0'));

  async function placeCall(digits: string): Promise<void> {
    if ((await phoneDialer.dialNumber(digits)) === 'unavailable') {
      showToast({ message: t`The call didn’t start. Dial ${phoneNumber} on a phone.` });
    }
  }

  return dialString === null ? null : (
    <Button label={label} spokenLabel={spokenLabel} icon={Phone} tone="period" onPress={() => placeCall(dialString)} />
  );
}
