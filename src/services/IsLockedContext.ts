import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/** True while the lock screen hides the routes, which stay mounted. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
