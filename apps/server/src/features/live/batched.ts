import DataLoader from 'dataloader';

/** Keeps a batch of news under the bus's limit. */
const MOST_IN_A_BATCH = 40;

/** Calls made in one turn of the event loop share a query, so a busy server makes fewer and catches up. */
export function batched<Key, Value>(
  run: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MOST_IN_A_BATCH,
    batchScheduleFn: start => setImmediate(start),
  });
  return key => loader.load(key);
}
