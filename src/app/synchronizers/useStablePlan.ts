import { useMemo } from 'react';

/** A copy of `plan` that keeps its identity until its JSON changes. Most saves change no plan, and need no device call. */
export function useStablePlan<Item>(plan: readonly Item[]): Item[] {
  const json = JSON.stringify(plan);
  return useMemo(() => JSON.parse(json) as Item[], [json]);
}
