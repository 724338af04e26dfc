import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  isBackNavigationPrevented = false;
  systemSettingsOpenCount = 0;
  private state: LifecycleState = 'active';
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  getState(): LifecycleState {
    return this.state;
  }

  addListener(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  preventBackNavigation(): () => void {
    this.isBackNavigationPrevented = true;
    return () => {
      this.isBackNavigationPrevented = false;
    };
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    [...this.listeners].forEach((listener) => listener(state));
  }
}
