import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { formatOnOff } from '@/i18n/formatOnOff';
import { useSettings } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

import { useDeviceCredential } from './useDeviceCredential';

export function LockSettingsRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { isEnabled, pin } = useSettings('lockSettings');
  const hasCredential = useDeviceCredential() !== 'none' || pin !== undefined;
  return (
    <ListRow
      icon={LockKeyhole}
      title={t`App lock`}
      value={isEnabled && !hasCredential ? t`Needs a PIN` : formatOnOff(i18n, isEnabled)}
      onPress={() => navigation.navigate('LockSettings')}
    />
  );
}
