import {counted, whole} from '../../format';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {PlayerView} from '../../study/playerView';
import type {Habit} from '../habit';
import {figure, wasFair, worthOfGold, worthOfXp} from '../observe';

// The data cannot price vision, so these are its assumed worth in gold.
const OBSERVER_GOLD = 250;
const DEWARD_GOLD = 400;
const STACK_GOLD = 150;
const TEN_MINUTES = 600;

function supportedThroughout(view: PlayerView): boolean {
  return (
    view.support && wasFair(view) && view.match.durationSec >= 2 * TEN_MINUTES
  );
}

export const thinVision: Habit = {
  kind: 'thin_vision',
  title: 'Keep your observers on the map',
  unit: 'observers per 10 minutes',
  shape: 'amount',
  decimals: 1,
  tier: 'basics',
  metric: 'observers',
  observe: view =>
    supportedThroughout(view)
      ? figure(view, 'observers', worthOfGold(view, OBSERVER_GOLD), TEN_MINUTES)
      : null,
  evidence: ({value, scale, usual}) =>
    `You placed ${counted(value / scale, 'observer ward')}, ${value.toFixed(1)} per 10 minutes; ${usual}.`,
  drill: goal =>
    `Next game, take every observer that is in stock, and place it where your team goes next. Observers per 10 minutes: ${goal}.`,
  steps: [
    'Check the shop for observers each time you buy or die.',
    'Ward the next objective, not the last place where somebody died.',
    'Go with a teammate or a smoke when the spot is on their side.',
  ],
};

export const leavingWards: Habit = {
  kind: 'leaving_wards',
  title: 'Take their vision away',
  unit: 'dewards',
  shape: 'amount',
  decimals: 0,
  tier: 'advanced',
  metric: 'observersKilled',
  observe: view =>
    supportedThroughout(view)
      ? figure(view, 'observersKilled', worthOfGold(view, DEWARD_GOLD))
      : null,
  evidence: ({value, usual}) =>
    `You destroyed ${value || 'none'} of their observers; ${usual}.`,
  drill: goal =>
    `Next game, carry two sentries, and use one wherever a teammate was just caught. Observers destroyed: ${goal}.`,
  steps: [
    'Click their supports to see when an observer leaves their inventory.',
    'When a teammate is caught, look for the ward that saw them.',
    'Clear the ground around Roshan before your team goes there.',
  ],
};

export const notStacking: Habit = {
  kind: 'not_stacking',
  title: 'Stack camps as you pass them',
  unit: 'camps stacked',
  shape: 'amount',
  decimals: 0,
  tier: 'advanced',
  metric: 'campsStacked',
  observe: view =>
    supportedThroughout(view)
      ? figure(view, 'campsStacked', worthOfGold(view, STACK_GOLD))
      : null,
  evidence: ({value, usual}) =>
    `You stacked ${value === 0 ? 'no camps' : counted(value, 'camp')}; ${usual}.`,
  drill: goal =>
    `Next game, look at the clock at :45 of each minute, and if a camp is near, pull it out at :54. Camps stacked: ${goal}.`,
  steps: [
    'At :45 of each minute, ask whether a camp is within ten seconds of you.',
    'Stack on the way to a rune or a ward, not instead of helping the lane.',
    'Tell the core who can clear it.',
  ],
};

export const laneExperience: Habit = {
  kind: 'lane_experience',
  title: 'Stay in range of experience',
  unit: 'XP at 10:00',
  shape: 'amount',
  decimals: 0,
  tier: 'basics',
  metric: 'xpAt10',
  observe: view =>
    view.support && wasFair(view, LANING_ENDS_SEC)
      ? figure(view, 'xpAt10', worthOfXp(view, 1, LANING_ENDS_SEC))
      : null,
  evidence: ({value, usual}) =>
    `You had ${whole(value)} XP at 10:00; ${usual}.`,
  drill: goal =>
    `Next game, leave your lane only for a rune, a pull or a kill, and be at the wisdom shrine at 7:00. XP at 10:00: ${goal}.`,
  steps: [
    'Stand in range of the wave whenever you are not pulling or rotating.',
    'Be at the wisdom shrine at 7:00 and 14:00.',
    'When a core leaves a lane, take its experience until they return.',
  ],
};
