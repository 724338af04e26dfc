/** `inactive` is the iOS state during the app switcher and system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that removes `listener`. */
  addListener(listener: (state: LifecycleState) => void): () => void;
  hideSplashScreen(): void;
  /** Makes Android's back button leave the app instead of closing a route. Returns a function that reverts this. */
  preventBackNavigation(): () => void;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSystemSettings(): Promise<void>;
}
