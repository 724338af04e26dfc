import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { DateRange } from '@/domain/dates/localDate';
import type { PlannerAnswer, PlannerUnknownReason } from '@/domain/planner/planDateRange';
import type { Tone } from '@/ui/theme/palette';

const LIKELY_TENTHS = 7;

export const ANSWER_STYLES: Record<PlannerAnswer['status'], { title: MessageDescriptor; tone: Tone }> = {
  yes: { title: msg`Yes`, tone: 'period' },
  possible: { title: msg`Possible`, tone: 'warning' },
  unlikely: { title: msg`Unlikely`, tone: 'accent' },
};

export const UNKNOWN_MESSAGES: Record<PlannerUnknownReason, MessageDescriptor> = {
  noForecast: msg`There is no prediction to compare these dates with.`,
  late: msg`Your period is late, and every later date depends on when it starts.`,
  beyondHorizon: msg`These dates go past the end of the 12-month forecast.`,
};

/** `dates` is the formatted range of `period`. */
export function getExplanationMessage(
  { status, period }: PlannerAnswer,
  range: DateRange,
  dates: string,
): MessageDescriptor {
  if (status === 'unlikely') return msg`The nearest bleeding (${dates}) and its margin fall outside your dates.`;
  if (status === 'yes') {
    return period.lastBleedingDate
      ? msg`Your current bleeding (${dates}) overlaps your dates.`
      : msg`Predicted bleeding (${dates}) overlaps your dates.`;
  }
  return period.startDate < range.startDate
    ? msg`Bleeding is expected earlier (${dates}), but it may run into your dates.`
    : msg`Bleeding is expected later (${dates}), but it may come early.`;
}

/** A forecast is never certain, so the chance is never written as 0 or 10 in 10. */
export function getChanceMessage({ status, probability }: PlannerAnswer): MessageDescriptor {
  const tenths = Math.round(probability * 10);
  if (tenths === 0) return msg`The chance is less than 1 in 10.`;
  if (tenths === 10) return msg`The chance is more than 9 in 10.`;
  return status === 'yes' && tenths < LIKELY_TENTHS
    ? msg`The timing can shift, so the chance is about ${tenths} in 10.`
    : msg`The chance is about ${tenths} in 10.`;
}
