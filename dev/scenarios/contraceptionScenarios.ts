import type { Scenario } from './scenario';

export const CONTRACEPTION_SCENARIOS: Record<string, Scenario> = {};
