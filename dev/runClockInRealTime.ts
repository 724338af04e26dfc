import type { FakeClock } from './fakes/FakeClock';

const TICK_INTERVAL_MILLISECONDS = 50;

export function runClockInRealTime(clock: FakeClock): void {
  let lastTickAt = Date.now();
  setInterval(() => {
    const now = Date.now();
    clock.advanceTime(now - lastTickAt);
    lastTickAt = now;
  }, TICK_INTERVAL_MILLISECONDS);
}
