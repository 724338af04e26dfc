import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';

export function TransferSettingsRows(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon={Download}
        tone="fertile"
        title={t`Import from another app`}
        subtitle={t`Clue, Flo, Apple Health, drip or a spreadsheet`}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon={FileSpreadsheet}
        tone="fertile"
        title={t`Export as a spreadsheet`}
        onPress={() => navigation.navigate('Export')}
      />
    </>
  );
}
