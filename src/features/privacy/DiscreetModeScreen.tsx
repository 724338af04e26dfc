import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactElement } from 'react';

import { getBackupFileName } from '@/domain/privacy/backupRules';
import { useToday } from '@/services/TodayProvider';
import { useProfile } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { ListRow } from '@/ui/ListRow';
import { DiscreetPreview } from '@/ui/reminders/DiscreetPreview';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function DiscreetModeScreen(): ReactElement {
  const { t } = useLingui();
  const { isDiscreet } = useProfile();
  const patchProfile = usePatchSettings('profile');
  const today = useToday();
  return (
    <Screen title={t`Discreet mode`}>
      <PageTitle
        title={t`Give nothing away`}
        description={t`Notifications, calendar events and file names use neutral words.`}
      />
      <SwitchRow
        icon={EyeOff}
        title={t`Discreet mode`}
        isOn={isDiscreet}
        onChange={(isOn) => patchProfile({ isDiscreet: isOn })}
      />
      <Section title={t`What others would see`}>
        <DiscreetPreview isDiscreet={isDiscreet} />
        <ListRow icon={FileLock} tone="neutral" title={t`File name`} subtitle={getBackupFileName(today, isDiscreet)} />
      </Section>
      <Text variant="caption" color="textMuted">
        {t`Notifications always show the app’s name and icon. Neither says what the app is for.`}
      </Text>
    </Screen>
  );
}
