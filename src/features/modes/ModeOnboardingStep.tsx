import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { ModeChoiceList } from './ModeChoiceList';

export function ModeOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  const patchProfile = usePatchSettings('profile');
  return (
    <Screen header={header} footer={<Button label={t`Continue`} onPress={onContinue} />}>
      <PageTitle title={t`What brings you here?`} description={t`You can switch at any time. Your history stays.`} />
      <ModeChoiceList onChange={(mode) => patchProfile({ mode })} />
    </Screen>
  );
}
