import { addDays, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import { findTemperatureRise } from './findTemperatureRise';
import type { Ovulation } from './ovulation';

export const OBSERVED_OVULATION_MARGIN_DAYS = 2;

// One untested day does not end a run of positive tests.
const MAXIMUM_TEST_INTERVAL_DAYS = 2;

function findTemperatureOvulation(cycleDayLogs: readonly DayLog[]): Ovulation | null {
  const rise = findTemperatureRise(cycleDayLogs);
  return rise && { date: addDays(rise.firstHighDate, -1), evidence: 'temperature' };
}

/** One ovulation per run of positive tests, oldest first. */
function listTestOvulations(cycleDayLogs: readonly DayLog[]): Ovulation[] {
  const ovulations: Ovulation[] = [];
  let previousPositiveDate: LocalDate | null = null;
  for (const { date, ovulationTest } of cycleDayLogs) {
    if (ovulationTest === 'negative') {
      previousPositiveDate = null;
    } else if (ovulationTest === 'positive') {
      if (!previousPositiveDate || getDaysBetween(previousPositiveDate, date) > MAXIMUM_TEST_INTERVAL_DAYS) {
        ovulations.push({ date: addDays(date, 1), evidence: 'ovulationTest' });
      }
      previousPositiveDate = date;
    }
  }
  return ovulations;
}

export function observeCompletedCycleOvulation(cycleDayLogs: readonly DayLog[]): Ovulation | null {
  return findTemperatureOvulation(cycleDayLogs) ?? listTestOvulations(cycleDayLogs).at(-1) ?? null;
}

/**
 * Ignores a run of tests that starts once the period is late, because pregnancy can turn an ovulation test positive.
 * `calendarLastDueDate` is the end of the margin of the calendar-based prediction.
 */
export function observeCurrentCycleOvulation(
  cycleDayLogs: readonly DayLog[],
  calendarLastDueDate: LocalDate,
  lutealLengthDays: number,
): Ovulation | null {
  let testOvulation: Ovulation | null = null;
  let lastDueDate = calendarLastDueDate;
  for (const ovulation of listTestOvulations(cycleDayLogs)) {
    const firstPositiveDate = addDays(ovulation.date, -1);
    if (firstPositiveDate <= lastDueDate) {
      testOvulation = ovulation;
      lastDueDate = addDays(ovulation.date, lutealLengthDays + OBSERVED_OVULATION_MARGIN_DAYS);
    }
  }
  return findTemperatureOvulation(cycleDayLogs) ?? testOvulation;
}
