import type { Clock } from '@/services/Clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getUptimeMilliseconds: () => performance.now(),
  // On iOS, Hermes can reject a zone name such as `Asia/Kolkata` or `US/Pacific` until `Intl` itself has resolved it
  // as the default zone. The name that expo-localization reports would therefore throw at launch.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  setTimeout(callback, delayMilliseconds) {
    const timeoutId = setTimeout(callback, delayMilliseconds);
    return () => clearTimeout(timeoutId);
  },
};
