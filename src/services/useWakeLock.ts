import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsLocked } from './IsLockedContext';
import { useServices } from './ServicesContext';

/** Keeps the screen on while `isRequired` is true, the route is focused and the app is unlocked. */
export function useWakeLock(isRequired: boolean): void {
  const { wakeLock } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isHeld = isRequired && isFocused && !isLocked;
  useEffect(() => (isHeld ? wakeLock.acquireLock() : undefined), [wakeLock, isHeld]);
}
