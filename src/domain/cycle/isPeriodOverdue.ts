import type { CycleAnalysis } from './cycleAnalysis';

/** True when the next period is no longer expected within its margin. */
export function isPeriodOverdue(status: CycleAnalysis['status']): boolean {
  return status === 'late' || status === 'stale';
}
