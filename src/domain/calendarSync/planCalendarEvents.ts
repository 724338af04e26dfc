import type { Prediction } from '@/domain/cycle/cycleAnalysis';
import type { DateRange, LocalDate } from '@/domain/dates/localDate';

export type PlannedEvent = DateRange &
  ({ type: 'period' | 'withdrawalBleed'; marginDays: number } | { type: 'fertileWindow' });

type CalendarPlanInput = {
  /** Only those that the user's entitlement allows the app to show. */
  predictions: readonly Prediction[];
  isOnHormones: boolean;
  includesFertileWindows: boolean;
  today: LocalDate;
};

/** The events that the dedicated calendar should hold. Events that ended before `today` are left out. */
export function planCalendarEvents(input: CalendarPlanInput): PlannedEvent[] {
  const { predictions, isOnHormones, includesFertileWindows, today } = input;
  return predictions
    .flatMap(({ startDate, endDate, marginDays, fertileWindow }): PlannedEvent[] => {
      const bleed: PlannedEvent = { type: isOnHormones ? 'withdrawalBleed' : 'period', startDate, endDate, marginDays };
      return includesFertileWindows && fertileWindow ? [{ type: 'fertileWindow', ...fertileWindow }, bleed] : [bleed];
    })
    .filter((event) => event.endDate >= today);
}
