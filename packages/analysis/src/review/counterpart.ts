import {otherSide, teamOf} from '../match/sides';
import {at} from '../numbers';
import {METRICS, type MetricName} from '../peers';
import type {PlayerView} from '../study/playerView';

/** Figures this close say nothing about either player. */
const CLEAR_GAP = 1.15;

/** The figure of the enemy who played the same position, where it was clearly better, or clearly worse, than the player's. */
export function counterpartOf(
  {facts, match, side, position, standings}: PlayerView,
  metric: MetricName,
  did: 'better' | 'worse',
): {player: number; value: number} | null {
  const player = teamOf(otherSide(side)).find(
    enemy => facts.positions[enemy] === position,
  );
  if (player === undefined || at(match.players, player).abandoned) {
    return null;
  }
  const own = standings[metric]?.value;
  const value = at(facts.standings, player)[metric]?.value;
  if (own === undefined || value === undefined) {
    return null;
  }
  const shouldBeHigher = METRICS[metric].higherIsBetter === (did === 'better');
  const [high, low] = shouldBeHigher ? [value, own] : [own, value];
  return high > CLEAR_GAP * low ? {player, value} : null;
}
