import {BKB, deathWithoutBkb} from '../../findings/deaths/withoutBkb';
import {heldSince} from '../../findings/ownedItems';
import type {Habit} from '../habit';
import {hasLogs, tally} from '../observe';

export const holdingBkb: Habit = {
  kind: 'holding_bkb',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasLogs(view) && heldSince(view, BKB, view.match.durationSec) !== null
      ? tally(view, deathWithoutBkb, 1)
      : null,
};
