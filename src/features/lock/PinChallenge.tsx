import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { formatTimer } from '@/i18n/formatDuration';
import { useServices } from '@/services/ServicesContext';
import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { FieldError } from '@/ui/forms/FieldError';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useLock } from './LockContext';
import { PinPad } from './PinPad';
import { useDeviceCredential } from './useDeviceCredential';
import { usePinDelay } from './usePinDelay';

function DelayMessage({ delaySeconds }: { delaySeconds: number }): ReactElement {
  const { t } = useLingui();
  const remainingTime = formatTimer(delaySeconds * MILLISECONDS_PER_SECOND);
  const message = t`Too many attempts. Keep this screen open and try again in ${remainingTime}.`;
  const [initialMessage] = useState(message);
  useAnnouncement(initialMessage);
  return (
    <Text variant="caption" color="period" align="center" style={{ maxWidth: 280, fontVariant: ['tabular-nums'] }}>
      {message}
    </Text>
  );
}

/** Authenticates the session with the app PIN or, where allowed, biometrics. */
export function PinChallenge({ onVerified }: { onVerified?: () => void }): ReactElement {
  const { t } = useLingui();
  const { authenticator, haptics } = useServices();
  const { authenticateWithDevice, markAuthenticated } = useLock();
  const { pin, allowsBiometricsWithPin, failedPinAttemptCount } = useSettings('lockSettings');
  const patchLockSettings = usePatchSettings('lockSettings');
  const hasBiometrics = useDeviceCredential() === 'biometrics';
  const delaySeconds = usePinDelay(failedPinAttemptCount);
  const [hasFailed, setHasFailed] = useState(false);

  async function verifyPin(enteredPin: string): Promise<void> {
    if (pin && (await authenticator.hashPin(enteredPin, pin.salt)) === pin.hash) {
      markAuthenticated();
      onVerified?.();
      return;
    }
    // The failure is committed before it is shown, so closing the app does not undo it.
    await patchLockSettings({ failedPinAttemptCount: failedPinAttemptCount + 1 });
    haptics.playEffect('warning');
    setHasFailed(true);
  }

  async function verifyBiometrics(): Promise<void> {
    if (await authenticateWithDevice()) {
      onVerified?.();
    }
  }

  const failureMessage = hasFailed && <FieldError message={t`That PIN isn’t right.`} />;
  return (
    <PinPad
      isDisabled={delaySeconds > 0}
      message={delaySeconds > 0 ? <DelayMessage delaySeconds={delaySeconds} /> : failureMessage}
      onComplete={verifyPin}
      onBiometricsPress={allowsBiometricsWithPin && hasBiometrics ? verifyBiometrics : undefined}
    />
  );
}
