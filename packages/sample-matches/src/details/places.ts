import {at, clamp, LANING_ENDS_SEC, otherSide, type Place} from '@gma/analysis';
import type {Side} from '@gma/contract';
import type {Dice} from '../dice';
import {
  laneOf,
  type Fight,
  type Game,
  type Objective,
  type Player,
} from '../game';
import {ROSHAN} from '../siege';

// Places on OpenDota's grid, as [x, y].
type Spot = readonly [number, number];

const MAP_EDGES = [64, 192] as const;
const FOUNTAINS: Record<Side, Spot> = {radiant: [74, 76], dire: [182, 178]};
const ROSHAN_PITS: Spot[] = [
  [148, 108],
  [106, 146],
];
/** Where the first creep waves meet. */
const LANES = {
  top: [84, 162],
  mid: [125, 125],
  bot: [173, 90],
} satisfies Record<string, Spot>;
/** Each lane's three towers from the outside in, and the Ancient. */
const BUILDINGS: Record<Side, Record<string, Spot[]>> = {
  radiant: {
    top: [
      [78, 142],
      [78, 121],
      [76, 101],
    ],
    mid: [
      [116, 117],
      [103, 105],
      [92, 96],
    ],
    bot: [
      [166, 80],
      [125, 79],
      [97, 80],
    ],
    base: [[84, 88]],
  },
  dire: {
    top: [
      [87, 174],
      [127, 175],
      [156, 173],
    ],
    mid: [
      [132, 133],
      [148, 144],
      [161, 157],
    ],
    bot: [
      [177, 110],
      [178, 131],
      [178, 152],
    ],
    base: [[169, 165]],
  },
};
/** The river and the lanes' edges, where the first wards go. */
const LANE_WARD_SPOTS: Spot[] = [
  [132, 116],
  [116, 128],
  [124, 132],
  [136, 124],
  [168, 96],
  [160, 84],
  [92, 152],
  [96, 164],
];
/** Each side's cliffs and jungle entrances. */
const JUNGLE_SPOTS: Record<Side, Spot[]> = {
  radiant: [
    [120, 96],
    [96, 120],
    [136, 108],
    [152, 96],
    [100, 136],
    [88, 132],
    [144, 72],
  ],
  dire: [
    [136, 156],
    [164, 134],
    [116, 148],
    [148, 116],
    [120, 140],
    [110, 168],
    [152, 137],
  ],
};
/** A building or Roshan that falls this soon after a fight is what the fight was about. */
const SPOILS_SEC = 60;

export function near(dice: Dice, [x, y]: Spot, reach: number): Place {
  const moved = (middle: number): number =>
    clamp(dice.around(middle, reach), ...MAP_EDGES);
  return {x: moved(x), y: moved(y)};
}

/** Beside what was taken after it; else in a lane at first, and later in the jungle of the side that lost it. */
export function siteOf(dice: Dice, game: Game, fight: Fight): Spot {
  const taken = game.objectives.find(
    ({timeSec}) =>
      timeSec >= fight.startSec && timeSec <= fight.endSec + SPOILS_SEC,
  );
  if (taken) {
    return spotOf(dice, taken);
  }
  return dice.one(
    fight.startSec < LANING_ENDS_SEC
      ? Object.values(LANES)
      : JUNGLE_SPOTS[fight.loser],
  );
}

function spotOf(dice: Dice, {target, side}: Objective): Spot {
  if (target === ROSHAN) {
    return dice.one(ROSHAN_PITS);
  }
  const owned = BUILDINGS[otherSide(side)];
  const spots = owned[target.slice(-3)] ?? owned.base ?? [];
  // Barracks stand behind the last tower.
  const tier = Number(/\d/.exec(target)?.[0] ?? spots.length);
  return at(spots, Math.min(tier, spots.length) - 1);
}

/** More often on the ward's own half of the map. */
export function wardSpotOf(dice: Dice, side: Side, timeSec: number): Spot {
  if (timeSec < LANING_ENDS_SEC) {
    return dice.one(LANE_WARD_SPOTS);
  }
  const isRadiantHalf = dice.chance(0.6) === (side === 'radiant');
  return dice.one(JUNGLE_SPOTS[isRadiantHalf ? 'radiant' : 'dire']);
}

/** Where a player is seen in the first ten minutes: mostly in their lane, which supports leave more. */
export function laningPlacesOf(dice: Dice, player: Player): Place[] {
  const away = player.position > 3 ? 0.25 : 0.08;
  return Array.from({length: 40}, () => {
    if (dice.chance(0.08)) {
      return near(dice, FOUNTAINS[player.side], 2);
    }
    return dice.chance(away)
      ? near(dice, dice.one(LANE_WARD_SPOTS), 6)
      : near(dice, LANES[laneOf(player)], 10);
  });
}

/** Counts by x, and then by y, as OpenDota gives places. */
export function placeCounts(
  places: Place[],
  each = 1,
): Record<number, Record<number, number>> {
  const counts: Record<number, Record<number, number>> = {};
  for (const {x, y} of places) {
    const column = (counts[Math.round(x)] ??= {});
    column[Math.round(y)] = (column[Math.round(y)] ?? 0) + each;
  }
  return counts;
}
