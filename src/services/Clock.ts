import type { Instant } from '@/domain/dates/instant';

export interface Clock {
  getNow(): Instant;
  /** Monotonic, so a change of the system time does not affect it. It can pause while the device sleeps. */
  getUptimeMilliseconds(): number;
  /** An IANA name such as `Europe/Berlin`. It can change while the app is in the background. */
  getTimeZone(): string;
  /** Returns a function that cancels the timeout. */
  setTimeout(callback: () => void, delayMilliseconds: number): () => void;
}
