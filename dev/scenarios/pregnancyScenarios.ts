import type { Scenario } from './scenario';

export const PREGNANCY_SCENARIOS: Record<string, Scenario> = {};
