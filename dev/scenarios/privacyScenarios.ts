import type { Scenario } from './scenario';

export const PRIVACY_SCENARIOS: Record<string, Scenario> = {};
