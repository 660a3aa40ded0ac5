import {BKB, deathWithoutBkb} from '../../findings/deaths/withoutBkb';
import {heldSince} from '../../findings/ownedItems';
import type {Habit} from '../habit';
import {hasKillLog, countFindings} from '../observe';

export const holdingBkb: Habit = {
  kind: 'holding_bkb',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasKillLog(view) && heldSince(view, BKB, view.match.durationSec) !== null
      ? countFindings(view, deathWithoutBkb, 1)
      : null,
};
