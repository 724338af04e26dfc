import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/Clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getUptimeMilliseconds: () => performance.now(),
  // The native module reports a zone change without a restart. It returns null only in a browser.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  setTimeout(callback, delayMilliseconds) {
    const timeoutId = setTimeout(callback, delayMilliseconds);
    return () => clearTimeout(timeoutId);
  },
};
