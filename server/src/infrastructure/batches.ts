import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const DEFAULT_BATCH_SIZE = 1000;

/** Yields to the event loop between batches, so a long loop does not stall other requests. */
export async function* iterateBatches<Item>(
  items: readonly Item[],
  batchSize = DEFAULT_BATCH_SIZE,
): AsyncGenerator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0) await yieldToEventLoop();
    yield items.slice(index, index + batchSize);
  }
}
