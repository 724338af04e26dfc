import { type Instant, MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';

import type { ThemeId, ThemeTrials } from './themeSettings';

const TRIAL_DURATION_MILLISECONDS = 24 * MILLISECONDS_PER_HOUR;

export function hasRunningTrial(trials: ThemeTrials): boolean {
  return Object.values(trials.remainingMillisecondsByThemeId).some((milliseconds) => milliseconds > 0);
}

/** A clock change in either direction counts as elapsed time, so the time left never grows. */
export function advanceTrials(trials: ThemeTrials, now: Instant): ThemeTrials {
  const elapsedMilliseconds = Math.abs(now - trials.checkedAt);
  const entries = Object.entries(trials.remainingMillisecondsByThemeId).map(([themeId, milliseconds]) => [
    themeId,
    Math.max(0, milliseconds - elapsedMilliseconds),
  ]);
  return { remainingMillisecondsByThemeId: Object.fromEntries(entries), checkedAt: now };
}

/** A `themeId` that has had its trial keeps its remaining time. */
export function startTrial(trials: ThemeTrials, themeId: ThemeId, now: Instant): ThemeTrials {
  const { remainingMillisecondsByThemeId } = advanceTrials(trials, now);
  return {
    remainingMillisecondsByThemeId: { [themeId]: TRIAL_DURATION_MILLISECONDS, ...remainingMillisecondsByThemeId },
    checkedAt: now,
  };
}
