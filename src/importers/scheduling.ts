import { ImportRefusalError } from './ImportRefusal';

const BATCH_SIZE = 500;

/** Lets pending touches and renders run, then stops the import if `signal` was aborted. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new ImportRefusalError({ reason: 'cancelled' });
  }
}

export async function processInBatches<Item>(
  items: readonly Item[],
  signal: AbortSignal | undefined,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await yieldToEventLoop(signal);
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach((item) => processItem(item));
  }
}
