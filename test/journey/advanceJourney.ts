import { createTestServices, launchApp } from '@test/renderApp';

import { JOURNEY_STEPS } from './journeySteps';

/** The fakes that the previous test left, and how many steps have run on them. */
let checkpoint = null;

/**
 * Launches the app, runs the steps up to and including `lastStepName`, and returns the fakes. It continues from the
 * previous test when it can, and otherwise starts from a fresh install, so tests can run alone and in any order.
 */
export async function advanceJourney(lastStepName) {
  const stepCount = Object.keys(JOURNEY_STEPS).indexOf(lastStepName) + 1;
  if (stepCount === 0) {
    throw new RangeError(`lastStepName must be a key of JOURNEY_STEPS; received ${lastStepName}`);
  }
  const { services, completedStepCount } =
    checkpoint && checkpoint.completedStepCount <= stepCount
      ? checkpoint
      : { services: await createTestServices({ today: '2027-05-12' }), completedStepCount: 0 };

  // A step that fails must leave no checkpoint.
  checkpoint = null;
  await launchApp(services);
  for (const runStep of Object.values(JOURNEY_STEPS).slice(completedStepCount, stepCount)) {
    await runStep(services);
  }
  checkpoint = { services, completedStepCount: stepCount };
  return services;
}
