import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';

import { useActiveThemeId, useThemeAccess } from './themeHooks';
import { describeThemeAccess, THEME_NAMES } from './themeLabels';

export function ThemeSettingsRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const themeId = useActiveThemeId();
  const access = useThemeAccess(themeId);
  return (
    <ListRow
      icon={Palette}
      tone="warning"
      title={t`Theme`}
      value={i18n._(THEME_NAMES[themeId])}
      subtitle={describeThemeAccess(i18n, access)}
      onPress={() => navigation.navigate('Themes')}
    />
  );
}
