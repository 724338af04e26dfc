import { act, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { toInstant } from '@/domain/dates/instant';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { getScenario } from '@dev/scenarios/getScenario';
import { writeSampleData } from '@dev/scenarios/scenario';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Fakes whose database holds `data` or `scenario`. With neither, the app is a fresh install. */
export async function createTestServices({
  today = '2027-05-12',
  time = '09:41',
  timeZone = 'Europe/Berlin',
  locale,
  scenario,
  data,
  overrides,
} = {}) {
  const now = toInstant(today, time, timeZone);
  const services = { ...createFakeServices({ now, timeZone, locale }), ...overrides };
  if (scenario || data) {
    await writeSampleData(services, { ...(scenario && getScenario(scenario)({ today, now, timeZone })), ...data });
  }
  return services;
}

export async function launchApp(services) {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await flushPendingWork();
  return services;
}

/** Renders the real `<App>` on fakes, and returns the fakes. Takes the options of `createTestServices`. */
export async function renderApp(options) {
  return launchApp(await createTestServices(options));
}

export async function restartApp(services) {
  await screen.unmount();
  await launchApp(services);
}

/** Runs `action` inside `act`, and waits for the promises that it started. */
export async function flushPendingWork(action) {
  await act(async () => {
    await action?.();
    await yieldToEventLoop();
  });
}

export function openRoute(name, params) {
  return flushPendingWork(() => navigationRef.navigate(name, params));
}

export function advanceTime(services, durationMilliseconds) {
  return flushPendingWork(() => services.clock.advanceTime(durationMilliseconds));
}

export async function resumeAfterBackground(services, durationMilliseconds) {
  await flushPendingWork(() => services.appLifecycle.setState('background'));
  await advanceTime(services, durationMilliseconds);
  await flushPendingWork(() => services.appLifecycle.setState('active'));
}
