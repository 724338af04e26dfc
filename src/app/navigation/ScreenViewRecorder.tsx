import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import type { AnalyticsScreenName } from '@/domain/privacy/analyticsEvent';
import { useRecordEvent } from '@/services/AnalyticsContext';
import { useIsLocked } from '@/services/IsLockedContext';

import { navigationRef } from './navigationRef';

const SCREEN_NAME_BY_ROUTE: Partial<Record<string, AnalyticsScreenName>> = {
  // The tab navigator reports its own name until its state exists, and it opens on Today.
  Tabs: 'home',
  Today: 'home',
  Calendar: 'calendar',
  Insights: 'insights',
  Settings: 'settings',
  Premium: 'premium',
};

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function getScreenName(): AnalyticsScreenName | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route && SCREEN_NAME_BY_ROUTE[route.name];
}

/** A return from any other route records nothing, because the number of returns would reveal the logging frequency. */
export function ScreenViewRecorder(): null {
  const recordEvent = useEffectEvent(useRecordEvent());
  const isLocked = useIsLocked();
  const screenName = useSyncExternalStore(subscribeToNavigation, getScreenName);
  const lastScreenNameRef = useRef<AnalyticsScreenName>(undefined);

  useEffect(() => {
    if (!isLocked && screenName !== undefined && screenName !== lastScreenNameRef.current) {
      lastScreenNameRef.current = screenName;
      recordEvent({ name: 'screen_view', screen: screenName });
    }
  }, [isLocked, screenName]);
  return null;
}
