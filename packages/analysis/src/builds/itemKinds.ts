import {itemById, itemByKey, ITEMS, type Item} from '../game/items';
import type {Match} from '../match/types';
import {memoised} from '../memo';
import {at} from '../numbers';

/** Upgrades that the item table does not list as made from the lesser item. */
const UNLISTED_PARTS: Record<string, string[] | undefined> = {
  dagon_2: ['dagon'],
  dagon_3: ['dagon_2'],
  dagon_4: ['dagon_3'],
  dagon_5: ['dagon_4'],
  ultimate_scepter_roshan: ['ultimate_scepter'],
  aghanims_shard_roshan: ['aghanims_shard'],
};

/** Made from parts, but bought only on the way to something else. */
const STEPPING_STONES = new Set([
  'pers',
  'oblivion_staff',
  'soul_booster',
  'sange',
  'yasha',
  'kaya',
]);

/** Bought whole, and worth having as they are. */
const STAND_ALONE = new Set([
  'blink',
  'ghost',
  'gem',
  'bottle',
  'boots',
  'aghanims_shard',
  'moon_shard',
]);

const BIG_ITEM_GOLD = 1600;

export function partsOf(key: string): readonly string[] {
  return UNLISTED_PARTS[key] ?? itemByKey(key)?.parts ?? [];
}

function allPartsOf(key: string): string[] {
  return partsOf(key).flatMap(part => [part, ...allPartsOf(part)]);
}

const partSetOf = memoised((key: string) => new Set(allPartsOf(key)));

export function isMadeFrom(key: string, part: string): boolean {
  return partSetOf(key).has(part);
}

export function ownsOrUpgraded(
  ownedKeys: Iterable<string>,
  itemKey: string,
): boolean {
  for (const owned of ownedKeys) {
    if (owned === itemKey || isMadeFrom(owned, itemKey)) {
      return true;
    }
  }
  return false;
}

export function isSteppingStone(key: string): boolean {
  return STEPPING_STONES.has(key);
}

/** Not a consumable, a recipe or a raw part. */
export function isFinished(item: Item): boolean {
  return (
    STAND_ALONE.has(item.key) ||
    (!item.isConsumable && partsOf(item.key).length > 0)
  );
}

const BIG_ITEMS = new Map(
  ITEMS.filter(
    item =>
      item.cost >= BIG_ITEM_GOLD &&
      isFinished(item) &&
      !isSteppingStone(item.key),
  ).map(item => [item.key, item]),
);

/** The item, if it is one that a build is planned around. */
export function bigItem(key: string): Item | undefined {
  return BIG_ITEMS.get(key);
}

export function itemName(key: string): string {
  return itemByKey(key)?.name ?? key;
}

export function finalItemsOf(match: Match, player: number): Item[] {
  return at(match.players, player)
    .items.map(id => itemById(id))
    .filter(item => item !== undefined);
}
