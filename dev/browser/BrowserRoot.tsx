import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';

import type { FakeServices } from '../fakes/createFakeServices';
import { ControlPanel } from '../panel/ControlPanel';
import { runClockInRealTime } from '../runClockInRealTime';
import { createBrowserServices } from './createBrowserServices';
import { parseLaunchOptions } from './parseLaunchOptions';

const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const MINIMUM_PANEL_WINDOW_WIDTH = 760;

async function startServices(): Promise<FakeServices> {
  const services = await createBrowserServices(parseLaunchOptions(location.search));
  runClockInRealTime(services.clock);
  // For the browser's console and for end-to-end tests.
  Object.assign(globalThis, { fakeServices: services, navigationRef });
  return services;
}

/** Shows the app at phone size beside the control panel, or alone in a narrow window. */
export function BrowserRoot(): ReactElement | null {
  const [services, setServices] = useState<FakeServices | Error | null>(null);
  const hasPanel = useWindowDimensions().width >= MINIMUM_PANEL_WINDOW_WIDTH;
  useEffect(() => void startServices().then(setServices, setServices), []);
  if (services === null || services instanceof Error) {
    return services && <Text role="alert">{services.message}</Text>;
  }
  return (
    <View style={hasPanel ? styles.page : styles.fill}>
      <View style={hasPanel ? styles.phone : styles.fill}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <App services={services} />
        </SafeAreaInsetsContext>
      </View>
      {hasPanel && <ControlPanel services={services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 32,
    padding: 12,
    backgroundColor: '#E9E0DB',
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 40,
    overflow: 'hidden',
    boxShadow: '0 12px 40px rgba(0, 0, 0, 0.15)',
  },
});
