import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { addDays, type DateRange, isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { getFertileWindow } from '@/domain/ovulation/ovulation';

const BEST_DAYS_BEFORE_OVULATION = 2;

// The order of the conception rates in Wilcox 1995, from ovulation −5 to ovulation +1. Rank 1 is the highest.
const RANK_BY_WINDOW_INDEX = [6, 4, 5, 3, 2, 1, 7];

export type FertileDay = { date: LocalDate; rank: number; isBestDay: boolean; hadIntercourse: boolean };

export function getBestDays(ovulationDate: LocalDate): DateRange {
  return { startDate: addDays(ovulationDate, -BEST_DAYS_BEFORE_OVULATION), endDate: ovulationDate };
}

export function listFertileDays(ovulationDate: LocalDate, dayLogs: readonly DayLog[]): FertileDay[] {
  const fertileWindow = getFertileWindow(ovulationDate);
  const bestDays = getBestDays(ovulationDate);
  const windowDayLogs = sliceByDateRange(dayLogs, fertileWindow);
  return RANK_BY_WINDOW_INDEX.map((rank, index) => {
    const date = addDays(fertileWindow.startDate, index);
    const hadIntercourse = windowDayLogs.some((dayLog) => dayLog.date === date && dayLog.hadIntercourse);
    return { date, rank, isBestDay: isDateInRange(date, bestDays), hadIntercourse };
  });
}
