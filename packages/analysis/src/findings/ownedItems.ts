import {itemByKey} from '../game/items';
import type {ReplayView} from '../study/playerView';

/** Time for the courier to bring it. */
const DELIVERY_SEC = 60;

/**
 * When the player bought an item that they certainly held at this time. Sales are not logged,
 * so only an item still there at the end counts.
 */
export function heldSince(
  {own, line}: ReplayView,
  item: string,
  timeSec: number,
): number | null {
  const bought = line.items.includes(itemByKey(item)?.id ?? -1)
    ? own.purchases.find(purchase => purchase.item === item)
    : undefined;
  return bought && bought.timeSec <= timeSec - DELIVERY_SEC
    ? bought.timeSec
    : null;
}
