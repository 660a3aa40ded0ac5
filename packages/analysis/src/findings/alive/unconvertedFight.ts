import {otherSide} from '../../match/sides';
import {at} from '../../numbers';
import type {StudiedFight} from '../../study/fights';
import type {ReplayView} from '../../study/playerView';
import {aliveAt, perTeam} from '../../study/replay';
import {detector} from '../detector';
import {
  hasTimeToConvert,
  lastOfEachRun,
  openingAt,
  OPENINGS_FROM_SEC,
  SETTLE_SEC,
  tookNothing,
} from './opening';

export {CONVERSION_SEC} from './opening';

const MIN_EXTRA_HEROES = 2;

const teamOpenings = perTeam(team => {
  const {replay, side} = team;
  // Counted at the fight's end, by when any buybacks are in.
  const won = replay.fights.filter(
    ({winner, lastDeathSec, endSec}) =>
      winner === side &&
      lastDeathSec >= OPENINGS_FROM_SEC &&
      aliveAt(replay, side, endSec) -
        aliveAt(replay, otherSide(side), endSec) >=
        MIN_EXTRA_HEROES,
  );
  return lastOfEachRun(won, fight => fight.endSec).filter(({endSec}) =>
    hasTimeToConvert(team, endSec),
  );
});

/** Won fights that left the player alive, the team two heroes up, and time to use it. */
export function openings(view: ReplayView): StudiedFight[] {
  return teamOpenings(view).filter(
    ({firstDeathSec, endSec}) =>
      !at(view.replay.deathsOf, view.player).some(
        ({timeSec, backAtSec}) =>
          timeSec <= endSec + SETTLE_SEC &&
          (timeSec >= firstDeathSec || backAtSec > endSec),
      ),
  );
}

export const unconvertedFight = detector({
  kind: 'unconverted_fight',
  needs: ['kills'],
  find: view =>
    openings(view)
      .filter(({startSec, endSec}) => tookNothing(view, startSec, endSec))
      // The chance falls as the enemy's respawn timers run down, so it is priced from the fight's end.
      .map(fight => ({
        fightSec: fight.firstDeathSec,
        ...openingAt(view, fight.endSec),
      })),
});
