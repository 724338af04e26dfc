import { GRAMS_PER_KILOGRAM, GRAMS_PER_OUNCE, OUNCES_PER_POUND } from '@/domain/units/measures';
import { parseDecimal } from '@/domain/units/parseDecimal';

import { GROWTH_LIMITS } from './baby';

/** The number in `text` times `unitFactor`, rounded. Undefined for blank `text`, and `NaN` for any other non-number. */
export function parseQuantity(text: string, unitFactor: number): number | undefined {
  return text.trim() === '' ? undefined : Math.round((parseDecimal(text) ?? NaN) * unitFactor);
}

/** Returns grams. The accepted ranges in kilograms and in grams are disjoint, so `text` may be in either. */
export function parseMetricWeight(text: string): number | undefined {
  const isInGrams = (parseDecimal(text) ?? 0) >= GROWTH_LIMITS.weightGrams.minimum;
  return parseQuantity(text, isInGrams ? 1 : GRAMS_PER_KILOGRAM);
}

/** Returns grams. Undefined only when both texts are blank. */
export function parsePoundsAndOunces(poundsText: string, ouncesText: string): number | undefined {
  const poundGrams = parseQuantity(poundsText, OUNCES_PER_POUND * GRAMS_PER_OUNCE);
  const ounceGrams = parseQuantity(ouncesText, GRAMS_PER_OUNCE);
  return poundGrams === undefined ? ounceGrams : poundGrams + (ounceGrams ?? 0);
}
