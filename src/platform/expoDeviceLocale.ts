import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/DeviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getSettings() {
    const locales = getLocales();
    const { regionCode, temperatureUnit, measurementSystem } = locales[0];
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode,
      temperatureUnit,
      measurementSystem,
      uses24HourClock: uses24hourClock,
      // expo-localization numbers Sunday as 1.
      firstWeekdayIndex: firstWeekday === null ? null : firstWeekday - 1,
    };
  },
};
