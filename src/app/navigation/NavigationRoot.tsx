import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/ThemeContext';

import { navigationRef } from './navigationRef';

export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle } = useServices();
  const { colors, isDark } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.period,
    },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={() => appLifecycle.hideSplashScreen()}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
