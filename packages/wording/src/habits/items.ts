import {atTimes, times} from '../format';
import type {HabitWords} from './habitWords';

export const ITEM_HABITS = {
  holding_bkb: {
    title: 'Press BKB before the damage lands',
    unit: 'deaths with BKB unused',
    evidence: ({value, moments, usual}) =>
      `You died ${times(value)} in a fight without using your BKB, ${atTimes(moments)}; ${usual}. The log cannot show stuns or cooldowns.`,
    drill: target =>
      `Next game, press BKB as you enter a fight or on the first spell aimed at you. Deaths with it unused: ${target}.`,
    steps: [
      'Before each fight, decide which enemy spell is your cue for BKB.',
      'Press it as you commit, not at low health.',
      'While it is on cooldown, do not take a fight.',
    ],
  },
} satisfies Record<string, HabitWords>;
