import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildReport } from '@/domain/report/buildReport';

import { buildCycleHistory } from './builders';

const TODAY = '2027-05-12';

/** A report made on 12 May 2027. `tables` are those of `buildCycleHistory`. */
export function buildTestReport({
  range = { startDate: '2026-01-01', endDate: TODAY },
  sections = [],
  kickSessions = [],
  growthMeasurements = [],
  ...tables
} = {}) {
  const history = buildCycleHistory(tables);
  const { cycles } = analyzeCycles(history, TODAY);
  const clock = { today: TODAY, now: Date.parse('2027-05-12T12:00Z'), timeZone: 'UTC' };
  return buildReport({ ...clock, history, cycles, kickSessions, growthMeasurements }, { range, sections });
}
