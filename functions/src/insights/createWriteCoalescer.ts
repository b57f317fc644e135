interface Batch<Item> {
  items: Item[];
  isStarted: boolean;
  completion: Promise<void>;
}

/**
 * Keeps at most one write in flight for each key. The items that arrive meanwhile share the next
 * write, which is the `writeItems` of the first of them.
 */
export function createWriteCoalescer<Item>() {
  const latestBatches = new Map<string, Batch<Item>>();

  /** Settles with the write that includes `item`. */
  return function enqueueWrite(
    key: string,
    item: Item,
    writeItems: (items: Item[]) => Promise<void>,
  ): Promise<void> {
    const latestBatch = latestBatches.get(key);
    if (latestBatch && !latestBatch.isStarted) {
      latestBatch.items.push(item);
      return latestBatch.completion;
    }

    const batch: Batch<Item> = {
      items: [item],
      isStarted: false,
      completion: Promise.allSettled([latestBatch?.completion])
        .then(() => {
          batch.isStarted = true;
          return writeItems(batch.items);
        })
        .finally(() => {
          if (latestBatches.get(key) === batch) latestBatches.delete(key);
        }),
    };
    latestBatches.set(key, batch);
    return batch.completion;
  };
}
