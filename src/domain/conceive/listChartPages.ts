import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { addDays, getRangeStartingOn, type DateRange, type LocalDate } from '@/domain/dates/localDate';

const MINIMUM_CURRENT_PAGE_DAYS = 16;
const MAXIMUM_PAGE_DAYS = 40;
// Consecutive pages overlap by at least 10 days, so that a rise appears together with its baseline.
const PAGE_STEP_DAYS = 30;

export type ChartPage = { cycle: Cycle; range: DateRange };

function listCyclePages(cycle: Cycle, today: LocalDate): ChartPage[] {
  const dayCount = cycle.lengthDays ?? Math.max(MINIMUM_CURRENT_PAGE_DAYS, getCycleDay(cycle.startDate, today));
  const pageDayCount = Math.min(dayCount, MAXIMUM_PAGE_DAYS);
  const lastOffsetDays = dayCount - pageDayCount;
  return Array.from({ length: Math.ceil(lastOffsetDays / PAGE_STEP_DAYS) + 1 }, (_, pageIndex) => {
    const startDate = addDays(cycle.startDate, Math.min(pageIndex * PAGE_STEP_DAYS, lastOffsetDays));
    return { cycle, range: getRangeStartingOn(startDate, pageDayCount) };
  });
}

/** One temperature chart per cycle, oldest first. A cycle too long for a phone's width has several. */
export function listChartPages(cycles: readonly Cycle[], today: LocalDate): ChartPage[] {
  return cycles.flatMap((cycle) => listCyclePages(cycle, today));
}
