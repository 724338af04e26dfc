import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isInterruptedCycle } from '@/domain/cycle/cyclePredicates';
import { sliceCycleDayLogs } from '@/domain/cycle/sliceCycleDayLogs';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import {
  findTemperatureRise,
  hasValidReading,
  MAXIMUM_RISE_SPAN_DAYS,
  MINIMUM_READING_COUNT,
  type TemperatureRise,
} from '@/domain/ovulation/findTemperatureRise';

export type TemperatureSummary =
  | { status: 'risen'; rise: TemperatureRise }
  | { status: 'needsReadings'; missingReadingCount: number }
  | { status: 'awaitingRise' | 'tooFewReadings' | 'noRise' | 'hormones' | 'paused' };

/** `missingReadingCount` is a lower bound, and leaves out readings too old to be part of a future rise. */
export function describeTemperatures(dayLogs: readonly DayLog[], cycle: Cycle, today: LocalDate): TemperatureSummary {
  if (cycle.endDate === null && isInterruptedCycle(cycle)) {
    return { status: 'paused' };
  }
  if (cycle.exclusionReason === 'hormones') {
    return { status: 'hormones' };
  }
  const readings = sliceCycleDayLogs(dayLogs, cycle, today).filter(hasValidReading);
  const rise = findTemperatureRise(readings);
  if (rise) {
    return { status: 'risen', rise };
  }
  if (cycle.endDate !== null) {
    return { status: readings.length < MINIMUM_READING_COUNT ? 'tooFewReadings' : 'noRise' };
  }
  const expiryDate = addDays(today, -MAXIMUM_RISE_SPAN_DAYS);
  const missingReadingCount = MINIMUM_READING_COUNT - readings.filter(({ date }) => date > expiryDate).length;
  return missingReadingCount > 0 ? { status: 'needsReadings', missingReadingCount } : { status: 'awaitingRise' };
}
