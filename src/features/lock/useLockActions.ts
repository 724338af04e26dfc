import { useNavigation } from '@react-navigation/native';

import type { LockSettings } from '@/domain/privacy/privacySettings';
import { useReauthentication } from '@/services/ReauthenticationContext';
import { useServices } from '@/services/ServicesContext';
import { usePatchSettings } from '@/storage/usePatchSettings';

import { useLock } from './LockContext';

type LockActions = {
  enableLock: () => Promise<void>;
  openPinSetup: () => Promise<void>;
  patchAfterAuthentication: (fields: Partial<LockSettings>) => Promise<void>;
};

export function useLockActions(): LockActions {
  const navigation = useNavigation();
  const { authenticator } = useServices();
  const { authenticateWithDevice } = useLock();
  const reauthenticateUser = useReauthentication();
  const patchLockSettings = usePatchSettings('lockSettings');

  /** One successful prompt first proves that the user can open the lock. */
  async function enableLock(): Promise<void> {
    if ((await authenticator.getDeviceCredential()) === 'none') {
      navigation.navigate('PinSetup');
    } else if (await authenticateWithDevice()) {
      await patchLockSettings({ isEnabled: true });
    }
  }

  async function openPinSetup(): Promise<void> {
    if (await reauthenticateUser()) {
      navigation.navigate('PinSetup');
    }
  }

  async function patchAfterAuthentication(fields: Partial<LockSettings>): Promise<void> {
    if (await reauthenticateUser()) {
      await patchLockSettings(fields);
    }
  }

  return { enableLock, openPinSetup, patchAfterAuthentication };
}
