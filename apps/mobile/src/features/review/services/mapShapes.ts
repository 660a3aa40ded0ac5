import type {FallenBuilding, Pictures, Place, Side} from '@gma/contract';
import range from 'lodash/range';

// Places are on OpenDota's grid, where y grows upwards. The buildings' are from the game's own minimap feed.

type Point = readonly [x: number, y: number];
type Lane = NonNullable<FallenBuilding['lane']>;

export interface Building extends Place, Omit<FallenBuilding, 'timeSec'> {}

const GRID = 256;
/** Patch 7.33 widened the map around the lanes, which stayed where they were. */
const MARGINS: Record<Pictures['terrain'], number> = {
  small: 66,
  large: 60,
  river_pits: 60,
};

// prettier-ignore
/** Each lane's towers from the outside in, then its melee and ranged barracks. */
const LANE_BUILDINGS: Record<Side, Record<Lane, Point[]>> = {
  radiant: {
    top: [[78.5, 142.5], [77.5, 121.2], [76.5, 101.4], [78.5, 98.6], [74.5, 98.6]],
    middle: [[115.9, 117], [103.1, 105.1], [91.8, 95.6], [91.5, 92.4], [88.5, 95.2]],
    bottom: [[166.3, 79.6], [125.2, 79.1], [97.1, 80.2], [94.6, 78.3], [94.6, 82.3]],
  },
  dire: {
    top: [[86.8, 174.3], [127, 175], [155.8, 173.1], [158.5, 170.9], [158.4, 175.1]],
    middle: [[132.1, 133.1], [147.5, 144.5], [161.4, 157.4], [164.7, 157.9], [161.9, 160.7]],
    bottom: [[177, 110.5], [178, 131], [177.5, 151.7], [179.5, 154.5], [175.4, 154.4]],
  },
};
// prettier-ignore
/** The Ancient, then its two towers. */
const BASE_BUILDINGS: Record<Side, Point[]> = {
  radiant: [[81.8, 86.2], [83.4, 90], [85.9, 87.4]],
  dire: [[171.2, 167.1], [166.6, 165.3], [169.2, 162.6]],
};
// prettier-ignore
const LANES: Point[][] = [
  [[80, 86], [76.5, 100], [78.5, 143], [79, 166], [81.5, 172], [88, 174.5], [127, 175], [156, 173], [171, 169]],
  [[82, 86], [92, 95], [116, 117], [132, 133], [148, 144.5], [171, 167]],
  [[82, 84], [97, 80], [125, 79], [166, 79.5], [174, 82], [177, 89], [177, 110], [178, 152], [173, 167]],
];
// prettier-ignore
const RIVER: Point[] = [
  [54, 164], [70, 161], [82, 155], [94, 149], [106, 143], [115, 135], [124, 125],
  [137, 118], [147, 110], [160, 103], [174, 99], [186, 96], [202, 92],
];
// prettier-ignore
const BASES: Record<Side, Point[]> = {
  radiant: [[67, 70], [67, 103], [84, 103], [93, 98], [99, 88], [99, 70]],
  dire: [[188, 184], [188, 150], [170, 150], [160, 155], [154, 165], [154, 184]],
};
// prettier-ignore
export const ROSHAN_PITS: Place[] = [{x: 104, y: 146}, {x: 150, y: 106}];

export const BUILDINGS: Building[] = (['radiant', 'dire'] as const).flatMap(
  owner => [
    ...(['top', 'middle', 'bottom'] as const).flatMap(lane =>
      LANE_BUILDINGS[owner][lane].map(([x, y], index): Building => {
        const barracks = index === 3 ? 'meleeBarracks' : 'rangedBarracks';
        return index < 3
          ? {x, y, owner, lane, kind: 'tower', tier: index + 1}
          : {x, y, owner, lane, kind: barracks, tier: null};
      }),
    ),
    ...BASE_BUILDINGS[owner].map(([x, y], index): Building =>
      index === 0
        ? {x, y, owner, lane: null, kind: 'ancient', tier: null}
        : {x, y, owner, lane: null, kind: 'tower', tier: 4},
    ),
  ],
);

/** A grid y as the drawing's, which grows downwards. */
export const flipped = (y: number): number => GRID - y;

export function viewBoxOf(terrain: Pictures['terrain']): string {
  const margin = MARGINS[terrain];
  return `${margin} ${margin} ${GRID - 2 * margin} ${GRID - 2 * margin}`;
}

const line = (points: Point[]): string =>
  `M${points.map(([x, y]) => `${x},${flipped(y)}`).join(' ')}`;

export function circle({x, y}: Place, r: number): string {
  return `M${x - r},${flipped(y)}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0Z`;
}

export function square({x, y}: Place, r: number): string {
  return `M${x - r},${flipped(y) - r}h${2 * r}v${2 * r}h${-2 * r}Z`;
}

export function diamond({x, y}: Place, r: number): string {
  return `M${x - r},${flipped(y)}l${r},${-r} ${r},${r} ${-r},${r}Z`;
}

export function eye({x, y}: Place, r: number): string {
  return `M${x - r},${flipped(y)}q${r},${-1.3 * r} ${2 * r},0q${-r},${1.3 * r} ${-2 * r},0Z`;
}

export function cross({x, y}: Place, r: number): string {
  return `M${x - r},${flipped(y) - r}l${2 * r},${2 * r}m0,${-2 * r}l${-2 * r},${2 * r}`;
}

/** Trees in groves. They only make the jungle look like one, and are not where the game's stand. */
function woodsOf(side: Side): string {
  const riverAt = (x: number): number => 125 - (x - 126) * 0.55;
  const spots = range(60, 200, 4.5).flatMap(column =>
    range(60, 200, 4.5).map(row => ({
      x: Math.round(column + 1.6 * Math.sin(row * 12.9 + column)),
      y: Math.round(row + 1.6 * Math.sin(column * 7.3 + row)),
    })),
  );
  return spots
    .filter(
      ({x, y}) =>
        (side === 'dire' ? 1 : -1) * (y - riverAt(x)) > 5 &&
        Math.sin(x * 0.31 + Math.sin(y * 0.17)) * Math.cos(y * 0.29) > -0.05,
    )
    .map(spot => circle(spot, 2.7))
    .join('');
}

export const TERRAIN = {
  radiantGround: `${line([...RIVER, [202, 54], [54, 54]])}Z`,
  radiantWoods: woodsOf('radiant'),
  direWoods: woodsOf('dire'),
  river: line(RIVER),
  lanes: LANES.map(line).join(''),
  radiantBase: `${line(BASES.radiant)}Z`,
  direBase: `${line(BASES.dire)}Z`,
};
