import type { Scenario } from './scenario';

export const LIFE_STAGE_SCENARIOS: Record<string, Scenario> = {};
