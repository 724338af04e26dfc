import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { toLocalDate } from '@/domain/dates/instant';
import { expoDeviceLocale } from '@/platform/expoDeviceLocale';
import { expoHaptics } from '@/platform/expoHaptics';
import { nativeAppLifecycle } from '@/platform/nativeAppLifecycle';
import { nativeDatePicker } from '@/platform/nativeDatePicker';
import { nativeWindowAppearance } from '@/platform/nativeWindowAppearance';
import SvgChartSurface from '@/platform/SvgChartSurface';
import type { Services } from '@/services/Services';

import { createFakeServices } from './fakes/createFakeServices';
import { runClockInRealTime } from './runClockInRealTime';
import { getScenario } from './scenarios/getScenario';
import { writeSampleData } from './scenarios/scenario';

async function startServices(): Promise<Services> {
  const now = Date.now();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const services = createFakeServices({ now, timeZone });
  const scenario = getScenario(process.env.EXPO_PUBLIC_SCENARIO ?? 'regular-cycles');
  await writeSampleData(services, scenario({ now, timeZone, today: toLocalDate(now, timeZone) }));
  runClockInRealTime(services.clock);
  return {
    ...services,
    appLifecycle: nativeAppLifecycle,
    deviceLocale: expoDeviceLocale,
    haptics: expoHaptics,
    windowAppearance: nativeWindowAppearance,
    datePicker: nativeDatePicker,
    ChartSurface: SvgChartSurface,
  };
}

/** In a development build on a phone: the native views, locale and haptics, with in-memory sample data. */
export function PhoneRoot(): ReactElement {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void startServices().then(setServices), []);
  return <SafeAreaProvider>{services && <App services={services} />}</SafeAreaProvider>;
}
