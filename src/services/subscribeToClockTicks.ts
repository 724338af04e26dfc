import type { Instant } from '@/domain/dates/instant';

import type { Services } from './Services';
import { subscribeToResume } from './subscribeToResume';

/** Calls `onTick` at each multiple of `intervalMilliseconds` and on resume. Returns a function that unsubscribes. */
export function subscribeToClockTicks(
  { clock, appLifecycle }: Pick<Services, 'clock' | 'appLifecycle'>,
  intervalMilliseconds: number,
  onTick: (now: Instant) => void,
): () => void {
  function scheduleTick(): () => void {
    return clock.setTimeout(handleTick, intervalMilliseconds - (clock.getNow() % intervalMilliseconds));
  }
  function handleTick(): void {
    cancelTimeout();
    cancelTimeout = scheduleTick();
    onTick(clock.getNow());
  }

  let cancelTimeout = scheduleTick();
  const removeListener = subscribeToResume(appLifecycle, handleTick);
  return () => {
    cancelTimeout();
    removeListener();
  };
}
