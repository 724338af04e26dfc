import { addDays } from '@/domain/dates/localDate';

import { BABY_SCENARIOS } from './babyScenarios';
import { createCourseScenario } from './contraceptionScenarios';
import { generateYearsOfDayLogs, replaceFlows } from './generateDayLogs';
import { LIFE_STAGE_SCENARIOS } from './lifeStageScenarios';
import { PREGNANCY_SCENARIOS } from './pregnancyScenarios';
import type { SampleData, Scenario, ScenarioContext } from './scenario';

const YEAR_COUNT = 10;
// The generated logs end on day 20 of a 28-day cycle.
const DAYS_UNTIL_NEXT_PERIOD = 9;
// A pregnancy of 280 days and a baby of 365 days.
const DAYS_SINCE_LAST_PERIOD_BEFORE_BABY = 645;

/** Adds ten years of day logs before the first one of `scenario`, or before `unloggedDayCount` days if it has none. */
function prependTenYears(scenario: Scenario, unloggedDayCount = 0): Scenario {
  return (context) => {
    const { dayLogs = [], ...data } = scenario(context);
    const firstDate = dayLogs[0]?.date ?? addDays(context.today, -unloggedDayCount);
    const earlierDayLogs = generateYearsOfDayLogs(addDays(firstDate, -DAYS_UNTIL_NEXT_PERIOD), YEAR_COUNT);
    return { ...data, dayLogs: [...earlierDayLogs, ...dayLogs] };
  };
}

function buildPillData(context: ScenarioContext): SampleData {
  const data = createCourseScenario([{ method: 'pill', ageDays: YEAR_COUNT * 365 }])(context);
  return { ...data, dayLogs: replaceFlows(generateYearsOfDayLogs(context.today, YEAR_COUNT), data.dayLogs ?? []) };
}

export const TEN_YEAR_SCENARIOS: Record<string, Scenario> = {
  'ten-years': ({ today }) => ({ dayLogs: generateYearsOfDayLogs(today, YEAR_COUNT) }),
  'ten-years-pill': buildPillData,
  'ten-years-conceive': prependTenYears(LIFE_STAGE_SCENARIOS.conceive as Scenario),
  'ten-years-pregnancy': prependTenYears(PREGNANCY_SCENARIOS['pregnancy-term'] as Scenario),
  'ten-years-baby': prependTenYears(BABY_SCENARIOS['baby-year'] as Scenario, DAYS_SINCE_LAST_PERIOD_BEFORE_BABY),
  'ten-years-perimenopause': prependTenYears(LIFE_STAGE_SCENARIOS.perimenopause as Scenario),
};
