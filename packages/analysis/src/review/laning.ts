import type {Tone} from '@gma/contract';
import {roundTo} from '../numbers';
import {METRICS, NOTABLE_Z} from '../peers';
import {LANING_ENDS_SEC, type LaneResult} from '../study/lanes';
import type {ReplayView} from '../study/playerView';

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
  usual: number;
  tone: Tone;
}

export interface LaningFacts {
  /** Null without a fixed lane opponent. */
  result: LaneResult | null;
  /** Empty where the replay has no sample at 10:00. */
  figures: LaneFigure[];
  hadAbandon: boolean;
}

export function laningOf(view: ReplayView): LaningFacts {
  return {
    result: view.lane,
    figures: LANE_METRICS.map(metric => figureOf(metric, view)).filter(
      figure => figure !== null,
    ),
    hadAbandon: view.replay.judgedUntilSec < LANING_ENDS_SEC,
  };
}

function figureOf(
  metric: LaneFigure['metric'],
  {standings, support}: ReplayView,
): LaneFigure | null {
  const standing = standings[metric];
  if (!standing) {
    return null;
  }
  // Last hits are not a support's job.
  const judged = !(support && metric === 'lastHitsAt10');
  const z = METRICS[metric].higherIsBetter ? standing.z : -standing.z;
  return {
    metric,
    value: standing.value,
    usual: roundTo(standing.expected, metric === 'deathsAt10' ? 1 : 0),
    tone:
      !judged || Math.abs(z) < NOTABLE_Z ? 'neutral' : z > 0 ? 'good' : 'bad',
  };
}
