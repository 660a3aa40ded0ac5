import {hadFullTeam, rivalOf} from '../causes';
import {otherSide} from '../match/sides';
import {at} from '../numbers';
import {METRICS, type MetricName} from '../peers';
import type {PlayerView} from '../study/playerView';

/** In standard deviations: closer figures say nothing about either player. */
const CLEAR_GAP = 1.5;
const LEAST_GAP = 3;

/** The figure of the enemy who played the same position, where it was clearly better, or clearly worse, than the player's. */
export function counterpartOf(
  {facts, match, side, player: you, comparisons}: PlayerView,
  metric: MetricName,
  did: 'better' | 'worse',
): {player: number; value: number} | null {
  const player = rivalOf(match, facts.positions, you);
  if (
    player === undefined ||
    at(match.players, player).abandoned ||
    (!match.timeline && !hadFullTeam(match, otherSide(side)))
  ) {
    return null;
  }
  const own = comparisons[metric];
  const value = at(facts.comparisons, player)[metric]?.value;
  if (!own || value === undefined) {
    return null;
  }
  const shouldBeHigher = METRICS[metric].higherIsBetter === (did === 'better');
  const gap = shouldBeHigher ? value - own.value : own.value - value;
  return gap >=
    Math.max(CLEAR_GAP * own.spread, metric === 'killShare' ? 0 : LEAST_GAP)
    ? {player, value}
    : null;
}
