import {mapAreaOf, type MapArea} from '../game/mapAreas';
import {holds} from '../match/dataKinds';
import {WARD_LIFE_SEC} from '../match/readWards';
import {sideOf} from '../match/sides';
import type {Ward} from '../match/types';
import {maxBy} from '../numbers';
import {chanceFor} from './price';
import {perTeam, type TeamView} from './replay';

/** A stretch in which a team had no observer ward standing. */
export interface VisionGap {
  fromSec: number;
  toSec: number;
  /** The team's deaths in it. */
  deaths: number;
}

/** One spot where the enemy kept destroying a team's observers. */
export interface DewardedSpot {
  area: MapArea;
  /** In the order placed. */
  wards: Ward[];
}

export interface TeamVision {
  /** Only while the game could still go either way. */
  gaps: VisionGap[];
  /** The worst first. */
  dewardedSpots: DewardedSpot[];
}

const MIN_GAP_SEC = 120;
/** Outside these chances, the game is as good as over. */
const ALIVE = {from: 0.1, to: 0.9};
/** About one sentry's reach, on OpenDota's grid. */
const SPOT_RADIUS = 7;

export const visionOf = perTeam((team): TeamVision => {
  const {timeline, judgedUntilSec} = team.replay;
  if (!holds(timeline, 'wardPlaces')) {
    return {gaps: [], dewardedSpots: []};
  }
  const observers = timeline.wards.filter(
    ({kind, player, timeSec}) =>
      kind === 'observer' &&
      sideOf(player) === team.side &&
      timeSec < judgedUntilSec,
  );
  return {
    gaps: gapsOf(observers, team),
    dewardedSpots: spotsOf(observers, team),
  };
});

function gapsOf(
  observers: readonly Ward[],
  {match, replay, side}: TeamView,
): VisionGap[] {
  const gaps: VisionGap[] = [];
  const isAlive = (timeSec: number): boolean => {
    const chance = chanceFor(side, replay.chance.at(timeSec));
    return chance > ALIVE.from && chance < ALIVE.to;
  };
  let fromSec = 0;
  const closeGap = (toSec: number): void => {
    if (toSec - fromSec >= MIN_GAP_SEC && isAlive(fromSec)) {
      const deaths = replay.deaths.filter(
        ({player, timeSec}) =>
          sideOf(player) === side && timeSec > fromSec && timeSec < toSec,
      ).length;
      gaps.push({fromSec, toSec, deaths});
    }
  };
  for (const {timeSec, end} of observers) {
    closeGap(timeSec);
    // A ward with no logged end is taken to have lasted, so a gap is never overstated.
    fromSec = Math.max(
      fromSec,
      end?.timeSec ?? timeSec + WARD_LIFE_SEC.observer,
    );
  }
  closeGap(Math.min(match.durationSec, replay.judgedUntilSec));
  return gaps;
}

function spotsOf(
  observers: readonly Ward[],
  {match, side}: TeamView,
): DewardedSpot[] {
  let left = observers.filter(
    ({end}) =>
      end?.destroyed &&
      (end.destroyer === null || sideOf(end.destroyer) !== side),
  );
  const near = (centre: Ward): Ward[] =>
    left.filter(
      ({x, y}) => Math.hypot(x - centre.x, y - centre.y) <= SPOT_RADIUS,
    );
  const spots: DewardedSpot[] = [];
  for (;;) {
    const centre = maxBy(left, ward => near(ward).length);
    const wards = centre ? near(centre) : [];
    if (!centre || wards.length < 2) {
      return spots;
    }
    spots.push({area: mapAreaOf(centre, match.patch), wards});
    left = left.filter(ward => !wards.includes(ward));
  }
}
