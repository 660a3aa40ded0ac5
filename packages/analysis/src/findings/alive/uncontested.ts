import {otherSide} from '../../match/sides';
import {takenBetween} from '../../study/objectives';
import {aliveAt, perTeam} from '../../study/replay';

const QUIET_SEC = 30;
const TRADE_SEC = 90;

/** Objectives that the enemy took for free: the player's whole team was alive, nobody died, and nothing was traded. Needs the log of kills. */
export const uncontested = perTeam(({replay, side}) =>
  replay.objectives.filter(
    ({timeSec, takenBy}) =>
      takenBy === otherSide(side) &&
      !replay.deaths.some(
        death => Math.abs(death.timeSec - timeSec) <= QUIET_SEC,
      ) &&
      aliveAt(replay, side, timeSec - QUIET_SEC) === 5 &&
      takenBetween(
        replay.objectives,
        side,
        timeSec - TRADE_SEC,
        timeSec + TRADE_SEC,
      ).length === 0,
  ),
);
