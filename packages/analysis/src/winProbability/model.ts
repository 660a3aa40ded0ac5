import type {Queue} from '@gma/contract';
import {patchAt} from '../game/patches';
import {at, clamp} from '../numbers';
import {curveAt, earliness, knotPosition, lateness, peakness} from './clock';
import {signOf, type Course} from './course';
import {LEAD_NAMES, type LeadName} from './leads';
import {WARES} from './purchases';
import {Situation, type Bounties} from './situation';

export interface ChanceChange {
  before: number;
  after: number;
}

export interface WinProbability {
  /** Radiant's chance at any second. Events at that second count. */
  at(timeSec: number): number;
  /** Both ends rest on the gold and XP sample of `fromSec`, so a later sample's step never passes for an event's cost. */
  across(fromSec: number, toSec: number): ChanceChange;
}

/** Log-odds for the hero's team. */
export interface HeroTerms {
  strength: number;
  /** Times `lateness`. */
  scaling: number;
  /** Times `peakness`. */
  peak: number;
  /** Times the hero's gold above the usual. Never so negative that it outweighs the gold lead's own weight. */
  gold: number;
  /** Times `riches`: some heroes do more than others with a fortune. Bounded together with `gold`. */
  rich: number;
  xp: number;
}

/** Log-odds for the buyer's team. */
export interface ItemTerms {
  lasting: number;
  /** Times `earliness`. */
  early: number;
}

export interface Coefficients {
  bounties: Bounties;
  /** Log-odds per unit of each lead, as curves over the knots. */
  weights: Record<LeadName, number[]>;
  /** By hero ID. */
  heroes: Record<string, HeroTerms>;
  /** By patch name, then hero ID: what that patch adds to the hero's `peak`. */
  patchPeaks: Record<string, Record<string, number>>;
  /** By item key. */
  items: Record<string, ItemTerms>;
}

/** What is known of a match before it starts. */
export interface Draft {
  players: readonly {heroId: number}[];
  queue: Queue;
  /** Unix seconds. */
  startedAt: number;
}

export type WinModel = (draft: Draft, course: Course) => WinProbability;

const NEUTRAL_HERO: HeroTerms = {
  strength: 0,
  scaling: 0,
  peak: 0,
  gold: 0,
  rich: 0,
  xp: 0,
};
const NEUTRAL_ITEM: ItemTerms = {lasting: 0, early: 0};
/** No game is surer than about 999 in 1,000. */
const MAX_LOGIT = 7;
const RICH_FROM = 1.1;

export function chanceOfLogit(logit: number): number {
  return 1 / (1 + Math.exp(-clamp(logit, -MAX_LOGIT, MAX_LOGIT)));
}

/** How far a hero's gold, where 1 is usual, is beyond a little above the usual. */
export function riches(gold: number): number {
  return Math.max(0, gold - RICH_FROM);
}

export function winModelOf({
  bounties,
  weights,
  heroes,
  patchPeaks,
  items,
}: Coefficients): WinModel {
  const curves = LEAD_NAMES.map(name => weights[name]);
  const wareTerms = WARES.map(({key}) => items[key] ?? NEUTRAL_ITEM);
  return ({players, queue, startedAt}, course) => {
    const situation = new Situation(course, queue, bounties);
    const peaks = patchPeaks[patchAt(new Date(startedAt * 1000)).name];
    const lineUp = players.map(({heroId}): HeroTerms => {
      const {strength, scaling, peak, gold, rich, xp} =
        heroes[heroId] ?? NEUTRAL_HERO;
      return {
        strength,
        scaling,
        peak: peak + (peaks?.[heroId] ?? 0),
        gold,
        rich,
        xp,
      };
    });
    const bought = itemTermsBySample(situation, wareTerms);
    const chance = (timeSec: number, sampledBySec: number): number => {
      situation.moveTo(timeSec, sampledBySec);
      const {minute, sample, leads} = situation;
      const {lasting, early} = sample < 0 ? NEUTRAL_ITEM : at(bought, sample);
      const position = knotPosition(minute);
      let logit =
        lasting + early * earliness(minute) + heroLogit(situation, lineUp);
      let lead = 0;
      for (const curve of curves) {
        logit += curveAt(curve, position) * (leads[lead++] ?? 0);
      }
      return chanceOfLogit(logit);
    };
    // The chart, the prices and the advice of ten reviews all ask about the same seconds.
    const readings = new Map<number, number>();
    const read = (timeSec: number): number => {
      let reading = readings.get(timeSec);
      if (reading === undefined) {
        reading = chance(timeSec, timeSec);
        readings.set(timeSec, reading);
      }
      return reading;
    };
    return {
      at: read,
      across: (fromSec, toSec) => ({
        before: read(fromSec),
        after: chance(toSec, fromSec),
      }),
    };
  };
}

function heroLogit(
  {minute, gold, xp}: Situation,
  lineUp: readonly HeroTerms[],
): number {
  const late = lateness(minute);
  const peak = peakness(minute);
  let logit = 0;
  let player = 0;
  for (const hero of lineUp) {
    logit +=
      signOf(player) *
      (hero.strength +
        hero.scaling * late +
        hero.peak * peak +
        hero.gold * ((gold[player] ?? 1) - 1) +
        hero.rich * riches(gold[player] ?? 1) +
        hero.xp * ((xp[player] ?? 1) - 1));
    player++;
  }
  return logit;
}

function itemTermsBySample(
  {baskets}: Situation,
  wareTerms: readonly ItemTerms[],
): ItemTerms[] {
  let sofar = NEUTRAL_ITEM;
  return baskets.map(({wares, signs}) => {
    let {lasting, early} = sofar;
    let entry = 0;
    for (const {index} of wares) {
      const terms = wareTerms[index] ?? NEUTRAL_ITEM;
      const sign = signs[entry++] ?? 0;
      lasting += sign * terms.lasting;
      early += sign * terms.early;
    }
    sofar = {lasting, early};
    return sofar;
  });
}
