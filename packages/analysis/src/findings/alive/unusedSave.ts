import {sideOf} from '../../match/sides';
import {victimsOf} from '../../study/deathScenes';
import {scoreFor} from '../../study/fights';
import {detector} from '../detector';
import {lostFightsSurvived, unusedOf} from './survivedFights';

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
    lostFightsSurvived(view).flatMap(fight => {
      const item = unusedOf(SAVES, fight, view);
      const fallen = fight.deaths.filter(
        death => sideOf(death.player) === view.side,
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
