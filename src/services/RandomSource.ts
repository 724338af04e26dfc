/** Cryptographically secure random values. */
export interface RandomSource {
  createId(): string;
  getBytes(byteCount: number): Uint8Array;
}
