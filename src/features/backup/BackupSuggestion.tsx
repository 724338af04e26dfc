import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { isBackupSuggested } from '@/domain/privacy/backupRules';
import { useNow } from '@/services/useNow';
import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function BackupSuggestion(): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const backupStatus = useSettings('backupStatus');
  const patchBackupStatus = usePatchSettings('backupStatus');
  const now = useNow(MILLISECONDS_PER_HOUR);
  if (!isBackupSuggested(backupStatus, now)) {
    return null;
  }
  return (
    <Notice
      icon={Archive}
      title={t`Time for a backup?`}
      message={t`Your recent entries exist only on this phone. A backup keeps them safe if it’s lost.`}
      onDismiss={() => patchBackupStatus({ suggestionDismissedAt: now })}
    >
      <Button label={t`Make a backup`} variant="outline" size="small" onPress={() => navigation.navigate('Backup')} />
    </Notice>
  );
}
