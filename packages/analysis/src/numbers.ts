/** Indexes a list where a miss would be a bug, not a case. */
export function at<T>(list: ArrayLike<T>, index: number): T {
  const value = list[index];
  if (value === undefined) {
    throw new RangeError(`No entry ${index} in a list of ${list.length}`);
  }
  return value;
}

// These two meet every kind of array, where V8 runs `for...of` through a real iterator.

export function sumBy<T>(
  list: readonly T[],
  value: (entry: T) => number,
): number {
  let total = 0;
  for (let index = 0; index < list.length; index++) {
    total += value(list[index] as T);
  }
  return total;
}

/** The first entry with the highest value. */
export function maxBy<T>(
  list: readonly T[],
  value: (entry: T) => number,
): T | undefined {
  let best: T | undefined;
  let highest = -Infinity;
  for (let index = 0; index < list.length; index++) {
    const entry = list[index] as T;
    const candidate = value(entry);
    if (candidate > highest) {
      best = entry;
      highest = candidate;
    }
  }
  return best;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

const POWERS_OF_TEN = [1, 10, 100, 1000, 10_000];

export function roundTo(value: number, decimals: number): number {
  const scale = POWERS_OF_TEN[decimals] ?? 10 ** decimals;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}
