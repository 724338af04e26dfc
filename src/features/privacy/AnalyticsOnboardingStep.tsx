import { useLingui } from '@lingui/react/macro';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/Button';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { PhoneScene } from '@/ui/illustrations/PhoneScene';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { useIsCompact } from '@/ui/useIsCompact';

import { AnalyticsDetails } from './AnalyticsDetails';
import { useSaveAnalyticsConsent } from './useSaveAnalyticsConsent';

/** The switch is saved only by Continue, so skipping this step leaves analytics off. */
export function AnalyticsOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  const isCompact = useIsCompact();
  const saveConsent = useSaveAnalyticsConsent();
  const [isEnabled, setIsEnabled] = useState(true);

  async function submitConsent(): Promise<void> {
    if (await saveConsent(isEnabled)) {
      onContinue();
    }
  }

  // The switch is in the footer, so that Continue is never visible without it.
  return (
    <Screen
      header={header}
      footer={
        <>
          <SwitchRow title={t`Usage statistics`} isOn={isEnabled} onChange={setIsEnabled} />
          <Button label={t`Continue`} onPress={submitConsent} />
        </>
      }
    >
      {!isCompact && <PhoneScene icon={ChartNoAxesColumn} />}
      <PageTitle title={t`Help improve the app?`} description={t`You can change this in Settings at any time.`} />
      <AnalyticsDetails />
    </Screen>
  );
}
