import {atTimes, counted, fixed, whole} from '../format';
import type {GameNames, HabitWords} from './habitWords';
import {sayCounterpart, sayLaneOpponents, sayLevelsBring} from './phrases';

function sayWardFor({other}: GameNames): string | null {
  return other && `Here, ward where your cores would see ${other} coming.`;
}

export const SUPPORTING_HABITS = {
  thin_vision: {
    title: 'Keep your observers on the map',
    unit: 'observers per 10 minutes',
    evidence: ({value, scale, usual}) =>
      `You placed ${counted(value / scale, 'observer')}, ${fixed(value, 1)} per 10 minutes; ${usual}.`,
    involved: sayCounterpart('placed'),
    drill: () =>
      'Take every observer that is in stock, and place it where your team goes next.',
    inThisGame: sayWardFor,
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
    involved: sayCounterpart('destroyed'),
    drill: () =>
      'Carry two sentries, and use one wherever a teammate was just caught.',
    inThisGame: ({otherSpell}) =>
      otherSpell && `Without vision, ${otherSpell} has far fewer targets.`,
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
    involved: sayCounterpart('stacked'),
    drill: () =>
      'Look at the clock at :45 of each minute, and if a camp is near, pull it out at :54.',
    inThisGame: ({other}) =>
      other &&
      `Here, stack for ${other}, who took the most creeps on your team.`,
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
    involved: sayLaneOpponents,
    drill: () =>
      'Leave your lane only for a rune, a pull or a kill, and be at the wisdom shrine at 7:00.',
    inThisGame: sayLevelsBring,
    steps: [
      'Stand in range of the wave whenever you are not pulling or rotating.',
      'Be at the wisdom shrine at 7:00 and 14:00.',
      'When a core leaves a lane, take its experience until they return.',
    ],
  },
  predictable_wards: {
    title: 'Move a ward that they have found',
    unit: 'observers lost at a known spot',
    evidence: ({value, moments}) =>
      `You placed ${counted(value, 'observer')} where they had already dewarded your team, ${atTimes(moments)}, and lost ${value === 1 ? 'it' : 'each'}.`,
    involved: ({culprits}) => culprits && `${culprits} did the dewarding.`,
    drill: () =>
      'Once a spot has been dewarded, ward beside it, out of reach of a sentry placed there.',
    inThisGame: sayWardFor,
    steps: [
      'When an observer goes early, mark the spot as theirs for ten minutes.',
      'Take a plain spot on low ground over a cliff that everyone checks.',
      'Place it under smoke, or while their supports show elsewhere.',
    ],
  },
} satisfies Record<string, HabitWords>;
