import {totalAt} from '../../match/samples';
import {at, maxBy, sumBy} from '../../numbers';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {ReplayView} from '../../study/playerView';
import type {Habit, Observation} from '../habit';
import {
  readMetric,
  hasKillLog,
  LAST_HIT_GOLD,
  hadNoAbandon,
  worthOfGold,
} from '../observe';

const FARMING_ENDS_SEC = 1800;
const STRETCH_SEC = 300;

export const laneLastHits: Habit = {
  kind: 'lane_last_hits',
  shape: 'amount',
  decimals: 0,
  tier: 'basics',
  metric: 'lastHitsAt10',
  observe: view =>
    !view.support && hadNoAbandon(view, LANING_ENDS_SEC)
      ? readMetric(
          view,
          'lastHitsAt10',
          worthOfGold(view, LAST_HIT_GOLD, LANING_ENDS_SEC),
        )
      : null,
};

function secondsAlive(
  {replay, player}: ReplayView,
  fromSec: number,
  toSec: number,
): number {
  const deadSec = sumBy(at(replay.deathsOf, player), death =>
    Math.max(
      0,
      Math.min(death.backAtSec, toSec) - Math.max(death.timeSec, fromSec),
    ),
  );
  return Math.max(60, toSec - fromSec - deadSec);
}

function lastHitsPerMinuteAlive(
  view: ReplayView,
  fromSec: number,
  toSec: number,
): number {
  const lastHitsAt = (timeSec: number): number =>
    totalAt(view.own.lastHits, view.replay.timeline.sampleTimes, timeSec);
  return (
    (60 * (lastHitsAt(toSec) - lastHitsAt(fromSec))) /
    secondsAlive(view, fromSec, toSec)
  );
}

function midGameFarm(view: ReplayView): Observation | null {
  const samples = view.replay.timeline.sampleTimes.filter(
    timeSec =>
      timeSec >= LANING_ENDS_SEC &&
      timeSec <= Math.min(FARMING_ENDS_SEC, view.replay.judgedUntilSec),
  );
  const endSec = samples.at(-1) ?? 0;
  const slowestSec = maxBy(
    samples.filter(timeSec => timeSec + STRETCH_SEC <= endSec),
    timeSec => -lastHitsPerMinuteAlive(view, timeSec, timeSec + STRETCH_SEC),
  );
  if (slowestSec === undefined) {
    return null;
  }
  return {
    value: lastHitsPerMinuteAlive(view, LANING_ENDS_SEC, endSec),
    scale: 1,
    moments: [slowestSec],
    unitCost:
      (worthOfGold(view, LAST_HIT_GOLD, endSec) *
        secondsAlive(view, LANING_ENDS_SEC, endSec)) /
      60,
  };
}

export const farmGaps: Habit = {
  kind: 'farm_gaps',
  shape: 'amount',
  decimals: 1,
  tier: 'basics',
  observe: view =>
    hasKillLog(view) && !view.support ? midGameFarm(view) : null,
};
