import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/services/RandomSource';

export const expoRandomSource: RandomSource = {
  createId: randomUUID,
  // expo-crypto's getRandomBytes can fall back to Math.random in development; getRandomValues never does.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
