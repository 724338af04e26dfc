import { getThemeAccess, resolveThemeId, type ThemeAccess } from '@/domain/premium/themeAccess';
import type { ThemeId } from '@/domain/premium/themeSettings';
import { useIsPremium, useSettings } from '@/storage/readHooks';

export function useActiveThemeId(): ThemeId {
  return resolveThemeId(useSettings('themeSettings').themeId, useSettings('themeTrials'), useIsPremium());
}

export function useThemeAccess(themeId: ThemeId): ThemeAccess {
  return getThemeAccess(themeId, useSettings('themeTrials'), useIsPremium());
}
