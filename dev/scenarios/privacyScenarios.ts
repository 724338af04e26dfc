import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';

import { addRegularCycles } from './cycleScenarios';
import type { Scenario } from './scenario';
import { computeFakePinHash } from '../fakes/FakeAuthenticator';

export const SAMPLE_PIN = '246810';

const SAMPLE_SALT = 'sample-salt';

export const PRIVACY_SCENARIOS: Record<string, Scenario> = {
  'device-lock': addRegularCycles(() => ({ lockSettings: { isEnabled: true } })),
  'pin-lock': addRegularCycles(() => ({
    lockSettings: {
      isEnabled: true,
      pin: { salt: SAMPLE_SALT, hash: computeFakePinHash(SAMPLE_PIN, SAMPLE_SALT) },
      allowsBiometricsWithPin: false,
    },
  })),
  'backup-overdue': addRegularCycles(({ now }) => ({
    backupStatus: { lastBackupAt: now - 45 * MILLISECONDS_PER_DAY, firstChangeAt: now - 44 * MILLISECONDS_PER_DAY },
  })),
  'analytics-on': addRegularCycles(() => ({
    analyticsSettings: { isEnabled: true, installId: '3f2b8c1e-7a54-4d09-b6e3-91c0d5a7e842' },
  })),
};
