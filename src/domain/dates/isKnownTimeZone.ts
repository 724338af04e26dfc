import { getUtcOffsetMilliseconds } from './utcOffset';

/** Whether the device has the rules of `timeZone`. */
export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getUtcOffsetMilliseconds(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
