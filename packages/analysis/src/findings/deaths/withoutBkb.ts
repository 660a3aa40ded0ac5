import {clock, score} from '../../format';
import {itemByKey} from '../../game/items';
import type {StudiedFight} from '../../study/fights';
import type {ReplayView} from '../../study/playerView';
import {deathDetector, killedYou} from './deathDetector';

const BKB = 'black_king_bar';
const COOLDOWN_SEC = 100;
/** Time for the courier to bring it. */
const DELIVERY_SEC = 60;

/** When the player bought a BKB that was still in the inventory at the end. */
export function bkbBoughtSec({own, line}: ReplayView): number | null {
  const kept = line.items.includes(itemByKey(BKB)?.id ?? -1);
  return kept
    ? (own.purchases.find(purchase => purchase.item === BKB)?.timeSec ?? null)
    : null;
}

export const deathWithoutBkb = deathDetector({
  kind: 'death_without_bkb',
  title: 'Died without using BKB',
  judge({fight, timeSec}, view) {
    const boughtSec = fight?.source.parts ? bkbBoughtSec(view) : null;
    if (
      !fight ||
      boughtSec === null ||
      boughtSec > fight.source.startSec - DELIVERY_SEC
    ) {
      return null;
    }
    const usedIn = (other: StudiedFight): boolean =>
      other.startSec <= timeSec &&
      other.endSec >= timeSec - COOLDOWN_SEC &&
      (other.parts?.[view.player]?.itemsUsed.includes(BKB) ?? false);
    return view.replay.fights.some(usedIn) ? null : {boughtSec, fight};
  },
  happened: (scene, {boughtSec, fight}) =>
    `${killedYou(scene)} in a fight that went ${score(fight)}, and you never used the BKB you had bought at ${clock(boughtSec)}.`,
  advice: () => [
    'If it was ready, press it as you commit, not at low health. If you were stunned from the start, stand where you cannot be jumped first.',
    'A BKB saved for later is worth nothing on a dead hero: use it on the first spell aimed at you.',
    'If BKB is on cooldown, say so and sit the fight out until it is back.',
  ],
});
