import { hide } from 'expo-splash-screen';
import { AppState, BackHandler, Linking } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';

function toLifecycleState(state: string | null | undefined): LifecycleState {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const nativeAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(toLifecycleState(state)));
    return () => subscription.remove();
  },
  hideSplashScreen: hide,
  preventBackNavigation() {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
