import type { Scenario } from './scenario';

export const PREMIUM_SCENARIOS: Record<string, Scenario> = {};
