import type { ReactElement } from 'react';

/** A step renders a `Screen` with `header`, saves its own answer and then calls `onContinue`. */
export type OnboardingStepProps = { header: ReactElement; onContinue: () => void };
