import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { isContraceptionExcluded } from '@/domain/modes/planModeSwitch';
import type { Mode } from '@/domain/profile/profile';
import { type Change, deleteRecord, patchSettings } from '@/storage/changes';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { ModeChoiceList } from './ModeChoiceList';

/**
 * Saves `mode` and deletes the answers to the steps that it does not have, which would otherwise pause predictions or
 * send reminders. Until onboarding ends, only those steps write these tables.
 */
function listModeChanges({ pregnancies, babies, contraceptionCourses }: CycleHistory, mode: Mode): Change[] {
  const changes = [patchSettings('profile', { mode })];
  if (mode !== 'pregnancy') {
    changes.push(...pregnancies.map(({ id }) => deleteRecord('pregnancies', id)));
  }
  if (mode !== 'postpartum') {
    changes.push(...babies.map(({ id }) => deleteRecord('babies', id)));
    changes.push(patchSettings('profile', { reportedBirthDate: undefined }));
  }
  if (isContraceptionExcluded(mode)) {
    changes.push(...contraceptionCourses.map(({ id }) => deleteRecord('contraceptionCourses', id)));
  }
  return changes;
}

export function ModeOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  const history = useCycleHistory();
  const saveChanges = useSaveChanges();
  return (
    <Screen header={header} footer={<Button label={t`Continue`} onPress={onContinue} />}>
      <PageTitle title={t`What brings you here?`} description={t`You can switch at any time. Your history stays.`} />
      <ModeChoiceList onChange={(mode) => saveChanges(listModeChanges(history, mode))} />
    </Screen>
  );
}
