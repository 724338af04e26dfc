import { useEffect, useState } from 'react';

import type { Instant } from '@/domain/dates/instant';

import { useServices } from './ServicesContext';
import { subscribeToClockTicks } from './subscribeToClockTicks';

/**
 * The current instant, refreshed every `intervalMilliseconds` and on resume. It can precede an instant that was
 * stored since the last refresh, so clamp elapsed times at 0.
 */
export function useNow(intervalMilliseconds: number): Instant {
  const services = useServices();
  const [now, setNow] = useState(() => services.clock.getNow());
  useEffect(() => subscribeToClockTicks(services, intervalMilliseconds, setNow), [services, intervalMilliseconds]);
  return now;
}
