export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Each call holds an independent lock. */
  acquireLock(): () => void;
}
