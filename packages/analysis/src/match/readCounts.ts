import type {Counts, Place} from './types';

/** No count or damage total is near this, and no place. */
const MAX_AMOUNT = 2 ** 31 - 1;
const GRID_SIZE = 256;

/** Visits each entry of one of the payload's maps, if it is one. */
export function eachEntry(
  map: unknown,
  visit: (key: string, value: unknown) => void,
): void {
  if (typeof map === 'object' && map !== null) {
    for (const key of Object.keys(map)) {
      if (key !== '__proto__') {
        visit(key, (map as Record<string, unknown>)[key]);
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
    if (typeof value === 'number' && value >= 1 && value <= MAX_AMOUNT) {
      visit(key, Math.round(value));
    }
  });
}

export function readCounts(map: unknown): Counts {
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
  eachEntry(map, (column, counts) => {
    const x = Number(column);
    eachCount(counts, (row, count) => {
      const y = Number(row);
      if (isOnGrid({x, y})) {
        visit(x, y, count);
      }
    });
  });
}

export function isOnGrid({x, y}: Place): boolean {
  return x >= 0 && x < GRID_SIZE && y >= 0 && y < GRID_SIZE;
}
