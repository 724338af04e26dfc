import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/ui/forms/SwitchRow';

export function DiscreetModeRow(props: { isOn: boolean; onChange: (isOn: boolean) => unknown }): ReactElement {
  const { t } = useLingui();
  return <SwitchRow icon={EyeOff} title={t`Discreet mode`} subtitle={t`Neutral words outside the app`} {...props} />;
}
