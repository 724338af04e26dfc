import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { IconList } from '@/ui/IconList';
import { Screen } from '@/ui/screen/Screen';

import { LockControls } from './LockControls';

function LockTimeoutCard(): ReactElement {
  const { t } = useLingui();
  const patchLockSettings = usePatchSettings('lockSettings');
  const settings = useSettings('lockSettings');
  const coverText =
    Platform.OS === 'android'
      ? t`The app switcher shows none of your data, and screenshots are blocked.`
      : t`The app switcher shows none of your data.`;
  return (
    <Card title={t`Lock after you leave the app`}>
      <SegmentedControl
        label={t`Lock after you leave the app`}
        options={[
          { value: 0, label: t`Immediately` },
          { value: 60, label: t`After 1 minute` },
        ]}
        value={settings.timeoutSeconds}
        onChange={(timeoutSeconds) => patchLockSettings({ timeoutSeconds })}
      />
      <IconList
        items={[
          { icon: EyeOff, text: coverText },
          { icon: ShieldCheck, text: t`You’re asked again before a backup, an export or deleting everything.` },
        ]}
      />
    </Card>
  );
}

export function LockSettingsScreen(): ReactElement {
  const { t } = useLingui();
  const { isEnabled } = useSettings('lockSettings');
  return (
    <Screen title={t`App lock`}>
      <LockControls />
      {isEnabled && <LockTimeoutCard />}
    </Screen>
  );
}
