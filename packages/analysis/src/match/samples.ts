export function byTime(a: {timeSec: number}, b: {timeSec: number}): number {
  return a.timeSec - b.timeSec;
}

/** Index of the last sample taken at or before a time, or -1 when there is none yet. */
export function sampleIndexAt(
  sampleTimes: readonly number[],
  timeSec: number,
): number {
  let low = 0;
  let high = sampleTimes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sampleTimes[middle] ?? Infinity) <= timeSec) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

/** A running total as last sampled. It never interpolates, which would leak the future. */
export function totalAt(
  totals: readonly number[],
  sampleTimes: readonly number[],
  timeSec: number,
): number {
  return totals[sampleIndexAt(sampleTimes, timeSec)] ?? 0;
}
