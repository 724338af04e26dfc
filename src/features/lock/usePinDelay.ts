import { useEffect, useState } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { getPinDelaySeconds } from '@/domain/privacy/lockRules';
import { useServices } from '@/services/ServicesContext';

/**
 * The seconds until the next PIN attempt. It counts timeouts of 1 second and never reads the time, so changing the
 * clock does not shorten the delay. A restart begins the delay again.
 */
export function usePinDelay(failedAttemptCount: number): number {
  const { clock } = useServices();
  const [countdown, setCountdown] = useState({ failedAttemptCount, elapsedSeconds: 0 });
  const elapsedSeconds = countdown.failedAttemptCount === failedAttemptCount ? countdown.elapsedSeconds : 0;
  const remainingSeconds = getPinDelaySeconds(failedAttemptCount) - elapsedSeconds;

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const nextCountdown = { failedAttemptCount, elapsedSeconds: elapsedSeconds + 1 };
    return clock.setTimeout(() => setCountdown(nextCountdown), MILLISECONDS_PER_SECOND);
  }, [clock, failedAttemptCount, elapsedSeconds, remainingSeconds]);

  return remainingSeconds;
}
