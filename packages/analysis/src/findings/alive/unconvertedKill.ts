import {totalAt} from '../../match/samples';
import {otherSide, sideOf, teamOf} from '../../match/sides';
import {at} from '../../numbers';
import {perTeam, type TeamView} from '../../study/replay';
import {detector} from '../detector';
import {hasTimeToConvert, openingAt, SETTLE_SEC, tookNothing} from './opening';

/** Long enough for five heroes to reach Roshan or a tower, and take it. */
const LEAST_DEAD_SEC = 60;
/** The enemy's richest heroes, without whom they cannot contest. */
const CORES = 2;

const unusedKills = perTeam(team => {
  const {replay, side} = team;
  return replay.deaths
    .filter(
      ({player, timeSec, backAtSec}) =>
        sideOf(player) !== side &&
        backAtSec - timeSec >= LEAST_DEAD_SEC &&
        // Any other death makes it a fight, a trade or a larger opening.
        replay.deaths.every(
          other =>
            (other.player === player && other.timeSec === timeSec) ||
            other.backAtSec <= timeSec ||
            other.timeSec > timeSec + LEAST_DEAD_SEC,
        ) &&
        isCore(team, player, timeSec) &&
        hasTimeToConvert(team, timeSec + SETTLE_SEC) &&
        tookNothing(team, timeSec - SETTLE_SEC, timeSec + SETTLE_SEC),
    )
    .map(({timeSec}) => openingAt(team, timeSec + SETTLE_SEC));
});

/** One of the enemy's two richest heroes lay dead for a minute, with everyone else alive, and nothing came of it. */
export const unconvertedKill = detector({
  kind: 'unconverted_kill',
  needs: ['kills'],
  find: view => unusedKills(view),
});

function isCore(
  {replay: {timeline}, side}: TeamView,
  enemy: number,
  timeSec: number,
): boolean {
  const goldOf = (player: number): number =>
    totalAt(at(timeline.players, player).gold, timeline.sampleTimes, timeSec);
  return (
    teamOf(otherSide(side)).filter(other => goldOf(other) > goldOf(enemy))
      .length < CORES
  );
}
