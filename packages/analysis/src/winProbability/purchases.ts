import {itemByKey, ITEMS} from '../game/items';
import {at, sumBy} from '../numbers';
import {signOf, type Course} from './course';

/** Dearer consumables, such as the Shard, are upgrades that stay. */
const SUPPLY_COST_LIMIT = 500;

export interface Ware {
  /** Its place in `WARES`. */
  index: number;
  key: string;
  cost: number;
  /** Used up and bought again, as wards and Tangos are. */
  isSupply: boolean;
  /** The log lists an item and its parts alike, so only this much of its cost is new. */
  addedWorth: number;
}

export const WARES: readonly Ware[] = ITEMS.map(
  ({key, cost, parts, isConsumable}, index) => {
    const isSupply = isConsumable && cost < SUPPLY_COST_LIMIT;
    return {
      index,
      key,
      cost,
      isSupply,
      addedWorth: isSupply
        ? 0
        : cost - sumBy(parts, part => itemByKey(part)?.cost ?? 0),
    };
  },
);

const BY_KEY = new Map(WARES.map(ware => [ware.key, ware]));

/** The purchases that one sample is the first to include. */
export interface Basket {
  /** Radiant's lead in gold spent on items that stay. */
  worth: number;
  /** Every supply, and each hero's first copy of anything else. */
  wares: Ware[];
  /** Which side bought each. */
  signs: number[];
}

/** Purchases count from the next sample, as gold does, so that a visit to the shop is never part of an event's cost. */
export function basketsOf({sampleTimes, players}: Course): Basket[] {
  const baskets = sampleTimes.map((): Basket => ({
    worth: 0,
    wares: [],
    signs: [],
  }));
  const lastBuyer = new Array<number>(WARES.length).fill(-1);
  players.forEach(({purchases}, player) => {
    const sign = signOf(player);
    let sample = 0;
    for (const {timeSec, item} of purchases) {
      while (sample < sampleTimes.length && at(sampleTimes, sample) < timeSec) {
        sample++;
      }
      const ware = BY_KEY.get(item);
      const basket = baskets[sample];
      if (ware && basket) {
        basket.worth += sign * ware.addedWorth;
        if (ware.isSupply || lastBuyer[ware.index] !== player) {
          lastBuyer[ware.index] = player;
          basket.wares.push(ware);
          basket.signs.push(sign);
        }
      }
    }
  });
  return baskets;
}
