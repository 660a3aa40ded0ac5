import type {Side} from '@gma/contract';
import {counted, listed} from '../format';
import {byTime} from '../match/samples';
import {otherSide} from '../match/sides';
import type {BuildingFall, Timeline} from '../match/types';

/** Anything on the map that a team took. */
export interface Objective {
  timeSec: number;
  takenBy: Side;
  kind: 'tower' | 'barracks' | 'ancient' | 'roshan' | 'tormentor';
  /** Such as `top tier 2 tower`. */
  name: string;
  tier: number | null;
  lastHitBy: number | null;
}

export function objectivesOf(timeline: Timeline): Objective[] {
  const neutral = (
    kind: Objective['kind'],
    name: string,
    kills: Timeline['roshanKills'],
  ): Objective[] =>
    kills.map(({timeSec, side}) => ({
      timeSec,
      takenBy: side,
      kind,
      name,
      tier: null,
      lastHitBy: null,
    }));
  return [
    ...timeline.buildings.map(takenBuilding),
    ...neutral('roshan', 'Roshan', timeline.roshanKills),
    ...neutral('tormentor', 'the Tormentor', timeline.tormentorKills),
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
  const where = lane === null ? '' : `${lane === 'middle' ? 'mid' : lane} `;
  const common = {timeSec, takenBy: otherSide(owner), tier, lastHitBy: killer};
  switch (kind) {
    case 'tower':
      return {
        ...common,
        kind,
        name: `${where ? 'the' : 'a'} ${where}${tier ? `tier ${tier} ` : ''}tower`,
      };
    case 'ancient':
      return {...common, kind, name: 'the Ancient'};
    default:
      return {
        ...common,
        kind: 'barracks',
        name: `the ${where}${kind === 'meleeBarracks' ? 'melee' : 'ranged'} barracks`,
      };
  }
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

const PLURALS: [Objective['kind'], (count: number) => string][] = [
  ['roshan', count => `Roshan ${count === 2 ? 'twice' : `${count} times`}`],
  ['tormentor', count => counted(count, 'Tormentor')],
  ['tower', count => counted(count, 'tower')],
  ['barracks', count => `${count} barracks`],
  ['ancient', () => 'the Ancient'],
];

/** `Roshan and the top tier 2 tower`, or `3 towers and 2 barracks`. */
export function named(objectives: readonly Objective[]): string {
  return listed(
    PLURALS.flatMap(([kind, plural]) => {
      const taken = objectives.filter(objective => objective.kind === kind);
      return taken.length > 1
        ? plural(taken.length)
        : taken.map(objective => objective.name);
    }),
  );
}
