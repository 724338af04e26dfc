import type { LocalDate } from '@/domain/dates/localDate';

import { hasBleedingOrSpotting, type DayLog } from './dayLog';

export function findLastFlowDate(dayLogs: readonly DayLog[], today: LocalDate): LocalDate | undefined {
  return dayLogs.findLast((dayLog) => hasBleedingOrSpotting(dayLog) && dayLog.date <= today)?.date;
}
