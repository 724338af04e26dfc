import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import type { Profile } from '@/domain/profile/profile';
import { useProfile } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { useOptionPicker } from '@/ui/dialogs/useOptionPicker';
import type { Option } from '@/ui/forms/option';
import { ListRow } from '@/ui/ListRow';

import { useLanguagePicker } from './useLanguagePicker';

export function CycleSettingsRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Droplet}
      tone="period"
      title={t`Cycle defaults`}
      subtitle={t`Usual lengths and fertile days`}
      onPress={() => navigation.navigate('CycleSettings')}
    />
  );
}

function AppearanceRow(): ReactElement {
  const { t } = useLingui();
  const currentAppearance = useProfile().appearance;
  const pickOption = useOptionPicker();
  const patchProfile = usePatchSettings('profile');
  const options: Option<Profile['appearance']>[] = [
    { value: 'system', label: t({ message: 'Automatic', context: 'appearance' }), icon: SunMoon },
    { value: 'light', label: t({ message: 'Light', context: 'appearance' }), icon: Sun },
    { value: 'dark', label: t({ message: 'Dark', context: 'appearance' }), icon: Moon },
  ];

  async function pickAppearance(): Promise<void> {
    const appearance = await pickOption({ title: t`Appearance`, options, value: currentAppearance });
    if (appearance !== undefined) {
      await patchProfile({ appearance });
    }
  }
  return (
    <ListRow
      icon={SunMoon}
      tone="warning"
      title={t`Appearance`}
      value={options.find((option) => option.value === currentAppearance)?.label}
      onPress={pickAppearance}
    />
  );
}

export function DisplaySettingsRows(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { languageName, pickLanguage } = useLanguagePicker();
  return (
    <>
      <AppearanceRow />
      <ListRow icon={Languages} tone="warning" title={t`Language`} value={languageName} onPress={pickLanguage} />
      <ListRow
        icon={Ruler}
        tone="warning"
        title={t`Units and formats`}
        onPress={() => navigation.navigate('RegionalSettings')}
      />
    </>
  );
}

export function DisclaimerSettingsRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Info}
      tone="neutral"
      title={t`Medical disclaimer`}
      onPress={() => navigation.navigate('Disclaimer')}
    />
  );
}
