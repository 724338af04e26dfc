import { generateDayLogs } from './generateDayLogs';
import type { Scenario } from './scenario';

export const REGULAR_CYCLE_LENGTHS = [28, 27, 29, 28, 27, 30, 28, 28];

export function createCycleScenario(cycleLengths: readonly number[], cycleDay: number, detail?: 'flow'): Scenario {
  return ({ today }) => ({ dayLogs: generateDayLogs({ today, cycleLengths, cycleDay, detail }) });
}

const createRegularCycleData = createCycleScenario(REGULAR_CYCLE_LENGTHS, 17);

export const CYCLE_SCENARIOS: Record<string, Scenario> = {
  empty: () => ({}),
  'regular-cycles': createRegularCycleData,
  'first-period': ({ today }) => ({ dayLogs: [{ date: today, flow: 'unspecified' }] }),
  'on-period': createCycleScenario(REGULAR_CYCLE_LENGTHS, 2),
  'period-due': createCycleScenario(REGULAR_CYCLE_LENGTHS, 30),
  'period-late': createCycleScenario(REGULAR_CYCLE_LENGTHS, 41, 'flow'),
  'stale-log': createCycleScenario(REGULAR_CYCLE_LENGTHS, 120, 'flow'),
  'irregular-cycles': createCycleScenario([21, 50, 28, 45, 24, 38], 12),
  'long-cycles': createCycleScenario([35, 75, 34, 90, 36, 110, 35], 20, 'flow'),
  'missed-period': createCycleScenario([28, 28, 56, 28, 28, 28], 17, 'flow'),
};

export function addRegularCycles(scenario: Scenario): Scenario {
  return (context) => ({ ...createRegularCycleData(context), ...scenario(context) });
}
