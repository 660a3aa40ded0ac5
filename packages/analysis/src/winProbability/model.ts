import type {Queue} from '@gma/contract';
import {patchAt} from '../game/patches';
import {at, clamp} from '../numbers';
import {
  curveAt,
  earlyGameWeight,
  knotPosition,
  lateGameWeight,
  midGameWeight,
} from './clock';
import {signOf, type ModelInput} from './modelInput';
import {LEAD_NAMES, type LeadName} from './leads';
import {SHOP_ITEMS} from './purchases';
import {GameState, type Bounties, type Spared} from './gameState';

export interface ChanceChange {
  before: number;
  after: number;
}

export interface WinProbability {
  /** Radiant's chance at any second. Events at that second count. */
  at(timeSec: number): number;
  /** Both ends rest on the gold and XP sample of `fromSec`, so a later sample's step never passes for an event's cost. */
  across(fromSec: number, toSec: number): ChanceChange;
  /** The `after` of `across`, had this player neither died nor bought back after `fromSec`. All else stays as it happened. */
  sparing(player: number, fromSec: number, toSec: number): number;
}

/** Log-odds for the hero's team. */
export interface HeroTerms {
  strength: number;
  /** Times `lateGameWeight`. */
  scaling: number;
  /** Times `midGameWeight`. */
  peak: number;
  /** Times the hero's gold above the usual. Never so negative that it outweighs the gold lead's own weight. */
  gold: number;
  /** Times `surplusGold`: some heroes do more than others when far ahead in gold. Bounded together with `gold`. */
  rich: number;
  xp: number;
}

/** Log-odds for the buyer's team. */
export interface ItemTerms {
  lasting: number;
  /** Times `earlyGameWeight`. */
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
export interface MatchSetup {
  players: readonly {heroId: number}[];
  queue: Queue;
  /** Unix seconds. */
  startedAt: number;
}

export type WinModel = (draft: MatchSetup, input: ModelInput) => WinProbability;

const NEUTRAL_HERO: HeroTerms = {
  strength: 0,
  scaling: 0,
  peak: 0,
  gold: 0,
  rich: 0,
  xp: 0,
};
const NEUTRAL_ITEM: ItemTerms = {lasting: 0, early: 0};
/** Caps the chance at about 999 in 1,000. */
const MAX_LOGIT = 7;
const RICH_FROM = 1.1;

export function chanceOfLogit(logit: number): number {
  return 1 / (1 + Math.exp(-clamp(logit, -MAX_LOGIT, MAX_LOGIT)));
}

/** A hero's gold beyond `RICH_FROM`, where 1 is the usual total. */
export function surplusGold(gold: number): number {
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
  const itemTerms = SHOP_ITEMS.map(({key}) => items[key] ?? NEUTRAL_ITEM);
  return ({players, queue, startedAt}, input) => {
    const state = new GameState(input, queue, bounties);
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
    const bought = itemTermsBySample(state, itemTerms);
    const chance = (
      timeSec: number,
      sampledBySec: number,
      spared: Spared | null = null,
    ): number => {
      state.moveTo(timeSec, sampledBySec, spared);
      const {minute, sample, leads} = state;
      const {lasting, early} = sample < 0 ? NEUTRAL_ITEM : at(bought, sample);
      const position = knotPosition(minute);
      let logit =
        lasting + early * earlyGameWeight(minute) + heroLogit(state, lineUp);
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
      sparing: (player, fromSec, toSec) =>
        chance(toSec, fromSec, {player, fromSec: fromSec + 1}),
    };
  };
}

function heroLogit(
  {minute, gold, xp}: GameState,
  lineUp: readonly HeroTerms[],
): number {
  const late = lateGameWeight(minute);
  const peak = midGameWeight(minute);
  let logit = 0;
  let player = 0;
  for (const hero of lineUp) {
    logit +=
      signOf(player) *
      (hero.strength +
        hero.scaling * late +
        hero.peak * peak +
        hero.gold * ((gold[player] ?? 1) - 1) +
        hero.rich * surplusGold(gold[player] ?? 1) +
        hero.xp * ((xp[player] ?? 1) - 1));
    player++;
  }
  return logit;
}

function itemTermsBySample(
  {purchases}: GameState,
  itemTerms: readonly ItemTerms[],
): ItemTerms[] {
  let total = NEUTRAL_ITEM;
  return purchases.map(({items, signs}) => {
    let {lasting, early} = total;
    let entry = 0;
    for (const {index} of items) {
      const terms = itemTerms[index] ?? NEUTRAL_ITEM;
      const sign = signs[entry++] ?? 0;
      lasting += sign * terms.lasting;
      early += sign * terms.early;
    }
    total = {lasting, early};
    return total;
  });
}
