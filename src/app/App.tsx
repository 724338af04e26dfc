import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LocaleProvider } from '@/i18n/LocaleProvider';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { ToastProvider } from '@/services/ToastProvider';
import { TodayProvider } from '@/services/TodayProvider';
import { useProfile } from '@/storage/readHooks';
import { StoreProvider } from '@/storage/StoreProvider';
import { FONT_SOURCES } from '@/ui/theme/typography';

import { AppThemeProvider } from './AppThemeProvider';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { PrivacyProviders } from './PrivacyProviders';
import { Synchronizers } from './synchronizers/Synchronizers';

function LoadedApp(): ReactElement {
  return (
    <LocaleProvider profile={useProfile()}>
      <TodayProvider>
        <ToastProvider>
          <AppThemeProvider>
            <NavigationRoot>
              <PrivacyProviders>
                <RootNavigator />
                <Synchronizers />
              </PrivacyProviders>
            </NavigationRoot>
          </AppThemeProvider>
        </ToastProvider>
      </TodayProvider>
    </LocaleProvider>
  );
}

/** The entry point supplies `services` and the safe area insets. */
export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StoreProvider>{(areFontsLoaded || fontError !== null) && <LoadedApp />}</StoreProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
