import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { useProfile } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { ListGroup } from '@/ui/ListGroup';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { DayCountSetting } from './DayCountSetting';
import { DefaultCyclePreview } from './DefaultCyclePreview';

export function CycleSettingsScreen(): ReactElement {
  const { t } = useLingui();
  const { isFertileWindowHidden } = useProfile();
  const patchProfile = usePatchSettings('profile');
  return (
    <Screen title={t`Cycle defaults`}>
      <Text color="textMuted">{t`A guess is fine. After two cycles, your own dates take over.`}</Text>
      <DefaultCyclePreview />
      <ListGroup>
        <DayCountSetting field="usualCycleLengthDays" />
        <DayCountSetting field="usualPeriodLengthDays" />
        <DayCountSetting field="lutealLengthDays" />
      </ListGroup>
      <SwitchRow
        icon={EyeOff}
        tone="fertile"
        title={t`Hide fertile days`}
        subtitle={t`On the wheel, the calendar and everywhere else`}
        isOn={isFertileWindowHidden}
        onChange={(isOn) => patchProfile({ isFertileWindowHidden: isOn })}
      />
    </Screen>
  );
}
