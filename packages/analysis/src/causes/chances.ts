import type {Side} from '@gma/contract';
import {chanceFor} from '../study/price';
import type {Replay} from '../study/replay';
import type {CauseSearch} from './cause';

/** A fall that the team came all the way back from still counts for this much. */
const RECOVERED_SHARE = 0.15;

export function chancesByMinute(
  replay: Replay,
  side: Side,
  untilSec: number,
): number[] {
  return Array.from({length: Math.floor(untilSec / 60) + 1}, (_, minute) =>
    chanceFor(side, replay.chance.at(60 * minute)),
  );
}

export function highestAfter({chances}: CauseSearch, timeSec: number): number {
  return Math.max(0, ...chances.slice(Math.max(0, Math.ceil(timeSec / 60))));
}

/** The points of a fall ending at `timeSec` that were never won back. */
export function lastingPoints(
  search: CauseSearch,
  before: number,
  after: number,
  timeSec: number,
): number {
  const fall = before - after;
  const lasting = before - Math.max(after, highestAfter(search, timeSec));
  return 100 * Math.max(0, lasting, RECOVERED_SHARE * fall);
}
