import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';

export function HistoryRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={History}
      tone="neutral"
      title={t`Method history`}
      onPress={() => navigation.navigate('ContraceptionHistory')}
    />
  );
}
