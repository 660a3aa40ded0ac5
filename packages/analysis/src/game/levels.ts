import {xp_level} from 'dotaconstants';
import type {Queue} from '@gma/contract';
import {at, clamp} from '../numbers';

/** Seconds dead at levels 1 to 25. */
const RESPAWN_SEC = [
  12, 15, 18, 21, 24, 26, 28, 30, 32, 34, 36, 44, 46, 48, 50, 52, 54, 65, 70,
  75, 80, 85, 90, 95, 100,
];
const TURBO_RESPAWN_SHARE = 0.75;
/** The first level at which an ultimate can be learnt. */
export const ULTIMATE_LEVEL = 6;

export function levelAtXp(xp: number): number {
  const next = xp_level.findIndex(needed => needed > xp);
  return next === -1 ? xp_level.length : Math.max(1, next);
}

export function respawnSec(level: number, queue: Queue): number {
  const seconds = at(RESPAWN_SEC, clamp(level, 1, RESPAWN_SEC.length) - 1);
  return queue === 'turbo'
    ? Math.round(seconds * TURBO_RESPAWN_SHARE)
    : seconds;
}
