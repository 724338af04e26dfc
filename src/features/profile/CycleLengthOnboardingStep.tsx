import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { DayCountSetting } from './DayCountSetting';

export function CycleLengthOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={header} footer={<Button label={t`Continue`} onPress={onContinue} />}>
      <PageTitle
        title={t`What is usual for you?`}
        description={t`A guess is fine. After two cycles, your own dates take over.`}
      />
      <DayCountSetting field="usualCycleLengthDays" />
      <DayCountSetting field="usualPeriodLengthDays" />
    </Screen>
  );
}
