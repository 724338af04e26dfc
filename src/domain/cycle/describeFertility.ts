import { addDays, type DateRange, type LocalDate } from '@/domain/dates/localDate';
import { getFertileWindow, type Ovulation } from '@/domain/ovulation/ovulation';
import type { Profile } from '@/domain/profile/profile';

import type { FertileWindowHiddenReason } from './cycleAnalysis';
import type { LengthStatistics } from './lengthStatistics';

const MAXIMUM_FERTILE_WINDOW_DEVIATION_DAYS = 7;

type HiddenReasonInput = {
  profile: Profile;
  statistics: LengthStatistics;
  isOnHormones: boolean;
  hasLongCyclePattern: boolean;
};

export function findFertileWindowHiddenReason(input: HiddenReasonInput): FertileWindowHiddenReason | null {
  if (input.profile.isFertileWindowHidden) return 'setting';
  if (input.isOnHormones) return 'hormones';
  if (input.profile.mode === 'perimenopause') return 'perimenopause';
  if (input.hasLongCyclePattern) return 'longCycles';
  if (input.statistics.standardDeviationDays > MAXIMUM_FERTILE_WINDOW_DEVIATION_DAYS) return 'variableCycles';
  return null;
}

export type FertilityRules = { lutealLengthDays: number; fertileWindowHiddenReason: FertileWindowHiddenReason | null };

/**
 * The ovulation and fertile window before `nextStartDate`. Any hidden reason removes a calendar estimate; only the
 * user's setting hides the window of an `observedOvulation`.
 */
export function describeFertility(
  observedOvulation: Ovulation | undefined,
  nextStartDate: LocalDate | undefined,
  { lutealLengthDays, fertileWindowHiddenReason }: FertilityRules,
): { ovulation: Ovulation | null; fertileWindow: DateRange | null } {
  if (observedOvulation) {
    const isHidden = fertileWindowHiddenReason === 'setting';
    return { ovulation: observedOvulation, fertileWindow: isHidden ? null : getFertileWindow(observedOvulation.date) };
  }
  if (nextStartDate === undefined || fertileWindowHiddenReason !== null) {
    return { ovulation: null, fertileWindow: null };
  }
  const date = addDays(nextStartDate, -lutealLengthDays);
  return { ovulation: { date, evidence: 'calendar' }, fertileWindow: getFertileWindow(date) };
}
