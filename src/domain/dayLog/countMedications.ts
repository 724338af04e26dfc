import { countOccurrences, type Occurrence } from '@/domain/collections/countOccurrences';

import type { DayLog } from './dayLog';

/** Each value is a name and a dose as the user typed them, and each count is a number of days. */
export function countMedications(dayLogs: readonly DayLog[]): Occurrence<string>[] {
  const medications = dayLogs.map(({ medicationName = '', medicationDose = '' }) =>
    `${medicationName} ${medicationDose}`.trim(),
  );
  return countOccurrences(medications.filter((medication) => medication !== ''));
}
