import type {Tone} from '@gma/contract';
import {hasAbandon} from '../match/sides';
import {at, maxBy, roundTo} from '../numbers';
import {METRICS, NOTABLE_Z} from '../peers';
import {LANING_ENDS_SEC, type LaneResult} from '../study/lanes';
import type {ReplayView} from '../study/playerView';
import {lanerOf, type Opponent} from './opponents';
import {hasPeers} from './verdict';

const LANE_METRICS = [
  'lastHitsAt10',
  'deniesAt10',
  'goldAt10',
  'xpAt10',
  'deathsAt10',
] as const;

export interface LaneFigure {
  metric: (typeof LANE_METRICS)[number];
  value: number;
  /** Null in a game that has no peers, such as one against bots. */
  usual: number | null;
  tone: Tone;
}

export interface LaningFacts {
  /** Null without a fixed lane opponent. */
  result: LaneResult | null;
  /** Empty where the replay has no sample at 10:00. */
  figures: LaneFigure[];
  /** The opponent who killed the player most in the lane, or else their core. Null in a lane won without a death to them. */
  threat: (Opponent & {kills: number}) | null;
  hadAbandon: boolean;
}

export function laningOf(view: ReplayView): LaningFacts {
  return {
    result: view.lane,
    figures: LANE_METRICS.map(metric => figureOf(metric, view)).filter(
      figure => figure !== null,
    ),
    threat: view.lane && threatOf(view.lane, view),
    hadAbandon:
      hasAbandon(view.match) && view.replay.judgedUntilSec < LANING_ENDS_SEC,
  };
}

function threatOf(
  {opponents, outcome}: LaneResult,
  {match, facts, replay, player}: ReplayView,
): LaningFacts['threat'] {
  const killsOf = (enemy: number): number =>
    at(replay.deathsOf, player).filter(
      ({killer, timeSec}) =>
        killer === enemy && timeSec >= 0 && timeSec <= LANING_ENDS_SEC,
    ).length;
  // Kills first; the higher position breaks a tie.
  const enemy = maxBy(
    opponents,
    opponent => killsOf(opponent) - at(facts.positions, opponent) / 10,
  );
  const kills = enemy === undefined ? 0 : killsOf(enemy);
  const laner = outcome === 'won' && kills === 0 ? null : lanerOf(match, enemy);
  return laner && {kills, ...laner};
}

function figureOf(
  metric: LaneFigure['metric'],
  {match, comparisons, support}: ReplayView,
): LaneFigure | null {
  const comparison = comparisons[metric];
  if (!comparison) {
    return null;
  }
  if (!hasPeers(match)) {
    return {metric, value: comparison.value, usual: null, tone: 'neutral'};
  }
  // Last hits are not a support's job.
  const judged = !(support && metric === 'lastHitsAt10');
  const z = METRICS[metric].higherIsBetter ? comparison.z : -comparison.z;
  return {
    metric,
    value: comparison.value,
    usual: roundTo(comparison.expected, metric === 'deathsAt10' ? 1 : 0),
    tone:
      !judged || Math.abs(z) < NOTABLE_Z ? 'neutral' : z > 0 ? 'good' : 'bad',
  };
}
