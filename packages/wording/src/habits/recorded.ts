import {atTimes, counted, times} from '../format';
import type {HabitWords} from './habitWords';
import {sayKillers} from './phrases';

export const RECORDED_HABITS = {
  dying_with_save: {
    title: 'Press your save while you still can',
    unit: 'deaths with a save ready',
    evidence: ({value, moments}) =>
      `You died ${times(value)} with a save ready and the time to press it, ${atTimes(moments)}.`,
    involved: sayKillers,
    drill: () =>
      'Press your save at the first burst of damage, not when you are low.',
    inThisGame: ({saves}) => saves && `Here, that meant ${saves}.`,
    steps: [
      'Keep your save on the same key in every game.',
      'Before you step up, name the enemy spell that is your cue to press it.',
      'Spend it too early rather than die with it: it is back sooner than you are.',
    ],
  },
  no_scroll: {
    title: 'Always carry a teleport scroll',
    unit: 'minutes without a teleport scroll',
    evidence: ({value, moments}) =>
      `After the lanes you went ${counted(value, 'minute')} without a teleport scroll, ${sayStarts(moments)}.`,
    drill: () => 'Buy the next scroll as you channel this one.',
    inThisGame: () => null,
    steps: [
      'Buy the next scroll as you channel this one.',
      'Carry two from 10:00.',
      'Check the slot each time that you send the courier.',
    ],
  },
  unspent_gold: {
    title: 'Turn your gold into items',
    unit: 'minutes on unspent gold',
    evidence: ({value, moments}) =>
      `For ${counted(value, 'minute')} you held 3,000 gold or more, beyond any late buyback, ${sayStarts(moments)}.`,
    drill: () =>
      'Keep your next item in quick buy, and send each part as you can afford it.',
    inThisGame: () => null,
    steps: [
      'Queue the next item the moment that you finish one.',
      'Spend and send the courier before each smoke, push or Roshan.',
      'Until 30:00, an item in your hands is worth more than a buyback.',
    ],
  },
  showing_alone: {
    title: 'Leave their side when they go missing',
    unit: 'times alone with three missing',
    evidence: ({value, moments}) =>
      `You stayed in a lane on their side ${times(value)}, far from your team with three or more enemies missing, ${atTimes(moments)}.`,
    drill: () =>
      'Count their heroes before each wave past the river. With three missing, leave it.',
    inThisGame: ({otherSpell}) =>
      otherSpell && `Look first for the hero with the catch: ${otherSpell}.`,
    steps: [
      'Count their heroes before each wave past the river.',
      'Clear the wave with a spell, and step into the trees.',
      'With three missing for ten seconds, teleport or walk back to your team.',
    ],
  },
} satisfies Record<string, HabitWords>;

function sayStarts(moments: readonly number[]): string {
  return moments.length === 1
    ? `starting ${atTimes(moments)}`
    : `in ${moments.length} stretches, the first ${atTimes(moments.slice(0, 1))}`;
}
