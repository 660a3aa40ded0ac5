import {setTimeout as sleep} from 'node:timers/promises';

const CALLS_AT_ONCE = 20;
const PATIENCE_MS = 300_000;

export function groupsOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** A few at a time. */
export async function forAll<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results = [];
  for (const some of groupsOf(items, CALLS_AT_ONCE)) {
    results.push(...(await Promise.all(some.map(work))));
  }
  return results;
}

export async function until(
  what: string,
  isDone: () => boolean | Promise<boolean>,
  patienceMs = PATIENCE_MS,
): Promise<void> {
  const deadline = Date.now() + patienceMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}`);
    }
    await sleep(100);
  }
}

/** Fails unless `work` ends in time. */
export function within<Result>(
  ms: number,
  what: string,
  work: Promise<Result>,
): Promise<Result> {
  return Promise.race([
    work,
    sleep(ms, undefined, {ref: false}).then(() =>
      Promise.reject(new Error(`${what} took over ${ms / 1000} s`)),
    ),
  ]);
}
