import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { useProfile } from '@/storage/readHooks';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { ModeChoiceList } from './ModeChoiceList';
import { useSwitchMode } from './useSwitchMode';

export function ModeSwitchSheet({ navigation }: ScreenProps<'ModeSwitch'>): ReactElement {
  const { t } = useLingui();
  const { mode } = useProfile();
  const switchMode = useSwitchMode();
  return (
    <Sheet title={t`Switch mode`}>
      <Text color="textMuted">{t`You can switch at any time. Your history stays.`}</Text>
      <ModeChoiceList onChange={(nextMode) => (nextMode === mode ? navigation.goBack() : switchMode(nextMode))} />
    </Sheet>
  );
}
