import type { ComponentType, ReactElement } from 'react';

import type { Mode } from '@/domain/profile/profile';
import { BabyOnboardingStep } from '@/features/baby/BabyOnboardingStep';
import { ContraceptionOnboardingStep } from '@/features/contraception/ContraceptionOnboardingStep';
import { LockOnboardingStep } from '@/features/lock/LockOnboardingStep';
import { ModeOnboardingStep } from '@/features/modes/ModeOnboardingStep';
import { PregnancyOnboardingStep } from '@/features/pregnancy/PregnancyOnboardingStep';
import { AnalyticsOnboardingStep } from '@/features/privacy/AnalyticsOnboardingStep';
import { CycleLengthOnboardingStep } from '@/features/profile/CycleLengthOnboardingStep';
import { DisclaimerOnboardingStep } from '@/features/profile/Disclaimer';
import { LastPeriodOnboardingStep } from '@/features/profile/LastPeriodOnboardingStep';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { patchSettings } from '@/storage/changes';
import { useProfile } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';

import { OnboardingHeader } from './OnboardingHeader';

type Step = ComponentType<OnboardingStepProps>;

const FIRST_STEPS: Step[] = [DisclaimerOnboardingStep, ModeOnboardingStep];
const LAST_STEPS: Step[] = [LockOnboardingStep, AnalyticsOnboardingStep];

const STEPS_BY_MODE: Record<Mode, Step[]> = {
  cycle: [
    ...FIRST_STEPS,
    LastPeriodOnboardingStep,
    CycleLengthOnboardingStep,
    ContraceptionOnboardingStep,
    ...LAST_STEPS,
  ],
  conceive: [...FIRST_STEPS, LastPeriodOnboardingStep, CycleLengthOnboardingStep, ...LAST_STEPS],
  pregnancy: [...FIRST_STEPS, PregnancyOnboardingStep, ...LAST_STEPS],
  postpartum: [...FIRST_STEPS, BabyOnboardingStep, ContraceptionOnboardingStep, ...LAST_STEPS],
  perimenopause: [...FIRST_STEPS, LastPeriodOnboardingStep, ContraceptionOnboardingStep, ...LAST_STEPS],
};

/** Each step is its own route, so the system's back gesture returns to the previous step. */
export function OnboardingScreen({ route, navigation }: ScreenProps<'Onboarding'>): ReactElement | null {
  const saveChanges = useSaveChanges();
  const steps = STEPS_BY_MODE[useProfile().mode];
  const { stepIndex } = route.params;
  const CurrentStep = steps[stepIndex];

  function finishOnboarding(): void {
    void saveChanges([patchSettings('profile', { isOnboarded: true })]);
  }

  function showNextStep(): void {
    if (stepIndex === steps.length - 1) {
      finishOnboarding();
    } else if (navigation.isFocused()) {
      navigation.push('Onboarding', { stepIndex: stepIndex + 1 });
    }
  }

  // The disclaimer is the first step and has no Skip, so it is always shown.
  const header = (
    <OnboardingHeader
      stepNumber={stepIndex + 1}
      stepCount={steps.length}
      onBack={() => navigation.goBack()}
      onSkip={stepIndex > 0 ? finishOnboarding : undefined}
    />
  );
  return CurrentStep ? <CurrentStep header={header} onContinue={showNextStep} /> : null;
}
