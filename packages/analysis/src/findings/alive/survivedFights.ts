import {wentAgainst, type StudiedFight} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import type {ReplayView} from '../../study/playerView';
import {heldSince} from '../ownedItems';
import {teamFights} from './missedFight';

/** Teamfights that went badly, which the player was in and lived through: they had all of it to act in. */
export function lostFightsSurvived(view: ReplayView): StudiedFight[] {
  return teamFights(view).filter(fight => {
    if (
      !wentAgainst(fight, view.side) ||
      fight.deaths.some(({player}) => player === view.player)
    ) {
      return false;
    }
    const {presence, died} = shareIn(fight, view);
    return presence === 'present' && !died;
  });
}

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
