import type { ReactElement } from 'react';

import { findLatestBirth } from '@/domain/baby/findLatestBirth';
import { useCycleHistory } from '@/storage/cycleHooks';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';

import { BirthForm } from './profile/BirthForm';

/** A stored birth is an earlier answer to this step, which a new answer replaces. */
export function BabyOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const birth = findLatestBirth(useCycleHistory());
  const initialValues = { birthDate: birth?.date, babyCount: birth?.babies.length, babies: birth?.babies };
  return <BirthForm header={header} initialValues={initialValues} onSaved={onContinue} />;
}
