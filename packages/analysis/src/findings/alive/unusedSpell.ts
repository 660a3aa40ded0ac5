import {scoreFor} from '../../study/fights';

import {detector} from '../detector';
import {uncastSpellIn} from '../uncastSpell';
import {lostFightsSurvived} from './survivedFights';

export const unusedSpell = detector({
  kind: 'unused_spell',
  needs: ['kills', 'fights', 'fightDetails'],
  find: view =>
    lostFightsSurvived(view).flatMap(fight => {
      const uncast = uncastSpellIn(fight, view, 'tookPart');
      return uncast
        ? {
            timeSec: fight.firstDeathSec,
            ...scoreFor(fight, view.side),
            ...uncast,
          }
        : [];
    }),
});
