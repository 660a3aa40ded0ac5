import {itemByKey} from '../game/items';
import type {ReplayView} from '../study/playerView';

/** Time for the courier to bring it. */
export const DELIVERY_SEC = 60;

/**
 * When the player bought an item that they certainly held at this time. Sales are not logged,
 * so it counts only if it was still there at the end, or was used in a later fight.
 */
export function heldSince(
  {own, line, replay, player}: ReplayView,
  item: string,
  timeSec: number,
): number | null {
  const bought = own.purchases.find(purchase => purchase.item === item);
  if (!bought || bought.timeSec > timeSec - DELIVERY_SEC) {
    return null;
  }
  const wasKept =
    line.items.includes(itemByKey(item)?.id ?? -1) ||
    replay.fights.some(
      ({endSec, parts}) =>
        endSec >= timeSec && parts?.[player]?.itemsUsed.includes(item),
    );
  return wasKept ? bought.timeSec : null;
}
