import { type ClockSample, hasLockTimeoutExpired } from '@/domain/privacy/lockRules';
import type { LifecycleState } from '@/services/AppLifecycle';
import type { Clock } from '@/services/Clock';

// Android's passcode prompt puts the app in the background, and can report success before the app is active again.
const PROMPT_RETURN_TIMEOUT_SECONDS = 5;

type SessionState = { isAuthenticated: boolean; isActive: boolean };

/** Tracks whether the user has authenticated since the launch or the last timeout in the background. */
export class LockSession {
  private state: SessionState = { isAuthenticated: false, isActive: false };
  /** Set from entering the background until becoming active. */
  private timeout: { start: ClockSample; seconds: number } | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    private readonly getTimeoutSeconds: () => number,
  ) {}

  readonly getState = (): SessionState => this.state;

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  markAuthenticated(): void {
    if (this.timeout) {
      this.timeout = { start: this.readClock(), seconds: PROMPT_RETURN_TIMEOUT_SECONDS };
    }
    this.setState({ ...this.state, isAuthenticated: true });
  }

  handleLifecycleState(lifecycleState: LifecycleState): void {
    const now = this.readClock();
    if (lifecycleState === 'background') {
      this.timeout ??= { start: now, seconds: this.getTimeoutSeconds() };
    }
    const hasExpired = this.timeout !== null && hasLockTimeoutExpired(this.timeout.start, now, this.timeout.seconds);
    const isActive = lifecycleState === 'active';
    if (isActive) {
      this.timeout = null;
    }
    // One update changes both fields, so no frame shows data between the cover and the lock screen.
    this.setState({ isAuthenticated: this.state.isAuthenticated && !hasExpired, isActive });
  }

  private readClock(): ClockSample {
    return { instant: this.clock.getNow(), uptimeMilliseconds: this.clock.getUptimeMilliseconds() };
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
