export interface AppSwitcherCover {
  /** Hides the app's snapshot in the system's app switcher. On Android this also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
