import { DEFAULT_THEME_ID, type ThemeId } from '@/domain/premium/themeSettings';

import { createPalettes } from './createPalettes';
import { DEFAULT_PALETTES, type ThemePalettes } from './palette';
import type { Theme } from './ThemeContext';
import { THEME_DEFINITIONS } from './themeDefinitions';

const palettesByThemeId: Partial<Record<ThemeId, ThemePalettes>> = {};

export function getTheme(themeId: ThemeId, isDark: boolean): Theme {
  const palettes = (palettesByThemeId[themeId] ??=
    themeId === DEFAULT_THEME_ID ? DEFAULT_PALETTES : createPalettes(THEME_DEFINITIONS[themeId]));
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
