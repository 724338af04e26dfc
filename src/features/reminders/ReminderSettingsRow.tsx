import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useSettings } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

export function ReminderSettingsRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { problem } = useSettings('reminderState');
  return (
    <ListRow
      icon={Bell}
      tone={problem ? 'warning' : 'accent'}
      title={t`Reminders`}
      subtitle={problem && t`Needs your attention`}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
