import type {Side} from '@gma/contract';

import {byTime} from '../match/samples';
import {otherSide} from '../match/sides';
import type {BuildingFall, Lane, Timeline} from '../match/types';

/** Anything on the map that a team took. */
export interface Objective {
  timeSec: number;
  takenBy: Side;
  kind: 'tower' | 'barracks' | 'ancient' | 'roshan' | 'tormentor';
  lane: Lane | null;
  /** Which of a lane's two barracks. */
  barracks: 'melee' | 'ranged' | null;
  tier: number | null;
  lastHitBy: number | null;
}

export function objectivesOf(timeline: Timeline): Objective[] {
  const neutral = (
    kind: Objective['kind'],
    kills: Timeline['roshanKills'],
  ): Objective[] =>
    kills.map(({timeSec, side}) => ({
      timeSec,
      takenBy: side,
      kind,
      lane: null,
      barracks: null,
      tier: null,
      lastHitBy: null,
    }));
  return [
    ...timeline.buildings.map(takenBuilding),
    ...neutral('roshan', timeline.roshanKills),
    ...neutral('tormentor', timeline.tormentorKills),
  ].sort(byTime);
}

function takenBuilding({
  timeSec,
  owner,
  kind,
  tier,
  lane,
  killer,
}: BuildingFall): Objective {
  const isBarracks = kind === 'meleeBarracks' || kind === 'rangedBarracks';
  return {
    timeSec,
    takenBy: otherSide(owner),
    kind: isBarracks ? 'barracks' : kind,
    lane,
    barracks: isBarracks
      ? kind === 'meleeBarracks'
        ? 'melee'
        : 'ranged'
      : null,
    tier,
    lastHitBy: killer,
  };
}

/** Both ends of the stretch are included. */
export function takenBetween(
  objectives: readonly Objective[],
  side: Side,
  fromSec: number,
  toSec: number,
): Objective[] {
  return objectives.filter(
    ({takenBy, timeSec}) =>
      takenBy === side && timeSec >= fromSec && timeSec <= toSec,
  );
}

export function isInBase({kind, tier}: Objective): boolean {
  return kind === 'barracks' || kind === 'ancient' || (tier ?? 0) >= 3;
}
