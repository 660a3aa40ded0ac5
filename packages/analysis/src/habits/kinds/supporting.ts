import {LANING_ENDS_SEC} from '../../study/lanes';
import type {PlayerView} from '../../study/playerView';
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
