import type {Match} from '../match/types';
import {memoisedLast, remembered} from '../memo';
import type {BuildStudy} from './findings';
import {finalItemsOf, partsOf} from './itemKinds';
import {keptPurchasesOf, purchaseLogOf} from './purchases';

/** By item key: when it was first bought. Null for one known only from the final inventory, or as a part. */
export type Inventory = ReadonlyMap<string, number | null>;

/** Remembers one result for each player of a study, since ten reviews and the habits all ask. */
export function perPlayer<T>(
  work: (study: BuildStudy, player: number) => T,
): (study: BuildStudy, player: number) => T {
  // A study is copied as it grows, but its contexts are not.
  const resultsOf = memoisedLast<BuildStudy['contexts'], Map<number, T>>(
    () => new Map(),
  );
  return (study, player) =>
    remembered(resultsOf(study.contexts), player, () => work(study, player));
}

/** False where the replay is missing or stops early: only the final inventory is then complete. */
export function hasWholeLog(match: Match, player: number): boolean {
  return (
    match.timeline?.cutOffAtSec === null &&
    purchaseLogOf(match, player).length > 0
  );
}

/** The big items with their times. Empty without a whole log. */
export const timedItemsOf = perPlayer(({match}, player) =>
  hasWholeLog(match, player) ? keptPurchasesOf(match, player) : [],
);

/** All that a player bought or ended with. */
export const inventoryOf = perPlayer(({match}, player): Inventory => {
  const owned = new Map<string, number | null>();
  for (const {item, timeSec} of purchaseLogOf(match, player)) {
    if (!owned.has(item)) {
      owned.set(item, timeSec);
    }
  }
  for (const {key} of finalItemsOf(match, player)) {
    owned.set(key, owned.get(key) ?? null);
  }
  // A map's loop also visits what is added during it.
  for (const key of owned.keys()) {
    for (const part of partsOf(key)) {
      owned.set(part, owned.get(part) ?? null);
    }
  }
  return owned;
});
