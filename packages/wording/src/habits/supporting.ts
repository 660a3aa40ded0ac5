import {counted, whole} from '../format';
import type {HabitWords} from './habitWords';

export const SUPPORTING_HABITS = {
  thin_vision: {
    title: 'Keep your observers on the map',
    unit: 'observers per 10 minutes',
    evidence: ({value, scale, usual}) =>
      `You placed ${counted(value / scale, 'observer ward')}, ${value.toFixed(1)} per 10 minutes; ${usual}.`,
    drill: target =>
      `Next game, take every observer that is in stock, and place it where your team goes next. Observers per 10 minutes: ${target}.`,
    steps: [
      'Check the shop for observers each time you buy or die.',
      'Ward the next objective, not the last place where somebody died.',
      'Go with a teammate or a smoke when the spot is on their side.',
    ],
  },
  leaving_wards: {
    title: 'Take their vision away',
    unit: 'dewards',
    evidence: ({value, usual}) =>
      `You destroyed ${value || 'none'} of their observers; ${usual}.`,
    drill: target =>
      `Next game, carry two sentries, and use one wherever a teammate was just caught. Observers destroyed: ${target}.`,
    steps: [
      'Click their supports to see when an observer leaves their inventory.',
      'When a teammate is caught, look for the ward that saw them.',
      'Clear the ground around Roshan before your team goes there.',
    ],
  },
  not_stacking: {
    title: 'Stack camps as you pass them',
    unit: 'camps stacked',
    evidence: ({value, usual}) =>
      `You stacked ${value === 0 ? 'no camps' : counted(value, 'camp')}; ${usual}.`,
    drill: target =>
      `Next game, look at the clock at :45 of each minute, and if a camp is near, pull it out at :54. Camps stacked: ${target}.`,
    steps: [
      'At :45 of each minute, ask whether a camp is within ten seconds of you.',
      'Stack on the way to a rune or a ward, not instead of helping the lane.',
      'Tell the core who can clear it.',
    ],
  },
  lane_experience: {
    title: 'Stay in range of experience',
    unit: 'XP at 10:00',
    evidence: ({value, usual}) =>
      `You had ${whole(value)} XP at 10:00; ${usual}.`,
    drill: target =>
      `Next game, leave your lane only for a rune, a pull or a kill, and be at the wisdom shrine at 7:00. XP at 10:00: ${target}.`,
    steps: [
      'Stand in range of the wave whenever you are not pulling or rotating.',
      'Be at the wisdom shrine at 7:00 and 14:00.',
      'When a core leaves a lane, take its experience until they return.',
    ],
  },
} satisfies Record<string, HabitWords>;
