import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { Screen } from '@/ui/screen/Screen';

import { PregnancyFields } from './PregnancyFields';
import { usePregnancyForm } from './usePregnancyForm';

export function PregnancyOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  const form = usePregnancyForm();

  async function submitForm(): Promise<void> {
    if (await form.savePregnancy()) {
      onContinue();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label={t`Continue`} onPress={submitForm} />
          <Button label={t`I’ll add this later`} variant="text" onPress={onContinue} />
        </>
      }
    >
      <PregnancyFields form={form} />
    </Screen>
  );
}
