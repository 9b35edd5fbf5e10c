/** Small enough that other requests are served between two batches. */
const BATCH_SIZE = 2000;

export function* inBatches<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length; start += BATCH_SIZE)
    yield items.slice(start, start + BATCH_SIZE);
}
