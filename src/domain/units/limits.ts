import { z } from 'zod';

/** Both bounds are inclusive. */
export type Limits = { minimum: number; maximum: number };

export function isWithinLimits(value: number, { minimum, maximum }: Limits): boolean {
  return value >= minimum && value <= maximum;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function createIntegerSchema({ minimum, maximum }: Limits): z.ZodInt {
  return z.int().min(minimum).max(maximum);
}
