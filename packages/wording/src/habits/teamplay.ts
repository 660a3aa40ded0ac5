import {CONVERSION_SEC} from '@gma/analysis';
import {atTimes, counted, spelled, times} from '../format';
import type {HabitWords} from './habitWords';

export const TEAMPLAY_HABITS = {
  missing_fights: {
    title: 'Be there when your team fights',
    unit: 'missed fights',
    evidence: ({value, scale, moments, usual}) =>
      `You were alive but absent when your team lost ${value} of its ${counted(scale, 'fight')} after laning, ${atTimes(moments)}; ${usual}.`,
    drill: target =>
      `Next game, whenever three teammates group, move towards them or tell them that you are not coming. Lost fights without you: ${target}.`,
    steps: [
      'Look at your teammates on the map after every wave or camp.',
      'Keep a teleport scroll ready, and stay within reach of a fight.',
      'If you will not join, say so before the fight, not during it.',
    ],
  },
  not_converting: {
    title: 'Turn won fights into buildings',
    unit: 'won fights left unused',
    evidence: ({value, scale, moments, usual}) =>
      `Your team won ${counted(scale, 'fight')} after 15:00 that left you alive and two heroes up, and took nothing within ${CONVERSION_SEC} s of ${value === scale ? (value === 1 ? 'it' : 'any') : spelled(value)}, ${atTimes(moments)}; ${usual}.`,
    drill: target =>
      `Next game, when two enemies are dead, walk to the nearest tower or Roshan before any camp. Won fights left unused: ${target}.`,
    steps: [
      'Before a fight, know which building or Roshan a win would buy.',
      'Ping it as the last kill lands, and walk there first.',
      'Go back to farming only when their timers are under 15 s.',
    ],
  },
  hasty_buybacks: {
    title: 'Buy back only with a plan',
    unit: 'wasted buybacks',
    evidence: ({value, moments, usual}) =>
      `A buyback of yours ended in a second death or changed nothing ${times(value)}, ${atTimes(moments)}; ${usual}.`,
    drill: target =>
      `Next game, count who will be alive beside you before you buy back, and come back behind them. Wasted buybacks: ${target}.`,
    steps: [
      'Ask who else has buyback before you spend yours.',
      'Buy back only when it brings your team to even numbers or better.',
      'Return to the edge of the fight: a second death lasts longer.',
    ],
  },
} satisfies Record<string, HabitWords>;
