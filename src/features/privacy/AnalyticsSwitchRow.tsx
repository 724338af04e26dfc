import { useLingui } from '@lingui/react/macro';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { useSettings } from '@/storage/readHooks';
import { SwitchRow } from '@/ui/forms/SwitchRow';

import { useSaveAnalyticsConsent } from './useSaveAnalyticsConsent';

export function AnalyticsSwitchRow(): ReactElement {
  const { t } = useLingui();
  const { isEnabled } = useSettings('analyticsSettings');
  const saveConsent = useSaveAnalyticsConsent();
  return (
    <SwitchRow
      icon={ChartNoAxesColumn}
      title={t`Usage statistics`}
      subtitle={t`Never includes what you log`}
      isOn={isEnabled}
      onChange={saveConsent}
    />
  );
}
