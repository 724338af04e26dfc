import { BABY_SCENARIOS } from './babyScenarios';
import { CONTRACEPTION_SCENARIOS } from './contraceptionScenarios';
import { CYCLE_SCENARIOS } from './cycleScenarios';
import { INSIGHTS_SCENARIOS } from './insightsScenarios';
import { LIFE_STAGE_SCENARIOS } from './lifeStageScenarios';
import { PREGNANCY_SCENARIOS } from './pregnancyScenarios';
import { PREMIUM_SCENARIOS } from './premiumScenarios';
import { PRIVACY_SCENARIOS } from './privacyScenarios';
import type { Scenario } from './scenario';
import { TEN_YEAR_SCENARIOS } from './tenYearScenarios';

const SCENARIOS: Record<string, Scenario> = {
  ...CYCLE_SCENARIOS,
  ...INSIGHTS_SCENARIOS,
  ...CONTRACEPTION_SCENARIOS,
  ...LIFE_STAGE_SCENARIOS,
  ...PREGNANCY_SCENARIOS,
  ...BABY_SCENARIOS,
  ...PRIVACY_SCENARIOS,
  ...PREMIUM_SCENARIOS,
  ...TEN_YEAR_SCENARIOS,
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(`scenario must be one of ${SCENARIO_NAMES.join(', ')}; received ${name}`);
  }
  return scenario;
}
