import {clock, score} from '../../format';
import type {StudiedFight} from '../../study/fights';
import {heldSince} from '../ownedItems';
import {deathDetector, killedYou} from './deathDetector';

export const BKB = 'black_king_bar';
const COOLDOWN_SEC = 100;

export const deathWithoutBkb = deathDetector({
  kind: 'death_without_bkb',
  title: 'Died without using BKB',
  judge({fight, timeSec}, view) {
    const boughtSec = fight?.source.parts
      ? heldSince(view, BKB, fight.source.startSec)
      : null;
    if (!fight || boughtSec === null) {
      return null;
    }
    // A fight that the parse left out may have put it on cooldown.
    const usedIn = (other: StudiedFight): boolean =>
      other.startSec <= timeSec &&
      other.endSec >= timeSec - COOLDOWN_SEC &&
      (other.parts?.[view.player]?.itemsUsed.includes(BKB) ?? true);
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
