import {otherSide} from '../../match/sides';
import {takenBetween, type Objective} from '../../study/objectives';
import type {ReplayView} from '../../study/playerView';
import {aliveAt} from '../../study/replay';

const QUIET_SEC = 30;
const TRADE_SEC = 90;

/** Objectives that the enemy took for free: the player's whole team was alive, nobody died, and nothing was traded. */
export function uncontested(
  {replay, side}: ReplayView,
  wanted: (objective: Objective) => boolean,
): Objective[] {
  return replay.objectives.filter(objective => {
    const {timeSec, takenBy} = objective;
    return (
      takenBy === otherSide(side) &&
      wanted(objective) &&
      replay.timeline.hasLogs &&
      !replay.deaths.some(
        death => Math.abs(death.timeSec - timeSec) <= QUIET_SEC,
      ) &&
      aliveAt(replay, side, timeSec - QUIET_SEC) === 5 &&
      takenBetween(
        replay.objectives,
        side,
        timeSec - TRADE_SEC,
        timeSec + TRADE_SEC,
      ).length === 0
    );
  });
}
