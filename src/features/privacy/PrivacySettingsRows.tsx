import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { formatOnOff } from '@/i18n/formatOnOff';
import { useProfile } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

import { AnalyticsSwitchRow } from './AnalyticsSwitchRow';

export function PrivacySettingsRows(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { isDiscreet } = useProfile();
  return (
    <>
      <ListRow
        icon={EyeOff}
        title={t`Discreet mode`}
        value={formatOnOff(i18n, isDiscreet)}
        onPress={() => navigation.navigate('DiscreetMode')}
      />
      <AnalyticsSwitchRow />
      <ListRow
        icon={ShieldCheck}
        title={t`Your privacy`}
        subtitle={t`What stays on this phone, and what can leave`}
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );
}
