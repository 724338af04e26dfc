import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { hasScheduledBreak } from '@/domain/contraception/packSchedule';
import { isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import type { Profile } from '@/domain/profile/profile';

import type { Cycle, PauseReason } from './cycleAnalysis';
import { type Interruption, OPEN_END_DATE } from './listInterruptions';

type PauseInput = {
  profile: Profile;
  interruptions: readonly Interruption[];
  currentCycle: Cycle | undefined;
  hormonalCourse: ContraceptionCourse | null;
  today: LocalDate;
};

/** Why there are no predictions today, or null when predictions apply. */
export function findPauseReason(input: PauseInput): PauseReason | null {
  const { profile, interruptions, currentCycle, hormonalCourse, today } = input;
  const isPregnant = interruptions.some(({ type, endDate }) => type === 'pregnancy' && endDate === OPEN_END_DATE);
  if (isPregnant || profile.mode === 'pregnancy') return 'pregnancy';
  if (interruptions.some((pause) => pause.type === 'postpartum' && isDateInRange(today, pause))) return 'postpartum';
  if (profile.menopauseMarkerDate !== undefined) return 'menopause';
  // A scheduled break predicts its bleed without a previous period.
  if (hormonalCourse && hasScheduledBreak(hormonalCourse)) return null;
  if (currentCycle?.annotation.isAwaitingPeriod) return 'afterPregnancy';

  const interruptionsSincePeriod = interruptions.filter(
    ({ endDate }) => !currentCycle || currentCycle.startDate <= endDate,
  );
  if (interruptionsSincePeriod.some(({ type }) => type !== 'hormones')) return 'afterPregnancy';
  return interruptionsSincePeriod.length > 0 && !hormonalCourse ? 'afterHormones' : null;
}
