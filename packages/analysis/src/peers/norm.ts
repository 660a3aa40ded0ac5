import {at, clamp} from '../numbers';
import type {PeerContext} from './context';

/** What to expect of one measure that is never negative: level x hero x game length x rank lead. Plain JSON. */
export interface Norm {
  /** Variance grows as the mean to this power. */
  power: number;
  /** Set for counts, so that one event where almost none is expected is not a wonder. */
  leastSpread?: number;
  /** The log of the mean is this much higher for each bracket of `rankLead`. */
  leadSlope: number;
  /** Position 1 first. */
  positions: PositionNorm[];
  /** By hero ID: a multiplier for each position. */
  heroes: Record<string, number[] | undefined>;
}

export interface PositionNorm {
  /** Herald to Immortal, then lobbies without ranks, then Turbo. */
  groups: GroupNorm[];
  /** The log of the mean is `slope * x + bend * x * x` higher at `x = lengthOf(context)`. */
  slope: number;
  bend: number;
  /** Where the median lies, in standard deviations from the mean. */
  medianZ: number;
}

export interface GroupNorm {
  /** The mean on an average hero in a game of 40 minutes among equals. */
  level: number;
  /** Variance over the mean to the norm's `power`. */
  dispersion: number;
  samples: number;
}

export interface Expectation {
  mean: number;
  median: number;
  /** The standard deviation. */
  spread: number;
  /** Players seen of this position and bracket; in Turbo, of this position in Turbo. */
  samples: number;
}

export const BRACKETS = 8;
const UNRANKED_GROUP = BRACKETS;
export const TURBO_GROUP = BRACKETS + 1;

/** A hero that never heals can still buy a Mekansm: its spread keeps this share of the position's. */
const LEAST_SPREAD_SHARE = 0.4;
export const USUAL_LENGTH_SEC = 2400;
/** The curve is not trusted past the lengths that it was fitted on. */
const SHORTEST_SEC = 600;
const LONGEST_SEC = 5400;

export function groupOf({turbo, ranked, bracket}: PeerContext): number {
  if (turbo) {
    return TURBO_GROUP;
  }
  return ranked ? clamp(Math.round(bracket), 1, BRACKETS) - 1 : UNRANKED_GROUP;
}

export function lengthOf({durationSec}: PeerContext): number {
  return Math.log(
    clamp(durationSec, SHORTEST_SEC, LONGEST_SEC) / USUAL_LENGTH_SEC,
  );
}

export function expectationOf(norm: Norm, context: PeerContext): Expectation {
  const column = context.position - 1;
  const {groups, slope, bend, medianZ} = at(norm.positions, column);
  const {level, dispersion, samples} = at(groups, groupOf(context));
  const length = lengthOf(context);
  const anyHero =
    level *
    Math.exp(
      length * (slope + bend * length) + norm.leadSlope * context.rankLead,
    );
  const mean = anyHero * (norm.heroes[context.heroId]?.[column] ?? 1);
  const modelled = Math.sqrt(dispersion * raised(mean, norm.power));
  const spread = Math.max(
    modelled,
    norm.leastSpread ?? 0,
    LEAST_SPREAD_SHARE * Math.sqrt(dispersion * raised(anyHero, norm.power)),
  );
  return {
    mean,
    median: Math.max(0, mean + medianZ * modelled),
    spread,
    samples,
  };
}

/** `base ** power` for a power of 1, 1.5 or 2, several times faster. */
export function raised(base: number, power: number): number {
  if (power === 1) {
    return base;
  }
  return base * (power === 2 ? base : Math.sqrt(base));
}
