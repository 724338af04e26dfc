import { isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import type { Profile } from '@/domain/profile/profile';

import type { Interruption } from './listInterruptions';

export type BleedingContext = 'pregnancy' | 'postpartum' | 'afterMenopause';

/** Why bleeding on `date` cannot be a period, or null when it can be one. */
export function getBleedingContext(
  date: LocalDate,
  profile: Profile,
  interruptions: readonly Interruption[],
): BleedingContext | null {
  if (profile.menopauseMarkerDate !== undefined && date >= profile.menopauseMarkerDate) {
    return 'afterMenopause';
  }
  let context: BleedingContext | null = null;
  // The day of a birth ends a pregnancy and starts a postpartum pause, which is listed later and takes precedence.
  for (const interruption of interruptions) {
    if (interruption.type !== 'hormones' && isDateInRange(date, interruption)) {
      context = interruption.type;
    }
  }
  return context;
}
