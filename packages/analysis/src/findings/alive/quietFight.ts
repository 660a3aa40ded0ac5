import {scoreFor, wentAgainst} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {detector} from '../detector';
import {teamFights} from './missedFight';

/** A carry or mid usually deals about a quarter. */
const QUIET_SHARE = 0.1;
/** Below this the whole team barely fought back. */
const MIN_TEAM_DAMAGE = 2000;

export const quietFight = detector({
  kind: 'quiet_fight',
  needs: ['fights'],
  find: view =>
    (view.position <= 2 ? teamFights(view) : []).flatMap(fight => {
      const {presence, died, kills, damage, teamDamage} = shareIn(fight, view);
      const quiet =
        presence === 'present' &&
        !died &&
        kills === 0 &&
        teamDamage >= MIN_TEAM_DAMAGE &&
        damage < QUIET_SHARE * teamDamage;
      return quiet && wentAgainst(fight, view.side)
        ? {
            timeSec: fight.firstDeathSec,
            ...scoreFor(fight, view.side),
            damage,
            teamDamage,
          }
        : [];
    }),
});
