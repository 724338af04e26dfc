import type { Instant } from '@/domain/dates/instant';
import type { Clock } from '@/services/Clock';

type Timeout = { remainingMilliseconds: number; callback: () => void };

/** Changes only through `advanceTime`. Assigning `now` or `timeZone` models a change in the system settings. */
export class FakeClock implements Clock {
  private readonly timeouts = new Set<Timeout>();
  private uptimeMilliseconds = 0;

  constructor(
    public now: Instant,
    public timeZone: string,
  ) {}

  getNow(): Instant {
    return this.now;
  }

  getUptimeMilliseconds(): number {
    return this.uptimeMilliseconds;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTimeout(callback: () => void, delayMilliseconds: number): () => void {
    const timeout = { remainingMilliseconds: delayMilliseconds, callback };
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  }

  /** Jumps forward, then runs each expired timeout once. */
  advanceTime(durationMilliseconds: number): void {
    this.now += durationMilliseconds;
    this.uptimeMilliseconds += durationMilliseconds;
    for (const timeout of [...this.timeouts]) {
      timeout.remainingMilliseconds -= durationMilliseconds;
      if (timeout.remainingMilliseconds <= 0 && this.timeouts.delete(timeout)) {
        timeout.callback();
      }
    }
  }
}
