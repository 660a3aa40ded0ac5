import type {Position, Side} from '@gma/contract';
import {LANING_ENDS_SEC} from '../game/mechanics';
import {totalAt} from '../match/samples';
import {teamOf} from '../match/sides';
import type {Lane, Match} from '../match/types';
import {at} from '../numbers';
import {emptyFit, fitIndex, POSITIONS, type TeamFit} from './lineups';

/** Earlier than this, lanes and farm have not yet told the players apart. */
const SHORTEST_LANING_SEC = 300;

type LaneRole = 'safe' | 'mid' | 'off' | 'jungle';

/** In units of log last hits: a core's farm outweighs the lane, and the lane then orders cores and supports. */
const LANE_FIT: Record<LaneRole, Record<Position, number>> = {
  safe: {1: 0.6, 2: 0, 3: 0, 4: 0, 5: 0.4},
  mid: {1: 0, 2: 0.9, 3: 0, 4: 0.15, 5: 0},
  off: {1: 0, 2: 0, 3: 0.6, 4: 0.4, 5: 0},
  jungle: {1: 0.2, 2: 0, 3: 0.2, 4: 0.3, 5: 0},
};
const CORE: Record<Position, number> = {1: 1, 2: 1, 3: 1, 4: 0, 5: 0};
/** Settles two cores or two supports who shared a lane. */
const FARM_PRIORITY: Record<Position, number> = {
  1: 0.3,
  2: 0.25,
  3: 0.2,
  4: 0.1,
  5: 0,
};
const SENTRY_WEIGHT = 0.25;

/** From where each player laned and who took the farm. Null where the timeline cannot say. */
export function laneFit(match: Match, side: Side): TeamFit | null {
  const {timeline} = match;
  if (
    timeline === null ||
    (timeline.sampleTimes.at(-1) ?? 0) < SHORTEST_LANING_SEC ||
    teamOf(side).every(player => at(timeline.players, player).lane === null)
  ) {
    return null;
  }
  const fit = emptyFit();
  teamOf(side).forEach((player, member) => {
    const {lane, lastHits, sentryTimes} = at(timeline.players, player);
    const earlyFarm =
      Math.log(5 + totalAt(lastHits, timeline.sampleTimes, LANING_ENDS_SEC)) -
      SENTRY_WEIGHT * Math.log1p(sentryTimes.length);
    const finalFarm = Math.log(10 + at(match.players, player).lastHits);
    const lanePart = LANE_FIT[laneRole(lane, side)];
    for (const position of POSITIONS) {
      fit[fitIndex(member, position)] =
        lanePart[position] +
        CORE[position] * earlyFarm +
        FARM_PRIORITY[position] * finalFarm;
    }
  });
  return fit;
}

function laneRole(lane: Lane | null, side: Side): LaneRole {
  if (lane === null) {
    return 'jungle';
  }
  if (lane === 'middle') {
    return 'mid';
  }
  return (lane === 'bottom') === (side === 'radiant') ? 'safe' : 'off';
}
