import { getPackDay, type PackDay } from '@/domain/contraception/packSchedule';
import {
  addDays,
  getDaysBetween,
  getRangeStartingOn,
  isDateInRange,
  listDates,
  type LocalDate,
} from '@/domain/dates/localDate';
import type { Profile } from '@/domain/profile/profile';
import { clampNumber } from '@/domain/units/limits';

import type { Cycle, CycleAnalysis } from './cycleAnalysis';
import { findCycle, getNaturalPhase } from './describeDay';
import { describeFertility, type FertilityRules } from './describeFertility';
import { getCycleDay } from './getCycleDay';

export type WheelDayType =
  'period' | 'predictedPeriod' | 'neutral' | 'fertile' | 'luteal' | 'hormones' | 'elapsed' | 'overdue';

/** Both indexes are inclusive. */
export type WheelSegment = { type: WheelDayType; startIndex: number; endIndex: number };

export type Ring = { dayCount: number; segments: WheelSegment[]; ovulationIndex: number | null };

export type Wheel = Ring & {
  todayIndex: number;
  /** The day of the cycle or pack that the wheel shows. */
  dayNumber: number;
};

// Further overdue days would make the phase segments too short to read.
const MAXIMUM_OVERDUE_DAY_COUNT = 10;

/** A segment ends where the type changes, and before each multiple of `intervalLength`. */
export function groupSegments(dayTypes: readonly WheelDayType[], intervalLength = dayTypes.length): WheelSegment[] {
  const segments: WheelSegment[] = [];
  dayTypes.forEach((type, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.type === type && index % intervalLength !== 0) {
      lastSegment.endIndex = index;
    } else {
      segments.push({ type, startIndex: index, endIndex: index });
    }
  });
  return segments;
}

function getCycleDayType(cycle: Cycle, date: LocalDate): WheelDayType {
  const phase = getNaturalPhase(cycle, date);
  if (phase === 'period') {
    return date <= cycle.period.lastBleedingDate ? 'period' : 'predictedPeriod';
  }
  return phase === 'fertile' || phase === 'luteal' ? phase : 'neutral';
}

function buildPackWheel({ cycles, predictions }: CycleAnalysis, packDay: PackDay): Wheel {
  const { packStartDate, activeDayCount, breakDayCount, dayNumber } = packDay;
  const dayCount = activeDayCount + breakDayCount;
  const dates = listDates(getRangeStartingOn(packStartDate, dayCount));
  const dayTypes = dates.map((date, index): WheelDayType => {
    const cycle = findCycle(cycles, date);
    if (cycle && date <= cycle.period.expectedEndDate) return getCycleDayType(cycle, date);
    if (predictions[0] && isDateInRange(date, predictions[0])) return 'predictedPeriod';
    return index < activeDayCount ? 'hormones' : 'neutral';
  });
  return { dayCount, segments: groupSegments(dayTypes), todayIndex: dayNumber - 1, dayNumber, ovulationIndex: null };
}

function buildCycleWheel(analysis: CycleAnalysis, cycle: Cycle, today: LocalDate): Wheel {
  const { startDate, ovulation, fertileWindow } = cycle;
  const nextStartDate = analysis.predictions[0]?.startDate ?? addDays(startDate, Math.round(analysis.usualLengthDays));
  const overdueDayCount = clampNumber(getDaysBetween(nextStartDate, today) + 1, 0, MAXIMUM_OVERDUE_DAY_COUNT);
  const dayTypes = [
    ...listDates({ startDate, endDate: addDays(nextStartDate, -1) }).map((date) => getCycleDayType(cycle, date)),
    ...Array<WheelDayType>(overdueDayCount).fill(analysis.status === 'current' ? 'neutral' : 'overdue'),
  ];
  const dayNumber = getCycleDay(startDate, today);
  return {
    dayCount: dayTypes.length,
    segments: groupSegments(dayTypes),
    todayIndex: Math.min(dayNumber, dayTypes.length) - 1,
    dayNumber,
    ovulationIndex:
      ovulation && fertileWindow && ovulation.date >= startDate ? getDaysBetween(startDate, ovulation.date) : null,
  };
}

type CycleDefaults = FertilityRules & Pick<Profile, 'usualCycleLengthDays' | 'usualPeriodLengthDays'>;

/** The ring of a cycle that starts on `startDate` and has the lengths in `defaults`. */
export function buildDefaultRing(defaults: CycleDefaults, startDate: LocalDate): Ring {
  const nextStartDate = addDays(startDate, defaults.usualCycleLengthDays);
  const { ovulation, fertileWindow } = describeFertility(undefined, nextStartDate, defaults);
  const dayTypes = listDates({ startDate, endDate: addDays(nextStartDate, -1) }).map((date, index): WheelDayType => {
    if (index < defaults.usualPeriodLengthDays) return 'period';
    if (!fertileWindow || date < fertileWindow.startDate) return 'neutral';
    return date <= fertileWindow.endDate ? 'fertile' : 'luteal';
  });
  return {
    dayCount: dayTypes.length,
    segments: groupSegments(dayTypes),
    ovulationIndex: ovulation && ovulation.date >= startDate ? getDaysBetween(startDate, ovulation.date) : null,
  };
}

/** Null when there is no current cycle or pack to draw. */
export function buildWheel(analysis: CycleAnalysis, today: LocalDate): Wheel | null {
  if (analysis.status === 'paused') {
    return null;
  }
  const packDay = analysis.hormonalCourse && getPackDay(analysis.hormonalCourse, today);
  if (packDay) {
    return buildPackWheel(analysis, packDay);
  }
  // On hormones without packs, the last bleed can be too long ago to draw.
  if (analysis.hormonalCourse && analysis.predictions.length === 0) {
    return null;
  }
  const cycle = analysis.cycles.at(-1);
  return cycle ? buildCycleWheel(analysis, cycle, today) : null;
}
