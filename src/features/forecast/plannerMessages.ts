import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { DateRange } from '@/domain/dates/localDate';
import type { PlannerAnswer, PlannerUnknownReason } from '@/domain/planner/planDateRange';
import type { Tone } from '@/ui/theme/palette';

const LIKELY_TENTHS = 7;

type AnswerStyle = { title: MessageDescriptor; tone: Tone };

const UNCERTAIN_YES_STYLE: AnswerStyle = { title: msg`Yes, if the prediction holds`, tone: 'warning' };

const ANSWER_STYLES: Record<PlannerAnswer['status'], AnswerStyle> = {
  yes: { title: msg`Yes`, tone: 'period' },
  possible: { title: msg`Possible`, tone: 'warning' },
  unlikely: { title: msg`Unlikely`, tone: 'accent' },
};

export const UNKNOWN_MESSAGES: Record<PlannerUnknownReason, MessageDescriptor> = {
  noForecast: msg`There is no prediction to compare these dates with.`,
  late: msg`Your period is late, and every later date depends on when it starts.`,
  beyondHorizon: msg`These dates go past the end of the 12-month forecast.`,
};

export function getChanceTenths({ probability }: PlannerAnswer): number {
  return Math.round(probability * 10);
}

/** A predicted period overlaps the range, but its margin is wide enough that it may well fall outside. */
function isUncertainYes(answer: PlannerAnswer): boolean {
  return answer.status === 'yes' && getChanceTenths(answer) < LIKELY_TENTHS;
}

export function getAnswerStyle(answer: PlannerAnswer): AnswerStyle {
  return isUncertainYes(answer) ? UNCERTAIN_YES_STYLE : ANSWER_STYLES[answer.status];
}

/** `dates` is the formatted range of `period`. */
export function getExplanationMessage(answer: PlannerAnswer, range: DateRange, dates: string): MessageDescriptor {
  const { status, period } = answer;
  const { marginDays } = period;
  if (status === 'unlikely') return msg`The nearest bleeding (${dates}) and its margin fall outside your dates.`;
  if (isUncertainYes(answer)) {
    return msg({
      message: plural(marginDays, {
        one: `Predicted bleeding (${dates}) overlaps your dates, but it could come # day earlier or later.`,
        other: `Predicted bleeding (${dates}) overlaps your dates, but it could come # days earlier or later.`,
      }),
    });
  }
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
export function getChanceMessage(answer: PlannerAnswer): MessageDescriptor {
  const tenths = getChanceTenths(answer);
  if (tenths === 0) return msg`The chance is less than 1 in 10.`;
  if (tenths === 10) return msg`The chance is more than 9 in 10.`;
  return msg`The chance is about ${tenths} in 10.`;
}
