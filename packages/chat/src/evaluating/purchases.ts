import {
  finalItemsOf,
  keptPurchasesOf,
  purchaseLogOf,
  type PlayerView,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import type {Asking, Facts} from './answer';

export const BIG_ITEM_COST = 1400;

export function purchasesOf(
  {match, player}: PlayerView,
  bySec: number | null,
  most = Infinity,
): ChatFact & {kind: 'items'} {
  const items =
    purchaseLogOf(match, player).length > 0
      ? keptPurchasesOf(match, player)
          .filter(({boughtSec}) => boughtSec <= (bySec ?? Infinity))
          .map(({item, boughtSec}) => ({item, timeSec: boughtSec}))
          .slice(0, most)
      : finalItemsOf(match, player)
          .filter(({cost}) => cost >= BIG_ITEM_COST)
          .map(({key}) => ({item: key, timeSec: null}));
  return {kind: 'items', player, items, bySec};
}

export function missingItemOf({review}: Asking): Facts {
  const index = review.buildChecks.findIndex(
    ({kind}) => kind === 'missingAnswer',
  );
  return index < 0 ? [] : [{kind: 'quote', list: 'buildChecks', index}];
}
