import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import { formatOnOff } from '@/i18n/formatOnOff';
import { useSettings } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

export function CalendarSyncSettingsRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { isEnabled, problem } = useSettings('calendarLink');
  return (
    <ListRow
      icon={CalendarSync}
      tone={problem ? 'warning' : 'accent'}
      title={t`Calendar sync`}
      value={formatOnOff(i18n, isEnabled)}
      subtitle={problem && t`Needs your attention`}
      onPress={() => navigation.navigate('CalendarSync')}
    />
  );
}
