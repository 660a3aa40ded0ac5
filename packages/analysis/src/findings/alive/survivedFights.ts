import {memoisedLast} from '../../memo';
import {wentAgainst, type StudiedFight} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import type {ReplayView} from '../../study/playerView';
import {isDeadAt} from '../../study/replay';
import {heldSince} from '../ownedItems';
import {teamFights} from './missedFight';

/** Teamfights that went badly, which the player was in and lived through: they had all of it to act in. */
export const lostFightsSurvived = memoisedLast(
  (view: ReplayView): StudiedFight[] =>
    teamFights(view).filter(fight => {
      const share = wentAgainst(fight, view.side) ? shareIn(fight, view) : null;
      return (
        share?.presence === 'present' &&
        !share.died &&
        ![fight.startSec, fight.firstDeathSec, fight.endSec].some(timeSec =>
          isDeadAt(view.replay, view.player, timeSec),
        )
      );
    }),
);

/** The first of these items that the player certainly held, and did not use in the fight. */
export function unusedOf(
  items: string[],
  fight: StudiedFight,
  view: ReplayView,
): string | undefined {
  const used = fight.parts?.[view.player]?.itemsUsed ?? [];
  return items.find(
    item =>
      !used.includes(item) && heldSince(view, item, fight.startSec) !== null,
  );
}
