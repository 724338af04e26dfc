/** The reads of one subtree. While paused, each key keeps the value of its first read, so the subtree is consistent. */
export class PausableReader {
  /** Null unless paused. */
  private pausedValueByKey: Map<string, unknown> | null = null;
  private readonly listeners = new Set<() => void>();

  readValue<Value>(key: string, readCurrentValue: () => Value): Value {
    if (this.pausedValueByKey === null) {
      return readCurrentValue();
    }
    if (!this.pausedValueByKey.has(key)) {
      this.pausedValueByKey.set(key, readCurrentValue());
    }
    return this.pausedValueByKey.get(key) as Value;
  }

  /** Calls `listener`, which must read its value again, on each pause and resume. Returns a function that removes it. */
  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setPaused(isPaused: boolean): void {
    this.pausedValueByKey = isPaused ? new Map() : null;
    this.listeners.forEach((listener) => listener());
  }
}
