import type {Queue} from '@gma/contract';
import {levelAtXp, respawnSec} from '../game/levels';
import {BUYBACK_PENALTY_SEC} from '../game/mechanics';
import {byTime, totalAt} from '../match/samples';
import {otherSide, sideOf, teamOf} from '../match/sides';
import type {Death} from '../match/types';
import {at} from '../numbers';
import type {ModelInput} from './modelInput';

/** How often a logged death that could have been a revival was a real one. */
const REAL_SHARE = {aegis: 0.8, reincarnation: 0.3};
export const BUYBACK_COOLDOWN_SEC = 480;
/** A hero earns nothing on the way back from the fountain either. */
const WALK_BACK_SEC = 15;
export const LONGEST_RESPAWN_SEC =
  respawnSec(Infinity, 'ranked') + BUYBACK_PENALTY_SEC;
export const LONGEST_PAYOUT_SEC = LONGEST_RESPAWN_SEC + WALK_BACK_SEC;

/** The time that one death keeps a hero out of the game. */
export interface DeadTime {
  timeSec: number;
  player: number;
  respawnAtSec: number;
  /** Infinity where there was none. Nothing before this second may depend on it. */
  buybackAtSec: number;
  /** The hero's buyback was on cooldown. */
  buybackOnCooldown: boolean;
  /** The chance that it was a real death. */
  certainty: number;
}

export const CAUSES = [
  'kill',
  'teamKill',
  'secondsOut',
  'tower',
  'barracks',
  'roshan',
  'tormentor',
] as const;
export type Cause = (typeof CAUSES)[number];

/** Something that changes players' gold and XP: at once, or evenly until `endSec`. */
export interface Payout {
  timeSec: number;
  endSec: number;
  cause: Cause;
  players: readonly number[];
  /** In the units of the cause's fitted rate: per event, or per second where it lasts. */
  size: number;
  /** Whose death caused it; null for an objective. */
  victim: number | null;
}

const ALONE = Array.from({length: 10}, (_, player) => [player]);

function certaintyOf({possibleRevival}: Death): number {
  return possibleRevival === null ? 1 : REAL_SHARE[possibleRevival];
}

/** One for each logged death. None depends on another, so that one more death never shortens any. */
export function deadTimesOf(timeline: ModelInput, queue: Queue): DeadTime[] {
  return timeline.deaths.map(death => {
    const {timeSec, player} = death;
    let buybackOnCooldown = false;
    let buybackAtSec = Infinity;
    for (const buyback of timeline.buybacks) {
      if (buyback.player !== player) {
        continue;
      }
      if (buyback.timeSec >= timeSec) {
        buybackAtSec = buyback.timeSec;
        break;
      }
      buybackOnCooldown = timeSec - buyback.timeSec < BUYBACK_COOLDOWN_SEC;
    }
    const xp = totalAt(
      at(timeline.players, player).xp,
      timeline.sampleTimes,
      timeSec,
    );
    return {
      timeSec,
      player,
      respawnAtSec:
        timeSec +
        respawnSec(levelAtXp(xp), queue) +
        (buybackOnCooldown ? BUYBACK_PENALTY_SEC : 0),
      buybackAtSec,
      buybackOnCooldown,
      certainty: certaintyOf(death),
    };
  });
}

/** In time order. */
export function payoutsOf(
  timeline: ModelInput,
  deadTimes: readonly DeadTime[],
): Payout[] {
  const payouts: Payout[] = [];
  const pay = (
    timeSec: number,
    cause: Cause,
    players: readonly number[],
    size = 1,
    victim: number | null = null,
    endSec = timeSec,
  ): void => {
    payouts.push({timeSec, endSec, cause, players, size, victim});
  };
  timeline.deaths.forEach(({timeSec, player, killer}, index) => {
    const {certainty, respawnAtSec, buybackAtSec} = at(deadTimes, index);
    const backAtSec = Math.min(respawnAtSec, buybackAtSec) + WALK_BACK_SEC;
    pay(
      timeSec,
      'secondsOut',
      at(ALONE, player),
      -certainty,
      player,
      backAtSec,
    );
    if (killer !== null) {
      pay(timeSec, 'kill', at(ALONE, killer), certainty, player);
      pay(
        timeSec,
        'teamKill',
        teamOf(otherSide(sideOf(player))),
        certainty,
        player,
      );
    }
  });
  for (const {timeSec, kind, owner} of timeline.buildings) {
    if (kind !== 'ancient') {
      pay(
        timeSec,
        kind === 'tower' ? 'tower' : 'barracks',
        teamOf(otherSide(owner)),
      );
    }
  }
  for (const {timeSec, side} of timeline.roshanKills) {
    pay(timeSec, 'roshan', teamOf(side));
  }
  for (const {timeSec, side} of timeline.tormentorKills) {
    pay(timeSec, 'tormentor', teamOf(side));
  }
  return payouts.sort(byTime);
}

/** How much of a payout falls after one second and up to another. */
export function paidBetween(
  {timeSec, endSec, size}: Payout,
  fromSec: number,
  toSec: number,
): number {
  if (endSec === timeSec) {
    return timeSec > fromSec && timeSec <= toSec ? size : 0;
  }
  return (
    size * Math.max(0, Math.min(endSec, toSec) - Math.max(timeSec, fromSec))
  );
}
