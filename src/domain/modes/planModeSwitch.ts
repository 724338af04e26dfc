import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { findCurrentCourse } from '@/domain/contraception/findActiveCourse';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import type { LocalDate } from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { findOngoingPregnancy } from '@/domain/pregnancy/pregnancy';
import type { Mode } from '@/domain/profile/profile';

const RECENT_BABY_MAXIMUM_AGE_MONTHS = 24;

type ModeSwitchStep = 'saveMode' | 'setUpPregnancy' | 'setUpBaby' | 'endPregnancy';

type ModeSwitchPlan = {
  /** When present, the user is first asked whether this course has stopped. */
  conflictingCourse: ContraceptionCourse | undefined;
  /** Each step other than `saveMode` is a form that saves the mode itself. */
  step: ModeSwitchStep;
};

/** A baby born before the latest pregnancy that ended in a birth is an older sibling, and does not count. */
function hasRecentBaby({ babies, pregnancies }: CycleHistory, today: LocalDate): boolean {
  const birthDate = babies.at(-1)?.birthDate;
  return (
    birthDate !== undefined &&
    birthDate >= addMonths(today, -RECENT_BABY_MAXIMUM_AGE_MONTHS) &&
    !pregnancies.some((pregnancy) => pregnancy.hasEndedInBirth && pregnancy.gestationalStartDate > birthDate)
  );
}

function getSwitchStep(history: CycleHistory, nextMode: Mode, today: LocalDate): ModeSwitchStep {
  const isPregnant = findOngoingPregnancy(history.pregnancies) !== undefined;
  if (nextMode === 'pregnancy') return isPregnant ? 'saveMode' : 'setUpPregnancy';
  if (isPregnant && history.profile.mode === 'pregnancy') return 'endPregnancy';
  if (nextMode === 'postpartum' && !hasRecentBaby(history, today)) return 'setUpBaby';
  return 'saveMode';
}

export function isContraceptionExcluded(mode: Mode): boolean {
  return mode === 'conceive' || mode === 'pregnancy';
}

export function planModeSwitch(history: CycleHistory, nextMode: Mode, today: LocalDate): ModeSwitchPlan {
  const currentCourse = findCurrentCourse(history.contraceptionCourses, today);
  return {
    conflictingCourse: isContraceptionExcluded(nextMode) ? currentCourse : undefined,
    step: getSwitchStep(history, nextMode, today),
  };
}
