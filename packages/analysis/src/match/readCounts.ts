import type {Counts} from './types';

/** No count or damage total is near this. */
const MAX_AMOUNT = 2 ** 31 - 1;
export const GRID_SIZE = 256;

function isMap(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isAmount(value: unknown): value is number {
  return typeof value === 'number' && value >= 1 && value <= MAX_AMOUNT;
}

/** Visits each entry of one of the payload's maps, if it is one. */
export function eachEntry(
  map: unknown,
  visit: (key: string, value: unknown) => void,
): void {
  if (isMap(map)) {
    for (const key of Object.keys(map)) {
      if (key !== '__proto__') {
        visit(key, map[key]);
      }
    }
  }
}

/** Visits each entry whose value is a positive amount. */
export function eachCount(
  map: unknown,
  visit: (key: string, count: number) => void,
): void {
  eachEntry(map, (key, value) => {
    if (isAmount(value)) {
      visit(key, Math.round(value));
    }
  });
}

function isCounts(map: unknown): map is Counts {
  return (
    isMap(map) &&
    !Array.isArray(map) &&
    !Object.hasOwn(map, '__proto__') &&
    Object.values(map).every(
      value => isAmount(value) && Number.isInteger(value),
    )
  );
}

export function readCounts(map: unknown): Counts {
  // Copying costs far more than checking, and nearly every map is sound.
  if (isCounts(map)) {
    return map;
  }
  const counts: Counts = {};
  eachCount(map, (key, count) => {
    counts[key] = count;
  });
  return counts;
}

/** Visits each place of a map of counts by x, and then by y. */
export function eachPlace(
  map: unknown,
  visit: (x: number, y: number, count: number) => void,
): void {
  // A match has some 4,000 of these, so they are looked up by number, and without a callback for each level.
  for (const column of isMap(map) ? Object.keys(map) : []) {
    const x = Number(column);
    const counts = (map as Record<number, unknown>)[x];
    for (const row of isMap(counts) ? Object.keys(counts) : []) {
      const y = Number(row);
      const count = (counts as Record<number, unknown>)[y];
      if (isAmount(count) && isOnGrid(x, y)) {
        visit(x, y, count);
      }
    }
  }
}

export function isOnGrid(x: number, y: number): boolean {
  return x >= 0 && x < GRID_SIZE && y >= 0 && y < GRID_SIZE;
}
