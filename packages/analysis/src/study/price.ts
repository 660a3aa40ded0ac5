import type {Side} from '@gma/contract';
import {roundTo} from '../numbers';
import {PRICE_WINDOW_SEC} from '../winProbability';
import type {Replay} from './replay';

/** A team's chance just before a moment and 30 s after it. */
export interface Price {
  wpBefore: number;
  wpAfter: number;
}

const CHANCE_DECIMALS = 4;

/** Rounded first, so that the two teams' chances add to exactly 1. */
export function chanceFor(side: Side, radiantChance: number): number {
  const rounded = roundTo(radiantChance, CHANCE_DECIMALS);
  return side === 'radiant' ? rounded : roundTo(1 - rounded, CHANCE_DECIMALS);
}

export function priceOf(replay: Replay, side: Side, timeSec: number): Price {
  const {before, after} = replay.chance.across(
    timeSec - 1,
    timeSec + PRICE_WINDOW_SEC,
  );
  return {wpBefore: chanceFor(side, before), wpAfter: chanceFor(side, after)};
}

/** Percentage points of win chance lost; negative for a gain. */
export function pointsLost({wpBefore, wpAfter}: Price): number {
  return roundTo((wpBefore - wpAfter) * 100, 2);
}
