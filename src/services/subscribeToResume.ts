import type { AppLifecycle } from './AppLifecycle';

/** Calls `onResume` each time the app becomes active. Returns a function that unsubscribes. */
export function subscribeToResume(appLifecycle: AppLifecycle, onResume: () => void): () => void {
  return appLifecycle.addListener((state) => {
    if (state === 'active') {
      onResume();
    }
  });
}
