export type DiskContent = Map<string, unknown>;

/** The state of the fakes that outlives a restart. Values must be structured-cloneable. */
export class FakeDisk {
  /** While true, `writeValue` rejects. */
  isFull = false;
  pendingWriteCount = 0;

  constructor(
    private readonly content: DiskContent = new Map(),
    private readonly persistContent?: (content: DiskContent) => Promise<void>,
  ) {}

  readValue<Value>(key: string): Value | undefined {
    return this.content.get(key) as Value | undefined;
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    if (this.isFull) {
      throw new Error(`database or disk is full; key is ${key}`);
    }
    this.content.set(key, value);
    await this.flushContent();
  }

  async deleteValue(key: string): Promise<void> {
    this.content.delete(key);
    await this.flushContent();
  }

  private async flushContent(): Promise<void> {
    this.pendingWriteCount += 1;
    try {
      await this.persistContent?.(this.content);
    } finally {
      this.pendingWriteCount -= 1;
    }
  }
}
