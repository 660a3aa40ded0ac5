import {otherSide} from '../../match/sides';
import {scoreFor, type StudiedFight} from '../../study/fights';
import {takenBetween} from '../../study/objectives';
import type {ReplayView} from '../../study/playerView';
import {aliveAt, isDeadAt, perTeam} from '../../study/replay';
import {detector} from '../detector';

export const CONVERSION_SEC = 90;
/** Earlier, heroes are back before a tower can fall. */
const FROM_SEC = 900;
const MIN_EXTRA_HEROES = 2;

const teamOpenings = perTeam(({replay, side, match}) =>
  replay.fights.filter(
    ({winner, lastDeathSec}) =>
      winner === side &&
      lastDeathSec >= FROM_SEC &&
      lastDeathSec + CONVERSION_SEC <=
        Math.min(match.durationSec, replay.judgedUntilSec) &&
      aliveAt(replay, side, lastDeathSec) -
        aliveAt(replay, otherSide(side), lastDeathSec) >=
        MIN_EXTRA_HEROES,
  ),
);

/** Won fights that left the player alive, the team two heroes up, and time to use it. */
export function openings(view: ReplayView): StudiedFight[] {
  return teamOpenings(view).filter(
    ({lastDeathSec}) => !isDeadAt(view.replay, view.player, lastDeathSec),
  );
}

export const unconvertedFight = detector({
  kind: 'unconverted_fight',
  needs: ['kills'],
  find(view) {
    const {replay, side} = view;
    return openings(view)
      .filter(
        fight =>
          takenBetween(
            replay.objectives,
            side,
            fight.startSec,
            fight.lastDeathSec + CONVERSION_SEC,
          ).length === 0,
      )
      .map(fight => ({
        // The chance falls as the enemy's respawn timers run down, so it is priced from the fight's end.
        timeSec: fight.endSec,
        fightSec: fight.firstDeathSec,
        withinSec: CONVERSION_SEC,
        ...scoreFor(fight, side),
        allies: aliveAt(replay, side, fight.lastDeathSec),
        enemies: aliveAt(replay, otherSide(side), fight.lastDeathSec),
      }));
  },
});
