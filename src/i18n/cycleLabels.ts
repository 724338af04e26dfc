import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { Confidence, FertileWindowHiddenReason, PauseReason } from '@/domain/cycle/cycleAnalysis';
import type { Phase } from '@/domain/cycle/describeDay';
import type { Ovulation } from '@/domain/ovulation/ovulation';

export const PHASE_LABELS: Record<Phase, MessageDescriptor> = {
  period: msg({ message: 'Period', comment: 'Period means menstruation throughout the app.' }),
  follicular: msg`Follicular phase`,
  fertile: msg`Fertile window`,
  luteal: msg`Luteal phase`,
  withdrawalBleed: msg`Withdrawal bleed`,
  hormoneDays: msg`Hormone days`,
  breakDays: msg`Break days`,
};

export const CONFIDENCE_LABELS: Record<Confidence, MessageDescriptor> = {
  low: msg`Low confidence`,
  medium: msg`Medium confidence`,
  high: msg`High confidence`,
};

/** Accompanies every display of a fertile window. */
export const FERTILE_WINDOW_CAVEAT = msg`Pregnancy is possible on any day.`;

export const FERTILE_WINDOW_HIDDEN_MESSAGES: Record<FertileWindowHiddenReason, MessageDescriptor> = {
  setting: msg`You have hidden fertile days in Settings.`,
  hormones: msg`Hormonal birth control changes ovulation, so there is no fertile window to show.`,
  perimenopause: msg`In perimenopause, ovulation is too irregular to estimate from the calendar.`,
  longCycles: msg`With long cycles, the calendar can’t tell when you ovulate.`,
  variableCycles: msg`Your cycles vary too much for the calendar to tell when you ovulate.`,
};

export const OVULATION_EVIDENCE_MESSAGES: Record<Ovulation['evidence'], MessageDescriptor> = {
  temperature: msg`Ovulation confirmed by your temperature.`,
  ovulationTest: msg`Estimated from your positive ovulation test.`,
  calendar: msg`Estimated from the calendar.`,
};

export const PAUSE_MESSAGES: Record<PauseReason, MessageDescriptor> = {
  pregnancy: msg`Predictions are paused during pregnancy.`,
  postpartum: msg`Bleeding in the six weeks after birth isn’t a period. Pregnancy is possible before your first one.`,
  afterPregnancy: msg`Predictions start again with your next period. Pregnancy is possible before it.`,
  afterHormones: msg`Predictions start again with your first period without hormones. Pregnancy is possible before it.`,
  menopause: msg`After 12 months without a period, there are no more to predict.`,
};

export function getDayCountMessage(dayCount: number): MessageDescriptor {
  return msg({ message: plural(dayCount, { one: '# day', other: '# days' }) });
}

export function getDaysAgoMessage(dayCount: number): MessageDescriptor {
  return msg({ message: plural(dayCount, { one: '# day ago', other: '# days ago' }) });
}

export function getMarginMessage(dayCount: number): MessageDescriptor {
  return msg({ message: plural(dayCount, { one: '± # day', other: '± # days' }) });
}
