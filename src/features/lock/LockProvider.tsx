import { useLingui } from '@lingui/react/macro';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Keyboard } from 'react-native';

import type { AuthenticationResult } from '@/services/Authenticator';
import { IsLockedContext } from '@/services/IsLockedContext';
import { ReauthenticationContext } from '@/services/ReauthenticationContext';
import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useSettings } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';
import { useDialog } from '@/ui/dialogs/useDialog';
import { Sheet } from '@/ui/screen/Sheet';

import { LockContext } from './LockContext';
import { LockSession } from './LockSession';
import { PinChallenge } from './PinChallenge';
import { requestDeviceAuthentication } from './requestDeviceAuthentication';

/** Calls `showPrompt` once per lock. The prompt itself changes `isActive`, so a call on each resume would loop. */
function useAutomaticPrompt(isLocked: boolean, isActive: boolean, showPrompt: () => void): void {
  const hasPromptedRef = useRef(false);
  const handleLock = useEffectEvent(showPrompt);
  useEffect(() => {
    if (!isLocked) {
      hasPromptedRef.current = false;
    } else if (isActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      handleLock();
    }
  }, [isLocked, isActive]);
}

export function LockProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useLingui();
  const { appLifecycle, appSwitcherCover, authenticator, clock } = useServices();
  const store = useStore();
  const showDialog = useDialog();
  const { isEnabled } = useSettings('lockSettings');
  const [session] = useState(() => new LockSession(clock, () => store.getSettings('lockSettings').timeoutSeconds));
  const [promptResult, setPromptResult] = useState<AuthenticationResult | null>(null);
  const { isAuthenticated, isActive } = useSyncExternalStore(session.addListener, session.getState);
  const isReauthenticatingRef = useRef(false);
  const isLocked = isEnabled && !isAuthenticated;

  function markAuthenticated(): void {
    session.markAuthenticated();
    setPromptResult(null);
    if (store.getSettings('lockSettings').failedPinAttemptCount > 0) {
      void store.saveChanges([patchSettings('lockSettings', { failedPinAttemptCount: 0 })]);
    }
  }

  async function authenticateWithDevice(): Promise<boolean> {
    const promptText = { message: t`Confirm that it’s you`, cancelLabel: t`Cancel` };
    const result = await requestDeviceAuthentication(authenticator, store.getSettings('lockSettings'), promptText);
    setPromptResult(result);
    if (result === 'authenticated') {
      markAuthenticated();
    }
    return result === 'authenticated';
  }

  async function confirmIdentity(): Promise<boolean> {
    const settings = store.getSettings('lockSettings');
    if (!settings.isEnabled || (await authenticateWithDevice())) {
      return true;
    }
    if (!settings.pin) {
      return false;
    }
    const isVerified = await showDialog<boolean>((closeDialog) => (
      <Sheet title={t`Enter your PIN`}>
        <PinChallenge onVerified={() => closeDialog(true)} />
      </Sheet>
    ));
    return isVerified === true;
  }

  /** A call during an earlier one, as from a double tap, resolves to false. */
  async function reauthenticateUser(): Promise<boolean> {
    if (isReauthenticatingRef.current) {
      return false;
    }
    isReauthenticatingRef.current = true;
    return confirmIdentity().finally(() => (isReauthenticatingRef.current = false));
  }

  useEffect(() => {
    session.handleLifecycleState(appLifecycle.getState());
    return appLifecycle.addListener((state) => session.handleLifecycleState(state));
  }, [appLifecycle, session]);
  useEffect(() => void appSwitcherCover.setEnabled(isEnabled), [appSwitcherCover, isEnabled]);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);
  useEffect(() => (isLocked ? appLifecycle.preventBackNavigation() : undefined), [appLifecycle, isLocked]);
  useAutomaticPrompt(isLocked, isActive, () => {
    // On Android a reauthentication prompt can itself cause the lock, and its result then unlocks.
    if (!isReauthenticatingRef.current) {
      void authenticateWithDevice();
    }
  });

  return (
    <LockContext value={{ isCovered: isEnabled && !isActive, promptResult, authenticateWithDevice, markAuthenticated }}>
      <IsLockedContext value={isLocked}>
        <ReauthenticationContext value={reauthenticateUser}>{children}</ReauthenticationContext>
      </IsLockedContext>
    </LockContext>
  );
}
