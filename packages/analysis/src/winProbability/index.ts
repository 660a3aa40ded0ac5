import type {Queue} from '@gma/contract';
import fitted from '../fitted/winProbability.json';
import type {Match, Timeline} from '../match/types';
import {clamp} from '../numbers';
import {
  curveAt,
  knotPosition,
  normalMinute,
  usualGold,
  usualXp,
  wealthOf,
} from './clock';
import {FEATURES, situationReader} from './features';

export interface WinProbability {
  /** Radiant's chance at any second. Events at that second count. */
  at(timeSec: number): number;
  /** Both ends rest on the gold and XP sample of `fromSec`, so a later sample's step never passes for an event's cost. */
  across(fromSec: number, toSec: number): {before: number; after: number};
}

const chanceOf = (logit: number): number =>
  1 / (1 + Math.exp(-clamp(logit, -7, 7)));
const curves = FEATURES.map(name => fitted.weights[name]);

export function winProbabilityOf(
  match: Match,
  timeline: Timeline,
): WinProbability {
  const read = situationReader(timeline, match.queue, fitted.bounties);
  const chance = (timeSec: number, sampledBySec: number): number => {
    const {minute, leads} = read(timeSec, sampledBySec);
    const position = knotPosition(minute);
    return chanceOf(
      curves.reduce(
        (sum, curve, index) =>
          sum + curveAt(curve, position) * (leads[index] ?? 0),
        0,
      ),
    );
  };
  return {
    at: timeSec => chance(timeSec, timeSec),
    across: (fromSec, toSec) => ({
      before: chance(fromSec, fromSec),
      after: chance(toSec, fromSec),
    }),
  };
}

/** The win chance that this much extra team gold is worth in an even game. */
export function chanceOfGold(
  gold: number,
  timeSec: number,
  queue: Queue,
): number {
  const minute = normalMinute(timeSec, queue);
  const {gold: plain, goldAlive, rootGold} = fitted.weights;
  const weight = [plain, goldAlive, rootGold].reduce(
    (sum, curve) => sum + curveAt(curve, knotPosition(minute)),
    0,
  );
  return chanceOf((weight * gold) / wealthOf(queue) / usualGold(minute)) - 0.5;
}

/** What one typical untraded death costs in an even game. */
export function chanceOfDeath(timeSec: number, queue: Queue): number {
  const minute = normalMinute(timeSec, queue);
  const wealth = wealthOf(queue);
  const totals = {
    gold: [usualGold(minute) * wealth],
    xp: [usualXp(minute) * wealth],
  };
  const read = situationReader(
    {
      sampleTimes: [timeSec - 1],
      players: Array.from({length: 10}, () => totals),
      deaths: [{timeSec, player: 5, killer: 0, possibleRevival: null}],
      buybacks: [],
      buildings: [],
      roshanKills: [],
      tormentorKills: [],
      aegises: [],
    } as unknown as Timeline,
    queue,
    fitted.bounties,
  );
  const {leads} = read(timeSec + 30, timeSec);
  return (
    chanceOf(
      curves.reduce(
        (sum, curve, index) =>
          sum + curveAt(curve, knotPosition(minute)) * (leads[index] ?? 0),
        0,
      ),
    ) - 0.5
  );
}
