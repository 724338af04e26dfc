import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { joinLabels } from '@/i18n/joinLabels';
import { useProfile } from '@/storage/readHooks';
import { Button } from '@/ui/Button';

import { MODE_DEFINITIONS } from './modeDefinitions';

export function ModeChip(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const modeName = i18n._(MODE_DEFINITIONS[useProfile().mode].name);
  return (
    <Button
      label={modeName}
      spokenLabel={joinLabels(t`Switch mode`, modeName)}
      trailingIcon={ChevronDown}
      variant="outline"
      size="small"
      onPress={() => navigation.navigate('ModeSwitch')}
    />
  );
}
