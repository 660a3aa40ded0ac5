import {BKB} from '../../game/items';
import type {StudiedFight} from '../../study/fights';
import {wasLeftUnused} from '../../study/recorded';
import {heldSince} from '../ownedItems';
import {deathDetector} from './deathDetector';

const COOLDOWN_SEC = 100;

export const deathWithoutBkb = deathDetector({
  kind: 'death_without_bkb',
  needs: ['fights', 'purchases'],
  judge({fight, wholeFight, timeSec}, view) {
    const boughtSec = wholeFight?.parts
      ? heldSince(view, BKB, wholeFight.startSec)
      : null;
    if (
      !fight ||
      boughtSec === null ||
      wasLeftUnused(view.recorded, timeSec, BKB) === false
    ) {
      return null;
    }
    // A fight that the parse left out may have put it on cooldown.
    const usedIn = (other: StudiedFight): boolean =>
      other.startSec <= timeSec &&
      other.endSec >= timeSec - COOLDOWN_SEC &&
      (other.parts?.[view.player]?.itemsUsed.includes(BKB) ?? true);
    return view.replay.fights.some(usedIn) ? null : {boughtSec, fight};
  },
});
