import { yieldAndCheckAbort } from './yieldAndCheckAbort';

const BATCH_SIZE = 500;

export async function processInBatches<Item>(
  items: readonly Item[],
  signal: AbortSignal | undefined,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await yieldAndCheckAbort(signal);
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach((item) => processItem(item));
  }
}
