import {holds, type Ward} from '../../match';
import {sideOf} from '../../match/sides';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {PlayerView, ReplayView} from '../../study/playerView';
import type {Habit} from '../habit';
import {readMetric, hadNoAbandon, worthOfGold, worthOfXp} from '../observe';

// The data cannot price vision, so these are its assumed worth in gold.
const OBSERVER_GOLD = 250;
const DEWARD_GOLD = 400;
const STACK_GOLD = 150;
const TEN_MINUTES = 600;

function supportedThroughout(view: PlayerView): boolean {
  return (
    view.support &&
    hadNoAbandon(view) &&
    view.match.durationSec >= 2 * TEN_MINUTES
  );
}

export const thinVision: Habit = {
  kind: 'thin_vision',
  shape: 'amount',
  decimals: 1,
  tier: 'basics',
  metric: 'observers',
  observe: view =>
    supportedThroughout(view)
      ? readMetric(
          view,
          'observers',
          worthOfGold(view, OBSERVER_GOLD),
          TEN_MINUTES,
        )
      : null,
};

export const leavingWards: Habit = {
  kind: 'leaving_wards',
  shape: 'amount',
  decimals: 0,
  tier: 'advanced',
  metric: 'observersKilled',
  observe: view =>
    supportedThroughout(view)
      ? readMetric(view, 'observersKilled', worthOfGold(view, DEWARD_GOLD))
      : null,
};

/** Two wards this close, in map cells, are under one sentry. */
const SAME_SPOT = 6;

/** The player's observers that the enemy destroyed at a spot where the team had lost one before it was placed. */
export function wardsLostAgain({replay, player, side}: ReplayView): Ward[] {
  const lost = replay.timeline.wards.filter(
    ({kind, end, player: owner}) =>
      kind === 'observer' &&
      sideOf(owner) === side &&
      end?.destroyed &&
      (end.destroyer === null || sideOf(end.destroyer) !== side),
  );
  return lost.filter(
    ward =>
      ward.player === player &&
      lost.some(
        ({end, x, y}) =>
          end &&
          end.timeSec < ward.timeSec &&
          Math.hypot(x - ward.x, y - ward.y) <= SAME_SPOT,
      ),
  );
}

export const predictableWards: Habit = {
  kind: 'predictable_wards',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe(view) {
    if (
      !view.replay ||
      !holds(view.replay.timeline, 'wardEnds') ||
      !supportedThroughout(view)
    ) {
      return null;
    }
    const moments = wardsLostAgain(view).map(({timeSec}) => timeSec);
    return {
      value: moments.length,
      scale: 1,
      moments,
      unitCost: worthOfGold(view, OBSERVER_GOLD + DEWARD_GOLD),
    };
  },
};

export const notStacking: Habit = {
  kind: 'not_stacking',
  shape: 'amount',
  decimals: 0,
  tier: 'advanced',
  metric: 'campsStacked',
  observe: view =>
    supportedThroughout(view)
      ? readMetric(view, 'campsStacked', worthOfGold(view, STACK_GOLD))
      : null,
};

export const laneExperience: Habit = {
  kind: 'lane_experience',
  shape: 'amount',
  decimals: 0,
  tier: 'basics',
  metric: 'xpAt10',
  observe: view =>
    view.support && hadNoAbandon(view, LANING_ENDS_SEC)
      ? readMetric(view, 'xpAt10', worthOfXp(view, 1, LANING_ENDS_SEC))
      : null,
};
