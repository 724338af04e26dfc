import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { Screen } from '@/ui/screen/Screen';

import { PregnancyFields } from './PregnancyFields';
import { usePregnancyForm } from './usePregnancyForm';

export function PregnancySetupScreen(): ReactElement {
  const { t } = useLingui();
  const form = usePregnancyForm();
  const closeScreen = useDiscardGuard(form.hasChanges);

  async function submitForm(): Promise<void> {
    if (await form.savePregnancy()) {
      closeScreen();
    }
  }

  return (
    <Screen title={t`Pregnancy`} footer={<Button label={t`Save`} onPress={submitForm} />}>
      <PregnancyFields form={form} />
    </Screen>
  );
}
