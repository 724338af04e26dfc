/** `inactive` is the iOS state during the app switcher and system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that removes `listener`. */
  addListener(listener: (state: LifecycleState) => void): () => void;
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSystemSettings(): Promise<void>;
}
