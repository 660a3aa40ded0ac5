import {BKB} from '../../game/items';
import {missingAnswerOf} from '../../builds';
import {deathWithoutBkb} from '../../findings/deaths/withoutBkb';
import {heldSince} from '../../findings/ownedItems';
import type {Habit} from '../habit';
import {
  countFindings,
  hadNoAbandon,
  hasWholeKillLog,
  worthOfDeath,
} from '../observe';

export const holdingBkb: Habit = {
  kind: 'holding_bkb',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasWholeKillLog(view) &&
    heldSince(view, BKB, view.match.durationSec) !== null
      ? countFindings(view, deathWithoutBkb, 1)
      : null,
};

/** A shorter game is over before most players can afford an answer. */
const MIN_GAME_SEC = 1200;
/** An assumption: the item would have saved this many deaths. */
const DEATHS_SAVED = 1;

export const missingAnswer: Habit = {
  kind: 'missing_answer',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hadNoAbandon(view) && view.match.durationSec >= MIN_GAME_SEC
      ? {
          value: Number(missingAnswerOf(view.facts, view.player) !== null),
          scale: 1,
          moments: [],
          unitCost: DEATHS_SAVED * worthOfDeath(view),
        }
      : null,
};
