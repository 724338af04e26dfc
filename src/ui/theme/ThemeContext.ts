import { createRequiredContext } from '@/services/createRequiredContext';

import type { Palette } from './palette';

export type Theme = { colors: Palette; isDark: boolean };

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
