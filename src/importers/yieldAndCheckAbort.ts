import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import { ImportRefusalError } from './ImportRefusal';

/** Rejects with the refusal `cancelled` when `signal` is aborted. */
export async function yieldAndCheckAbort(signal?: AbortSignal): Promise<void> {
  await yieldToEventLoop();
  if (signal?.aborted) {
    throw new ImportRefusalError({ reason: 'cancelled' });
  }
}
