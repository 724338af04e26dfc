import type { Clock } from '@/services/Clock';

const STORE_TIMEOUT_MILLISECONDS = 30_000;

export type TimeoutResult = { status: 'timedOut' };

/**
 * Calls `onResult` with a timeout after 30 seconds, and with the result of `request` whenever that arrives, even
 * after the timeout. Returns a function that stops both calls.
 */
export function watchStoreRequest<Result>(
  clock: Clock,
  request: Promise<Result>,
  onResult: (result: Result | TimeoutResult) => void,
): () => void {
  let isWatching = true;
  const cancelTimeout = clock.setTimeout(() => onResult({ status: 'timedOut' }), STORE_TIMEOUT_MILLISECONDS);
  void request.then((result) => {
    cancelTimeout();
    if (isWatching) {
      onResult(result);
    }
  });
  return () => {
    isWatching = false;
    cancelTimeout();
  };
}
