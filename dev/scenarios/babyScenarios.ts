import type { Scenario } from './scenario';

export const BABY_SCENARIOS: Record<string, Scenario> = {};
