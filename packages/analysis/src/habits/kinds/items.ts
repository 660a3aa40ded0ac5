import {missingAnswerOf} from '../../builds';
import {BKB, deathWithoutBkb} from '../../findings/deaths/withoutBkb';
import {heldSince} from '../../findings/ownedItems';
import type {PlayerView} from '../../study/playerView';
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

/** An item that the enemy line-up called for, and the enemies who made it so, by player index. */
export interface LackedItem {
  item: string;
  enemies: number[];
}

export function lackedItemOf({facts, player}: PlayerView): LackedItem | null {
  const lacked = missingAnswerOf(facts, player);
  return (
    lacked && {
      item: lacked.item,
      enemies: lacked.dangers.map(({enemy}) => enemy),
    }
  );
}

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
          value: Number(lackedItemOf(view) !== null),
          scale: 1,
          moments: [],
          unitCost: DEATHS_SAVED * worthOfDeath(view),
        }
      : null,
};
