import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfile } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

import { MODE_DEFINITIONS } from './modeDefinitions';

export function ModeSettingsRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { name, icon, tone } = MODE_DEFINITIONS[useProfile().mode];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t`Mode`}
      value={i18n._(name)}
      onPress={() => navigation.navigate('ModeSwitch')}
    />
  );
}
