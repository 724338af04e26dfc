import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { DayCountSetting } from './DayCountSetting';
import { DefaultCyclePreview } from './DefaultCyclePreview';

export function CycleLengthOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={header} footer={<Button label={t`Continue`} onPress={onContinue} />}>
      <PageTitle
        title={t`What is usual for you?`}
        description={t`A guess is fine. After two cycles, your own dates take over.`}
      />
      <DefaultCyclePreview />
      <ListGroup>
        <DayCountSetting field="usualCycleLengthDays" />
        <DayCountSetting field="usualPeriodLengthDays" />
      </ListGroup>
    </Screen>
  );
}
