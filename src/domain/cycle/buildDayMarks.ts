import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { findActiveCourse } from '@/domain/contraception/findActiveCourse';
import { getPackDay } from '@/domain/contraception/packSchedule';
import {
  addDays,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  listDates,
  type LocalDate,
} from '@/domain/dates/localDate';
import { hasBleedingOrSpotting } from '@/domain/dayLog/dayLog';

import type { Cycle, CycleHistory, Prediction } from './cycleAnalysis';
import { isWithdrawalBleed } from './describeDay';

/** `bleeding` is spotting or bleeding outside a period. `margin` is within the margin of a predicted period. */
export type DayMark =
  'period' | 'withdrawalBleed' | 'bleeding' | 'predicted' | 'ovulation' | 'fertile' | 'margin' | 'hormoneDay';

type DayMarksInput = {
  history: Pick<CycleHistory, 'dayLogs' | 'contraceptionCourses'>;
  cycles: readonly Cycle[];
  predictions: readonly Prediction[];
  range: DateRange;
};

/** One mark per marked date of `range`. Marks are applied in ascending order of precedence. */
export function buildDayMarks({ history, cycles, predictions, range }: DayMarksInput): Map<LocalDate, DayMark> {
  const marks = new Map<LocalDate, DayMark>();
  function markDates(startDate: LocalDate, endDate: LocalDate, mark: DayMark): void {
    if (startDate <= range.endDate && endDate >= range.startDate) {
      listDates({
        startDate: getLaterDate(startDate, range.startDate),
        endDate: getEarlierDate(endDate, range.endDate),
      }).forEach((date) => marks.set(date, mark));
    }
  }

  for (const { startDate, endDate, marginDays } of predictions.filter((prediction) => !prediction.isRoughGuess)) {
    markDates(addDays(startDate, -marginDays), addDays(endDate, marginDays), 'margin');
  }
  for (const date of history.contraceptionCourses.length > 0 ? listDates(range) : []) {
    const course = findActiveCourse(history.contraceptionCourses, date);
    if (course && getPackDay(course, date)?.isBreak === false) {
      marks.set(date, 'hormoneDay');
    }
  }
  for (const { fertileWindow, ovulation } of [...cycles, ...predictions]) {
    if (fertileWindow && ovulation) {
      markDates(fertileWindow.startDate, fertileWindow.endDate, 'fertile');
      markDates(ovulation.date, ovulation.date, 'ovulation');
    }
  }
  predictions.forEach(({ startDate, endDate }) => markDates(startDate, endDate, 'predicted'));
  cycles.forEach(({ period }) => markDates(period.lastBleedingDate, period.expectedEndDate, 'predicted'));
  sliceByDateRange(history.dayLogs, range)
    .filter(hasBleedingOrSpotting)
    .forEach(({ date }) => marks.set(date, 'bleeding'));
  for (const cycle of cycles) {
    const mark = isWithdrawalBleed(cycle, history.contraceptionCourses) ? 'withdrawalBleed' : 'period';
    markDates(cycle.startDate, cycle.period.lastBleedingDate, mark);
  }
  return marks;
}
