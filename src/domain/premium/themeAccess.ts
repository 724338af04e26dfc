import { DEFAULT_THEME_ID, type ThemeId, type ThemeTrials } from './themeSettings';

export type ThemeAccess =
  { status: 'owned' | 'trialAvailable' | 'trialExpired' } | { status: 'trialRunning'; remainingMilliseconds: number };

export function getThemeAccess(themeId: ThemeId, trials: ThemeTrials, isPremium: boolean): ThemeAccess {
  if (isPremium || themeId === DEFAULT_THEME_ID) {
    return { status: 'owned' };
  }
  const remainingMilliseconds = trials.remainingMillisecondsByThemeId[themeId];
  if (remainingMilliseconds === undefined) {
    return { status: 'trialAvailable' };
  }
  return remainingMilliseconds > 0 ? { status: 'trialRunning', remainingMilliseconds } : { status: 'trialExpired' };
}

export function isThemeUsable({ status }: ThemeAccess): boolean {
  return status === 'owned' || status === 'trialRunning';
}

/** The default theme replaces a paid one without Premium or a running trial, as after restoring a backup. */
export function resolveThemeId(chosenThemeId: ThemeId, trials: ThemeTrials, isPremium: boolean): ThemeId {
  return isThemeUsable(getThemeAccess(chosenThemeId, trials, isPremium)) ? chosenThemeId : DEFAULT_THEME_ID;
}
