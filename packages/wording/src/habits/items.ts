import {atTimes, times} from '../format';
import type {HabitWords} from './habitWords';
import {sayKillers} from './phrases';

export const ITEM_HABITS = {
  holding_bkb: {
    title: 'Press BKB before the damage lands',
    unit: 'deaths with BKB unused',
    evidence: ({value, moments}) =>
      `You died ${times(value)} in a fight without using your BKB, ${atTimes(moments)}. The log cannot show stuns or cooldowns.`,
    involved: sayKillers,
    drill: () => 'Press BKB as you enter a fight, not at low health.',
    inThisGame: ({otherSpell}) =>
      otherSpell && `It stops ${otherSpell} only if it is already on.`,
    steps: [
      'Before each fight, decide which enemy spell is your cue for BKB.',
      'Press it as you commit, not at low health.',
      'While it is on cooldown, do not take a fight.',
    ],
  },
  missing_answer: {
    title: 'Build against their heroes',
    unit: 'answers left unbought',
    evidence: () => 'Their line-up called for an item that you went without.',
    drill: () =>
      'After your first big item, name the enemy who hurts you most, and buy the next one against them.',
    inThisGame: () => null,
    steps: [
      'In the loading screen, name one item that answers their line-up.',
      'After each death, open the damage summary and see what did it.',
      'When the same hero has killed you twice, buy the answer next.',
    ],
  },
} satisfies Record<string, HabitWords>;
