import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';

export function DeleteDataSettingsRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListRow icon={Trash} tone="period" title={t`Delete all data`} onPress={() => navigation.navigate('DeleteData')} />
  );
}
