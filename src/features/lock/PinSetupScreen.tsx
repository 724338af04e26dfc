import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/services/ToastProvider';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { FieldError } from '@/ui/forms/FieldError';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useLock } from './LockContext';
import { PinPad } from './PinPad';

/** Setting a PIN also turns the lock on. */
export function PinSetupScreen({ navigation }: ScreenProps<'PinSetup'>): ReactElement {
  const { t } = useLingui();
  const { authenticator, randomSource } = useServices();
  const { markAuthenticated } = useLock();
  const patchLockSettings = usePatchSettings('lockSettings');
  const showToast = useShowToast();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const instruction = firstPin === null ? t`Choose a 6-digit PIN` : t`Enter it once more`;
  useAnnouncement(instruction);

  async function savePin(pin: string): Promise<void> {
    const salt = randomSource.createId();
    const hash = await authenticator.hashPin(pin, salt);
    markAuthenticated();
    if (await patchLockSettings({ isEnabled: true, pin: { salt, hash } })) {
      showToast({ message: t`Your PIN is set` });
      navigation.goBack();
    }
  }

  async function handlePin(pin: string): Promise<void> {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      await savePin(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  return (
    <Screen title={t`App PIN`}>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t`A PIN can’t be reset`}
        message={t`If you forget it, you’ll have to erase the app’s data and restore a backup.`}
      />
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Text variant="heading" role="heading" align="center">
          {instruction}
        </Text>
        <PinPad
          message={hasMismatch && <FieldError message={t`The PINs didn’t match. Start again.`} />}
          onComplete={handlePin}
        />
      </Column>
    </Screen>
  );
}
