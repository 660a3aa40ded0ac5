import {sideOf} from '../../match/sides';
import {scoreFor, wentAgainst} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {detector} from '../detector';
import {heldSince} from '../ownedItems';
import {teamFights} from './missedFight';
import {victimsOf} from '../../study/deathScenes';

/** Items that help a teammate, and cool down fast enough to be ready at some point of any fight. */
const SAVES = [
  'glimmer_cape',
  'force_staff',
  'lotus_orb',
  'solar_crest',
  'pavise',
  'guardian_greaves',
  'mekansm',
  'pipe',
  'crimson_guard',
];

export const unusedSave = detector({
  kind: 'unused_save',
  needs: ['kills', 'fights', 'purchases'],
  find: view =>
    teamFights(view).flatMap(fight => {
      if (!wentAgainst(fight, view.side)) {
        return [];
      }
      const {presence, died} = shareIn(fight, view);
      const used = fight.parts?.[view.player]?.itemsUsed ?? [];
      const fallen = fight.deaths.filter(
        death => sideOf(death.player) === view.side,
      );
      const item =
        presence === 'present' &&
        !died &&
        SAVES.find(
          save =>
            !used.includes(save) &&
            heldSince(view, save, fight.startSec) !== null,
        );
      return item && fallen[0]
        ? {
            timeSec: fallen[0].timeSec,
            ...scoreFor(fight, view.side),
            item,
            fallen: victimsOf(fallen),
          }
        : [];
    }),
});
