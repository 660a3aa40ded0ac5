import {items} from 'dotaconstants';
import {imageUrlOf} from './images';

export interface Item {
  id: number;
  /** Valve's name without `item_`, as in the purchase log. */
  key: string;
  name: string;
  cost: number;
  /** Keys of its direct parts. */
  parts: readonly string[];
  isConsumable: boolean;
  imageUrl: string | null;
}

interface ItemRecord {
  id: number;
  dname?: string;
  cost?: number | null;
  components?: string[] | null;
  qual?: string;
  img?: string;
}

export const ITEMS: readonly Item[] = Object.entries<ItemRecord>(items).map(
  ([key, item]) => ({
    id: item.id,
    key,
    name: item.dname ?? key,
    cost: item.cost ?? 0,
    parts: item.components?.filter(part => part !== '') ?? [],
    isConsumable: item.qual?.startsWith('consumable') ?? false,
    imageUrl: imageUrlOf(item.img),
  }),
);

const BY_KEY = new Map(ITEMS.map(item => [item.key, item]));
const BY_ID = new Map(ITEMS.map(item => [item.id, item]));

/** Undefined for an item that our tables lack. */
export function itemByKey(key: string): Item | undefined {
  return BY_KEY.get(key);
}

export function itemById(id: number): Item | undefined {
  return BY_ID.get(id);
}

export const BKB = 'black_king_bar';
