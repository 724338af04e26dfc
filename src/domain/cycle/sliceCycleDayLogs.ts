import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import type { Cycle } from './cycleAnalysis';

export function sliceCycleDayLogs(dayLogs: readonly DayLog[], cycle: Cycle, today: LocalDate): DayLog[] {
  return sliceByDateRange(dayLogs, { startDate: cycle.startDate, endDate: cycle.endDate ?? today });
}
