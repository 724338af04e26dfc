import type { RandomSource } from '@/services/RandomSource';

/** Not cryptographically secure. */
export const fakeRandomSource: RandomSource = {
  createId: () => Math.random().toString(36).slice(2),
  getBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256)),
};
