import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useProfile } from '@/storage/readHooks';
import { DEFAULT_PALETTES } from '@/ui/theme/palette';
import { ThemeContext } from '@/ui/theme/ThemeContext';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useProfile();
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  return (
    <ThemeContext value={{ colors: DEFAULT_PALETTES[isDark ? 'dark' : 'light'], isDark }}>{children}</ThemeContext>
  );
}
