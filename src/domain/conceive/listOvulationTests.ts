import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { findCycle } from '@/domain/cycle/describeDay';
import type { LocalDate } from '@/domain/dates/localDate';
import type { DayLog, TestResult } from '@/domain/dayLog/dayLog';

/** `cycle` is absent for a test dated before the first logged period. */
export type OvulationTest = { date: LocalDate; result: TestResult; cycle: Cycle | undefined };

/** Newest first. */
export function listOvulationTests(dayLogs: readonly DayLog[], cycles: readonly Cycle[]): OvulationTest[] {
  const tests: OvulationTest[] = [];
  for (const { date, ovulationTest } of dayLogs) {
    if (ovulationTest) {
      tests.push({ date, result: ovulationTest, cycle: findCycle(cycles, date) });
    }
  }
  return tests.reverse();
}
