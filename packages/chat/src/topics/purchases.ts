import {
  bigPurchasesOf,
  finalItemsOf,
  purchaseLogOf,
  type Match,
} from '@gma/analysis';

export function everOwned(match: Match, player: number): string[] {
  return [
    ...purchaseLogOf(match, player).map(({item}) => item),
    ...finalItemsOf(match, player).map(({key}) => key),
  ];
}

export function timesBought(
  match: Match,
  player: number,
  item: string,
): number[] {
  const big = bigPurchasesOf(match, player).find(own => own.item === item);
  return big
    ? [big.boughtSec, ...big.againSec]
    : purchaseLogOf(match, player).flatMap(own =>
        own.item === item ? own.timeSec : [],
      );
}
