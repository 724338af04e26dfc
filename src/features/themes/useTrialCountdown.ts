import { useLayoutEffect } from 'react';

import { type Instant, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { advanceTrials, hasRunningTrial } from '@/domain/premium/themeTrials';
import { useServices } from '@/services/ServicesContext';
import { subscribeToClockTicks } from '@/services/subscribeToClockTicks';
import { patchSettings } from '@/storage/changes';
import { useSettings } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';

/** While a theme trial runs, stores its remaining time at launch, on resume and once a minute. */
export function useTrialCountdown(): void {
  const services = useServices();
  const store = useStore();
  const isRunning = hasRunningTrial(useSettings('themeTrials'));

  useLayoutEffect(() => {
    function saveRemainingTime(now: Instant): void {
      void store.saveChanges([patchSettings('themeTrials', advanceTrials(store.getSettings('themeTrials'), now))]);
    }
    if (!isRunning) {
      return undefined;
    }
    saveRemainingTime(services.clock.getNow());
    return subscribeToClockTicks(services, MILLISECONDS_PER_MINUTE, saveRemainingTime);
  }, [isRunning, services, store]);
}
