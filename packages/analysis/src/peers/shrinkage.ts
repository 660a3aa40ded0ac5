/** A group's own players outweigh its neighbours' trend from this many on. */
export const THIN_SAMPLES = 40;
/** However many games a table holds, this many new ones count as much, so that a new patch takes over. */
const MOST_REMEMBERED = 300;

/** How many new players a stored figure is worth. */
export function priorWeight(samples: number): number {
  return THIN_SAMPLES + Math.min(samples, MOST_REMEMBERED);
}

export function blended(
  seen: number,
  seenWeight: number,
  assumed: number,
  assumedWeight: number,
): number {
  return (
    (seen * seenWeight + assumed * assumedWeight) / (seenWeight + assumedWeight)
  );
}

/** Four significant digits keep the stored tables small. */
export function significant(value: number): number {
  return Number(value.toPrecision(4));
}

/** Sums from which a multiplier is estimated as seen over expected. */
export class Tally {
  count = 0;
  private seen = 0;
  private expected = 0;

  add(seen: number, expected: number): void {
    this.seen += seen;
    this.expected += expected;
    this.count++;
  }

  ratio(assumed: number, assumedWeight: number): number {
    return this.count === 0
      ? assumed
      : blended(this.seen / this.expected, this.count, assumed, assumedWeight);
  }
}
