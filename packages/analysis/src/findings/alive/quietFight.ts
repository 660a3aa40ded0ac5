import {spellOwnerOf} from '../../heroes';
import {holds} from '../../match';
import {sumBy} from '../../numbers';
import {scoreFor, type StudiedFight} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import type {ReplayView} from '../../study/playerView';
import {detector} from '../detector';
import {lostFightsSurvived} from './survivedFights';

/** A carry or mid usually deals about a quarter. */
const QUIET_SHARE = 0.1;
/** Below this the whole team barely fought back. */
const MIN_TEAM_DAMAGE = 2000;
/** The other positions are there for their spells, so they are judged on casts and healing too. */
const MAX_QUIET_CASTS = 1;

export const quietFight = detector({
  kind: 'quiet_fight',
  needs: ['fights'],
  find: view =>
    lostFightsSurvived(view).flatMap(fight => {
      const {kills, damage, healing, teamDamage} = shareIn(fight, view);
      const quiet =
        kills === 0 &&
        teamDamage >= MIN_TEAM_DAMAGE &&
        damage + healing < QUIET_SHARE * teamDamage;
      const casts = quiet && view.position > 2 ? castsIn(fight, view) : null;
      return quiet && (casts ?? 0) <= MAX_QUIET_CASTS
        ? {
            timeSec: fight.firstDeathSec,
            ...scoreFor(fight, view.side),
            damage,
            teamDamage,
            casts,
          }
        : [];
    }),
});

/** Infinity where the replay does not say. */
function castsIn({parts}: StudiedFight, {player, replay}: ReplayView): number {
  const casts = parts?.[player]?.spellsCast;
  return casts && holds(replay.timeline, 'fightDetails')
    ? sumBy(Object.entries(casts), ([spell, count]) =>
        spellOwnerOf(spell) === undefined ? 0 : count,
      )
    : Infinity;
}
