import type {Queue} from '@gma/contract';
import fitted from '../fitted/winProbability.json';
import {clamp} from '../numbers';
import {
  curveAt,
  STARTING_GOLD,
  knotPosition,
  normalMinute,
  usualGold,
  usualXp,
  goldScaleOf,
} from './clock';
import type {ModelInput} from './modelInput';
import {chanceOfLogit, winModelOf} from './model';

export const winProbabilityOf = winModelOf(fitted);

/** A moment's price is the change in the chance from the second before it to this long after. */
export const PRICE_WINDOW_SEC = 30;

/** How a team's gold and XP are usually shared out, richest first, twice over for the two teams. */
export const USUAL_SHARES = [1.4, 1.2, 1, 0.75, 0.65, 1.4, 1.2, 1, 0.75, 0.65];
/** The part of a team's gold that goes to its three richest heroes. */
const CORE_SHARE = 0.72;
const LAST_PRICED_MINUTE = 90;
/** By minute, filled in as they are asked for. */
const DEATH_COSTS: number[] = [];
const TURBO_DEATH_COSTS: number[] = [];

/** The win chance that this much extra team gold, gathered slowly and spent on items, is worth in an even game. */
export function chanceOfGold(
  gold: number,
  timeSec: number,
  queue: Queue,
): number {
  const minute = normalMinute(timeSec, queue);
  const position = knotPosition(minute);
  const {weights} = fitted;
  const weight =
    curveAt(weights.gold, position) +
    curveAt(weights.goldAlive, position) +
    curveAt(weights.itemWorth, position) +
    curveAt(weights.coreGold, position) * CORE_SHARE;
  return (
    chanceOfLogit((weight * gold) / (usualGold(minute) * goldScaleOf(queue))) -
    0.5
  );
}

/** What it costs in an even game when a hero of average wealth dies and nothing is taken in return. */
export function chanceOfDeath(timeSec: number, queue: Queue): number {
  const minute = clamp(Math.round(timeSec / 60), 1, LAST_PRICED_MINUTE);
  const known = queue === 'turbo' ? TURBO_DEATH_COSTS : DEATH_COSTS;
  return (known[minute] ??= priceLoneDeath(60 * minute, queue));
}

function priceLoneDeath(timeSec: number, queue: Queue): number {
  const beforeSec = timeSec - 1;
  const minute = normalMinute(beforeSec, queue);
  const earned = (usual: number, share: number): number[] => [
    (usual - STARTING_GOLD) * share * goldScaleOf(queue),
  ];
  const evenGame: ModelInput = {
    sampleTimes: [beforeSec],
    players: USUAL_SHARES.map(share => ({
      gold: earned(usualGold(minute), share),
      xp: earned(usualXp(minute), share),
      lastHits: [0],
      denies: [0],
      observerTimes: [],
      purchases: [],
    })),
    deaths: [{timeSec, player: 2, killer: 7, possibleRevival: null}],
    buybacks: [],
    buildings: [],
    roshanKills: [],
    tormentorKills: [],
    aegises: [],
  };
  const {before, after} = winProbabilityOf(
    {players: [], queue, startedAt: 0},
    evenGame,
  ).across(beforeSec, timeSec + PRICE_WINDOW_SEC);
  return before - after;
}
