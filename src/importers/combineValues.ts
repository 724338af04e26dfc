import { type DayLog, FLOWS, MUCUS_TYPES, TEST_RESULTS } from '@/domain/dayLog/dayLog';
import type { DayLogValueField } from '@/domain/transfer/dayLogColumns';

type FieldValue = NonNullable<DayLog[DayLogValueField]>;

/** In ascending order of precedence. */
const RANKED_VALUES: Partial<Record<DayLogValueField, readonly FieldValue[]>> = {
  flow: FLOWS,
  mucus: MUCUS_TYPES,
  ovulationTest: TEST_RESULTS,
  pregnancyTest: TEST_RESULTS,
  hadIntercourse: [false, true],
};

const TEXT_SEPARATORS: Partial<Record<DayLogValueField, string>> = { note: '\n', medicationName: ', ' };

/** Combines two values that one file holds for one day. Returns null when `field` can hold only one of them. */
export function combineValues(field: DayLogValueField, first: FieldValue, second: FieldValue): FieldValue | null {
  if (first === second) {
    return first;
  }
  if (Array.isArray(first) && Array.isArray(second)) {
    return [...new Set([...first, ...second])];
  }
  const rankedValues = RANKED_VALUES[field];
  if (rankedValues) {
    return rankedValues.indexOf(second) > rankedValues.indexOf(first) ? second : first;
  }
  const separator = TEXT_SEPARATORS[field];
  return separator === undefined ? null : [first, second].join(separator);
}
