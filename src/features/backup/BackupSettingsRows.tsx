import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';

import { toLocalDate } from '@/domain/dates/instant';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone } from '@/services/TodayProvider';
import { useSettings } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

export function BackupSettingsRows(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const timeZone = useTimeZone();
  const { lastBackupAt } = useSettings('backupStatus');
  const date = lastBackupAt === undefined ? null : formatDate(toLocalDate(lastBackupAt, timeZone), 'longWithYear');
  return (
    <>
      <ListRow
        icon={Archive}
        tone="fertile"
        title={t`Make a backup`}
        subtitle={date === null ? t`No backup from this phone yet` : t`Last backup: ${date}`}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={ArchiveRestore}
        tone="fertile"
        title={t`Restore a backup`}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
}
