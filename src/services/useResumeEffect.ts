import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';
import { subscribeToResume } from './subscribeToResume';

/** Calls `onResume` each time the app becomes active, but not on mount. */
export function useResumeEffect(onResume: () => void): void {
  const { appLifecycle } = useServices();
  const handleResume = useEffectEvent(onResume);
  useEffect(() => subscribeToResume(appLifecycle, () => handleResume()), [appLifecycle]);
}
