import {at, HERO_UNIT_PREFIX, sumBy, type Hero} from '@gma/analysis';
import type {Position, Side} from '@gma/contract';
import type {Persona} from './roster';
import type {Fixture} from './schedule';

export interface Totals {
  gold: number;
  xp: number;
  lastHits: number;
  denies: number;
}

export interface Takedown {
  timeSec: number;
  other: Player;
}

export interface Player extends Totals {
  slot: number;
  side: Side;
  hero: Hero;
  position: Position;
  persona: Persona | undefined;
  /** Multiplies their farm in the lane, and after it. */
  laneForm: number;
  form: number;
  /** Their totals at each whole minute. */
  samples: Totals[];
  deadUntilSec: number;
  /** When each of `deaths` would end without a buyback. */
  respawnTimes: number[];
  kills: Takedown[];
  deaths: Takedown[];
  assists: number;
  buybackTimes: number[];
  heroDamage: number;
  towerDamage: number;
}

export interface Fight {
  startSec: number;
  endSec: number;
  loser: Side;
  /** In the order of `Game.players`. */
  parts: {
    kills: Takedown[];
    deaths: number;
    damage: number;
    goldDelta: number;
  }[];
}

export interface Objective {
  timeSec: number;
  /** The side that took it. */
  side: Side;
  /** `roshan`, or a building such as `tower1_mid`. */
  target: string;
  /** Who had the last hit or took the Aegis. */
  player: Player | undefined;
}

/** A game as it stands at `nowSec`. */
export interface Game extends Fixture {
  durationSec: number;
  /** How much faster than usual gold and experience come. */
  pace: number;
  nowSec: number;
  players: Player[];
  fights: Fight[];
  objectives: Objective[];
}

export function byPosition<T>(row: readonly T[], player: Player): T {
  return at(row, player.position - 1);
}

export function aliveOn(game: Game, side: Side): Player[] {
  return game.players.filter(
    player => player.side === side && player.deadUntilSec <= game.nowSec,
  );
}

export function wasDeadAt(
  {deaths, respawnTimes}: Player,
  timeSec: number,
): boolean {
  return deaths.some(
    (death, index) =>
      timeSec >= death.timeSec && timeSec < at(respawnTimes, index),
  );
}

/** The hero's name in a replay's logs. */
export function unitOf({hero}: Player): string {
  return HERO_UNIT_PREFIX + hero.key;
}

/** Radiant's share of all gold less Dire's: about 0.1 in a rout. */
export function radiantLead({players}: Game): number {
  return (
    sumBy(players, ({side, gold}) => (side === 'radiant' ? gold : -gold)) /
    Math.max(
      1,
      sumBy(players, player => player.gold),
    )
  );
}

export function laneOf({side, position}: Player): 'bot' | 'mid' | 'top' {
  if (position === 2) {
    return 'mid';
  }
  const isSafeLane = position === 1 || position === 5;
  return isSafeLane === (side === 'radiant') ? 'bot' : 'top';
}
