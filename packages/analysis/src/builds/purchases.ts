import {itemByKey} from '../game/items';
import type {Match, Purchase} from '../match/types';
import {at} from '../numbers';
import {
  bigItem,
  finalItemsOf,
  isFinished,
  isMadeFrom,
  isSteppingStone,
} from './itemKinds';

export interface BigPurchase {
  item: string;
  boughtSec: number;
  /** Later purchases of the same item. */
  againSec: number[];
  /** Gold put into big items before this one. */
  spentBefore: number;
  /** And with it. An upgrade adds only what it costs beyond its big parts. */
  spentAfter: number;
}

/** The log repeats an item that was sold back or reassembled; nobody earns a second one this fast. */
const REPEAT_SEC = 120;
/** An item upgraded sooner than this was only a part. */
const USED_FOR_SEC = 300;

export function purchaseLogOf(match: Match, player: number): Purchase[] {
  return match.timeline?.players[player]?.purchases ?? [];
}

/** Each big item once, in the order first completed. */
export function bigPurchasesOf(match: Match, player: number): BigPurchase[] {
  const bought: BigPurchase[] = [];
  let spent = 0;
  for (const {item, timeSec} of purchaseLogOf(match, player)) {
    const cost = bigItem(item)?.cost;
    if (cost === undefined) {
      continue;
    }
    const first = bought.find(earlier => earlier.item === item);
    if (first) {
      if (timeSec - (first.againSec.at(-1) ?? first.boughtSec) > REPEAT_SEC) {
        first.againSec.push(timeSec);
      }
      continue;
    }
    const spentBefore = spent;
    spent += cost;
    for (const part of bought) {
      if (isMadeFrom(item, part.item)) {
        spent -= part.spentAfter - part.spentBefore;
      }
    }
    bought.push({
      item,
      boughtSec: timeSec,
      againSec: [],
      spentBefore,
      spentAfter: spent,
    });
  }
  return bought;
}

/** Leaves out those that were only a step to an upgrade. */
export function keptPurchasesOf(match: Match, player: number): BigPurchase[] {
  const bought = bigPurchasesOf(match, player);
  return bought.filter(
    own =>
      !bought.some(later =>
        absorbs(later.item, own.item, later.boughtSec - own.boughtSec),
      ),
  );
}

function absorbs(upgrade: string, part: string, afterSec: number): boolean {
  return afterSec >= 0 && afterSec < USED_FOR_SEC && isMadeFrom(upgrade, part);
}

/** The items worth a place on a timeline; without a log, the final inventory with no times. */
export function shownPurchases(
  match: Match,
  player: number,
): {itemId: number; timeSec: number | null}[] {
  const log = purchaseLogOf(match, player);
  if (log.length === 0) {
    return finalItemsOf(match, player)
      .filter(item => isFinished(item) || !item.isConsumable)
      .map(item => ({itemId: item.id, timeSec: null}));
  }
  const big = bigPurchasesOf(match, player);
  return log.flatMap(({item: key, timeSec}, index) => {
    const item = itemByKey(key);
    if (!item || !isFinished(item)) {
      return [];
    }
    const isEcho = big.some(
      own =>
        own.item === key &&
        !own.againSec.includes(timeSec) &&
        index > log.findIndex(entry => entry.item === key),
    );
    const isMerged =
      isSteppingStone(key) || key === 'boots'
        ? !at(match.players, player).items.includes(item.id) ||
          index < log.findLastIndex(entry => entry.item === key)
        : log.some(later => absorbs(later.item, key, later.timeSec - timeSec));
    return isEcho || isMerged ? [] : [{itemId: item.id, timeSec}];
  });
}
