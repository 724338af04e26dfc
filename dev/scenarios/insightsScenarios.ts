import type { Scenario } from './scenario';

export const INSIGHTS_SCENARIOS: Record<string, Scenario> = {};
