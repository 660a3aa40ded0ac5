import {scoreFor, wentAgainst} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {detector} from '../detector';
import {uncastSpellIn} from '../uncastSpell';
import {teamFights} from './missedFight';

export const unusedSpell = detector({
  kind: 'unused_spell',
  needs: ['kills', 'fights', 'fightDetails'],
  find: view =>
    teamFights(view).flatMap(fight => {
      if (!wentAgainst(fight, view.side)) {
        return [];
      }
      const {presence, died} = shareIn(fight, view);
      const uncast =
        presence === 'present' &&
        !died &&
        uncastSpellIn(fight, view, 'tookPart');
      return uncast
        ? {
            timeSec: fight.firstDeathSec,
            ...scoreFor(fight, view.side),
            ...uncast,
          }
        : [];
    }),
});
