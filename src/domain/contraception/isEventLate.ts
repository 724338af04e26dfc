import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';

import type { ContraceptionEvent, ContraceptionMethod } from './contraception';

// The shortest tolerance of any pill, that of the traditional progestin-only pills.
const PILL_TOLERANCE_MILLISECONDS = 3 * MILLISECONDS_PER_HOUR;

export function isEventLate(method: ContraceptionMethod, { occurredAt, dueAt }: ContraceptionEvent): boolean {
  const toleranceMilliseconds = method === 'pill' ? PILL_TOLERANCE_MILLISECONDS : MILLISECONDS_PER_DAY;
  return occurredAt !== undefined && dueAt !== undefined && occurredAt - dueAt > toleranceMilliseconds;
}
