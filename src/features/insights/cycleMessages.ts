import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { ExclusionReason } from '@/domain/cycle/cycleAnalysis';

// A pregnancy may have ended in a loss or be hidden, so its cycles never name it.
const PAUSED_MESSAGE = msg`Not counted: predictions were paused`;

export const EXCLUSION_MESSAGES: Record<ExclusionReason, MessageDescriptor> = {
  pregnancy: PAUSED_MESSAGE,
  postpartum: PAUSED_MESSAGE,
  hormones: msg`Not counted: hormonal birth control`,
  excludedByUser: msg`Not counted: your choice`,
  tooShort: msg`Not counted: under 15 days`,
  tooLong: msg`Not counted: unusually long`,
  probableMissedPeriod: msg`Not counted: a period may be missing`,
};

export function getLengthDifferenceMessage(differenceDays: number): MessageDescriptor {
  const dayCount = Math.abs(differenceDays);
  if (differenceDays === 0) return msg`Your usual length`;
  return differenceDays > 0
    ? msg({ message: plural(dayCount, { one: '# day longer than usual', other: '# days longer than usual' }) })
    : msg({ message: plural(dayCount, { one: '# day shorter than usual', other: '# days shorter than usual' }) });
}

export function getCycleDayMessage(dayNumber: number): MessageDescriptor {
  return msg`Day ${dayNumber}`;
}
