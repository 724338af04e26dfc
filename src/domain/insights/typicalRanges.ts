import type { Limits } from '@/domain/units/limits';

// FIGO 2018 limits for adults, in days. FIGO sets no lower limit for a period.
export const TYPICAL_CYCLE_LENGTH: Limits = { minimum: 24, maximum: 38 };
export const TYPICAL_PERIOD_LENGTH: Limits = { minimum: 1, maximum: 8 };

/** The lowest level of the 0–10 scale that counts as severe. */
export const SEVERE_PAIN = 7;

export type RangePosition = 'below' | 'within' | 'above';

export function getRangePosition(lengthDays: number, { minimum, maximum }: Limits): RangePosition {
  if (lengthDays < minimum) return 'below';
  return lengthDays > maximum ? 'above' : 'within';
}
