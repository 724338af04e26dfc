import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';

import type { AuthenticationResult } from '@/services/Authenticator';
import { useSettings } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/forms/FieldError';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { AppEmblem } from './AppEmblem';
import { ForgottenPinView } from './ForgottenPinView';
import { useLock } from './LockContext';
import { LockLayout } from './LockLayout';
import { PinChallenge } from './PinChallenge';
import { useIsShortScreen } from './useIsShortScreen';

const PROMPT_ERRORS: Partial<Record<AuthenticationResult, MessageDescriptor>> = {
  failed: msg`Your phone couldn’t confirm that it’s you. Try again.`,
  lockedOut: msg`Too many attempts. Lock and unlock your phone, then try again.`,
  unavailable: msg`Your phone’s screen lock didn’t respond. Try again, or restart your phone.`,
};

function DeviceUnlockView(): ReactElement {
  const { t, i18n } = useLingui();
  const { promptResult, authenticateWithDevice } = useLock();
  const error = promptResult && PROMPT_ERRORS[promptResult];
  return (
    <LockLayout>
      <AppEmblem>
        <Tag icon={LockKeyhole} label={t`The app is locked`} />
      </AppEmblem>
      {error && <FieldError message={i18n._(error)} />}
      <Button label={t({ message: 'Unlock', context: 'app lock' })} onPress={authenticateWithDevice} />
    </LockLayout>
  );
}

function PinUnlockView(): ReactElement {
  const { t } = useLingui();
  const isShortScreen = useIsShortScreen();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  if (isPinForgotten) {
    return <ForgottenPinView onCancel={() => setIsPinForgotten(false)} />;
  }
  return (
    <LockLayout>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <MoonOverHills maximumWidth={isShortScreen ? 90 : 150} />
        <Text variant={isShortScreen ? 'heading' : 'title'} role="heading" align="center">{t`Enter your PIN`}</Text>
        <PinChallenge />
      </Column>
      <Button label={t`Forgot your PIN?`} variant="text" onPress={() => setIsPinForgotten(true)} />
    </LockLayout>
  );
}

export function LockScreen(): ReactElement {
  return useSettings('lockSettings').pin ? <PinUnlockView /> : <DeviceUnlockView />;
}
