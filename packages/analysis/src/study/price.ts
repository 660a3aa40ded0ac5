import type {Side} from '@gma/contract';
import {memoised} from '../memo';
import {roundTo} from '../numbers';
import {PRICE_WINDOW_SEC, type ChanceChange} from '../winProbability';
import {perTeam, type TeamView, type Replay} from './replay';

/** A team's chance before and after something happened. */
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

export function priceFor(side: Side, {before, after}: ChanceChange): Price {
  return {wpBefore: chanceFor(side, before), wpAfter: chanceFor(side, after)};
}

/** From just before a moment to 30 s after it. */
export function priceOf(replay: Replay, side: Side, timeSec: number): Price {
  return priceFor(
    side,
    replay.chance.across(timeSec - 1, timeSec + PRICE_WINDOW_SEC),
  );
}

const pricesOf = perTeam(({replay, side}) =>
  memoised((timeSec: number) => priceOf(replay, side, timeSec)),
);

/** `priceOf`, worked out once for all the teammates and habits that ask about a second. */
export function teamPriceOf(team: TeamView, timeSec: number): Price {
  return pricesOf(team)(timeSec);
}

/** Percentage points of win chance lost; negative for a gain. */
export function pointsLost({wpBefore, wpAfter}: Price): number {
  return roundTo((wpBefore - wpAfter) * 100, 2);
}

export function pointsGained({wpBefore, wpAfter}: Price): number {
  return pointsLost({wpBefore: wpAfter, wpAfter: wpBefore});
}
