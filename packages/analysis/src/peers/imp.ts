import fitted from '../fitted/imp.json';
import {isWalkover, sideOf, teamOf} from '../match/sides';
import type {Match} from '../match/types';
import {at, clamp, roundTo, sumBy} from '../numbers';
import type {PeerContext} from './context';
import {METRICS, type MetricName} from './metrics';
import type {PeerComparisons} from './peerComparisons';

/** Scoreboard metrics only, so that a replay changes the IMP only through the position. */
export const IMP_METRICS: readonly MetricName[] = [
  'gpm',
  'xpm',
  'kills',
  'deaths',
  'assists',
  'lastHits',
  'heroDamage',
  'towerDamage',
  'healing',
  'killShare',
];

/** One entry a position. The weights follow `IMP_METRICS` and are never negative. */
export type ImpModel = {weights: number[]; centre: number; scale: number}[];

/** The standard deviation that IMP is scaled to. */
export const IMP_SPREAD = 22;
/** A win raises all five players' figures. Subtracting this share of the allies' mean lets a good game show in a loss. */
const ALLY_SHARE = 0.35;
/** Caps each metric, so that no single one decides the IMP. */
const MOST_Z = 3;

/** Ten whole numbers in -100..100: our own figure, 0 for a typical game on that hero and position. */
export function impsOf(
  match: Match,
  contexts: readonly PeerContext[],
  comparisons: readonly PeerComparisons[],
): number[] {
  const hasNoPlay = isWalkover(match);
  return unroundedImps(contexts, comparisons, fitted).map((imp, player) =>
    hasNoPlay || at(match.players, player).heroId === 0
      ? 0
      : roundTo(clamp(imp, -100, 100), 0),
  );
}

export function unroundedImps(
  contexts: readonly PeerContext[],
  comparisons: readonly PeerComparisons[],
  model: ImpModel,
): number[] {
  const scores = contexts.map(({position}, player) =>
    scoreOf(at(comparisons, player), at(model, position - 1).weights),
  );
  return contexts.map(({position}, player) => {
    const {centre, scale} = at(model, position - 1);
    const own = at(scores, player);
    const team = sumBy(teamOf(sideOf(player)), ally => at(scores, ally));
    return scale * (own - (ALLY_SHARE * (team - own)) / 4 - centre);
  });
}

/** Standard deviations in the metric's good direction. */
export function meritOf(
  comparisons: PeerComparisons,
  name: MetricName,
): number | null {
  const z = comparisons[name]?.z;
  return z === undefined
    ? null
    : clamp(METRICS[name].higherIsBetter ? z : -z, -MOST_Z, MOST_Z);
}

function scoreOf(comparisons: PeerComparisons, weights: number[]): number {
  let score = 0;
  let total = 0;
  IMP_METRICS.forEach((name, index) => {
    const merit = meritOf(comparisons, name);
    if (merit !== null) {
      score += at(weights, index) * merit;
      total += at(weights, index);
    }
  });
  return total === 0 ? 0 : score / total;
}
