import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useActiveThemeId } from '@/features/themes/themeHooks';
import { useTrialCountdown } from '@/features/themes/useTrialCountdown';
import { useServices } from '@/services/ServicesContext';
import { useProfile } from '@/storage/readHooks';
import { getTheme } from '@/ui/theme/getTheme';
import { ThemeContext } from '@/ui/theme/ThemeContext';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { windowAppearance } = useServices();
  const { appearance } = useProfile();
  const systemAppearance = useColorScheme();
  const themeId = useActiveThemeId();
  useTrialCountdown();

  const theme = getTheme(themeId, (appearance === 'system' ? systemAppearance : appearance) === 'dark');
  const backgroundColor = theme.colors.background;
  useEffect(() => windowAppearance.setColorScheme(appearance), [windowAppearance, appearance]);
  useEffect(() => void windowAppearance.setBackgroundColor(backgroundColor), [windowAppearance, backgroundColor]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
