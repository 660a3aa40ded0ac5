import {itemByKey, ITEMS} from '../game/items';
import {at, sumBy} from '../numbers';
import {signOf, type ModelInput} from './modelInput';

/** Costlier consumables, such as the Shard, are upgrades that stay. */
const CONSUMABLE_COST_LIMIT = 500;

export interface ShopItem {
  /** Its place in `SHOP_ITEMS`. */
  index: number;
  key: string;
  cost: number;
  /** Used up and bought again, as wards and Tangos are. */
  isConsumable: boolean;
  /** The log lists an item and its parts alike, so only this much of its cost is new. */
  addedWorth: number;
}

export const SHOP_ITEMS: readonly ShopItem[] = ITEMS.map((item, index) => {
  const {key, cost, parts} = item;
  const isConsumable = item.isConsumable && cost < CONSUMABLE_COST_LIMIT;
  return {
    index,
    key,
    cost,
    isConsumable,
    addedWorth: isConsumable
      ? 0
      : cost - sumBy(parts, part => itemByKey(part)?.cost ?? 0),
  };
});

const BY_KEY = new Map(SHOP_ITEMS.map(shopItem => [shopItem.key, shopItem]));

/** The purchases that one sample is the first to include. */
export interface MinutePurchases {
  /** Radiant's lead in gold spent on items that stay. */
  worth: number;
  /** Every consumable, and each hero's first copy of anything else. */
  items: ShopItem[];
  /** Which side bought each. */
  signs: number[];
}

/** Purchases count from the next sample, as gold does, so that a visit to the shop is never part of an event's cost. */
export function purchasesByMinute({
  sampleTimes,
  players,
}: ModelInput): MinutePurchases[] {
  const minutes = sampleTimes.map((): MinutePurchases => ({
    worth: 0,
    items: [],
    signs: [],
  }));
  const lastBuyer = new Array<number>(SHOP_ITEMS.length).fill(-1);
  players.forEach(({purchases}, player) => {
    const sign = signOf(player);
    let sample = 0;
    for (const {timeSec, item} of purchases) {
      while (sample < sampleTimes.length && at(sampleTimes, sample) < timeSec) {
        sample++;
      }
      const shopItem = BY_KEY.get(item);
      const minute = minutes[sample];
      if (shopItem && minute) {
        minute.worth += sign * shopItem.addedWorth;
        if (shopItem.isConsumable || lastBuyer[shopItem.index] !== player) {
          lastBuyer[shopItem.index] = player;
          minute.items.push(shopItem);
          minute.signs.push(sign);
        }
      }
    }
  });
  return minutes;
}
