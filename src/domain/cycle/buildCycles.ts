import { areRangesOverlapping, fromEpochDay } from '@/domain/dates/localDate';

import type { Cycle } from './cycleAnalysis';
import { type CycleAnnotation, matchAnnotations } from './cycleAnnotation';
import type { LoggedPeriod } from './detectPeriods';
import { type Interruption, OPEN_END_DATE } from './listInterruptions';
import { describePeriod } from './periodLength';

type BuildCyclesInput = {
  periods: readonly LoggedPeriod[];
  annotations: readonly CycleAnnotation[];
  interruptions: readonly Interruption[];
  usualPeriodLengthDays: number;
  todayEpochDay: number;
};

/** Builds one cycle per period, before any exclusion by length and without ovulation. */
export function buildCycles(input: BuildCyclesInput): Cycle[] {
  const { periods, annotations, interruptions, usualPeriodLengthDays, todayEpochDay } = input;
  const startDates = periods.map((period) => period.startDate);
  const annotationByStartDate = matchAnnotations(startDates, annotations);
  return periods.map((period, index): Cycle => {
    const { startDate } = period;
    const nextPeriod = periods[index + 1];
    const endDate = nextPeriod ? fromEpochDay(nextPeriod.startDay - 1) : null;
    const range = { startDate, endDate: endDate ?? OPEN_END_DATE };
    const interruption = interruptions.find((candidate) => areRangesOverlapping(candidate, range));
    const annotation = annotationByStartDate.get(startDate) ?? { date: startDate };
    return {
      startDate,
      endDate,
      lengthDays: nextPeriod ? nextPeriod.startDay - period.startDay : null,
      period: describePeriod(period, usualPeriodLengthDays, todayEpochDay, nextPeriod?.startDay),
      exclusionReason: interruption?.type ?? (annotation.inclusion === 'excluded' ? 'excludedByUser' : null),
      annotation,
      ovulation: null,
      fertileWindow: null,
    };
  });
}
