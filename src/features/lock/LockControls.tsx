import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useSettings } from '@/storage/readHooks';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { PhoneScene } from '@/ui/illustrations/PhoneScene';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';

import { useDeviceCredential } from './useDeviceCredential';
import { useLockActions } from './useLockActions';

/** The part of the lock settings that onboarding shows too. */
export function LockControls(): ReactElement {
  const { t } = useLingui();
  const { isEnabled, pin, allowsBiometricsWithPin } = useSettings('lockSettings');
  const { enableLock, openPinSetup, patchAfterAuthentication } = useLockActions();
  const credential = useDeviceCredential();
  const hasPin = pin !== undefined;
  return (
    <>
      <PhoneScene icon={LockKeyhole} />
      <PageTitle
        title={t`For your eyes only`}
        description={t`Lock the app in case someone else picks up your phone.`}
      />
      {credential === 'none' && !hasPin && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t`Your phone has no screen lock, so only an app PIN can lock the app.`}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={LockKeyhole}
          title={t`App lock`}
          subtitle={hasPin ? undefined : t`Face, fingerprint or your phone’s passcode`}
          isOn={isEnabled}
          onChange={(isOn) => (isOn ? enableLock() : patchAfterAuthentication({ isEnabled: false, pin: undefined }))}
        />
        <SwitchRow
          icon={KeyRound}
          title={t`App PIN`}
          subtitle={t`Replaces your phone’s passcode, which others may know`}
          isOn={hasPin}
          onChange={(isOn) =>
            isOn ? openPinSetup() : patchAfterAuthentication({ isEnabled: credential !== 'none', pin: undefined })
          }
        />
        {hasPin && credential === 'biometrics' && (
          <SwitchRow
            icon={ScanFace}
            title={t`Face or fingerprint`}
            subtitle={t`Anyone who knows your phone’s passcode could add their own`}
            isOn={allowsBiometricsWithPin}
            onChange={(isOn) => patchAfterAuthentication({ allowsBiometricsWithPin: isOn })}
          />
        )}
        {hasPin && <ListRow icon={Pencil} title={t`Change PIN`} onPress={openPinSetup} />}
      </ListGroup>
    </>
  );
}
