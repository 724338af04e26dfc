import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { Screen } from '@/ui/screen/Screen';

import { LockControls } from './LockControls';

export function LockOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={header} footer={<Button label={t`Continue`} onPress={onContinue} />}>
      <LockControls />
    </Screen>
  );
}
