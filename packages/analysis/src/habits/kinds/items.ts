import {atTimes, times} from '../../format';
import {BKB, deathWithoutBkb} from '../../findings/deaths/withoutBkb';
import {heldSince} from '../../findings/ownedItems';
import type {Habit} from '../habit';
import {hasLogs, tally} from '../observe';

export const holdingBkb: Habit = {
  kind: 'holding_bkb',
  title: 'Press BKB before the damage lands',
  unit: 'deaths with BKB unused',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasLogs(view) && heldSince(view, BKB, view.match.durationSec) !== null
      ? tally(view, deathWithoutBkb, 1)
      : null,
  evidence: ({value, moments, usual}) =>
    `You died ${times(value)} in a fight without using your BKB, ${atTimes(moments)}; ${usual}. The log cannot show stuns or cooldowns.`,
  drill: goal =>
    `Next game, press BKB as you enter a fight or on the first spell aimed at you. Deaths with it unused: ${goal}.`,
  steps: [
    'Before each fight, decide which enemy spell is your cue for BKB.',
    'Press it as you commit, not at low health.',
    'While it is on cooldown, do not take a fight.',
  ],
};
