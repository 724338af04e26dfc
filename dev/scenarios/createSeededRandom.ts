const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a generator of repeatable numbers from 0 up to 1: the Park–Miller minimal standard. */
export function createSeededRandom(seed: number): () => number {
  let state = ((seed + 1) * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
