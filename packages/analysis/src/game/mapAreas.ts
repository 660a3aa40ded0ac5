import type {Side} from '@gma/contract';

/** A part of the map, as players call it. `owner` is whose half it lies in. */
export type MapArea =
  | {name: 'top_river' | 'bottom_river' | 'roshan_pit'; owner: null}
  | {name: HalfArea; owner: Side};

type HalfArea =
  'base' | 'jungle' | 'triangle' | 'safe_lane' | 'mid_lane' | 'off_lane';

type Point = readonly [x: number, y: number];

/** On OpenDota's grid. Dire's half is nearly Radiant's, turned about the centre. */
const CENTRE: Point = [126.5, 126.5];
// prettier-ignore
const RADIANT_LANDMARKS: Record<HalfArea, Point[]> = {
  base: [[74, 76], [82, 86], [77, 98], [90, 94], [95, 80]],
  jungle: [[112, 94], [124, 92], [126, 104], [138, 94], [148, 91], [156, 89]],
  triangle: [[92, 114], [94, 126], [104, 122], [90, 134]],
  safe_lane: [[110, 78], [125, 77], [140, 77], [154, 77], [166, 78], [176, 86]],
  mid_lane: [[102, 104], [110, 111], [118, 119]],
  off_lane: [[77, 112], [77, 124], [78, 142], [77, 154]],
};
// prettier-ignore
const RIVER: Record<'top_river' | 'bottom_river', Point[]> = {
  top_river: [[115, 135], [106, 143], [94, 149]],
  bottom_river: [[137, 118], [147, 110], [160, 103]],
};
// prettier-ignore
const ROSHAN_PITS: Point[] = [[104, 146], [150, 106]];
const PIT_RADIUS = 7;
/** The pits stood elsewhere before this patch. */
const RIVER_PITS_FROM = 7.38;

const LANDMARKS: {point: Point; area: MapArea}[] = [
  ...(['top_river', 'bottom_river'] as const).flatMap(name =>
    RIVER[name].map(point => ({point, area: {name, owner: null}})),
  ),
  ...(Object.keys(RADIANT_LANDMARKS) as HalfArea[]).flatMap(name =>
    RADIANT_LANDMARKS[name].flatMap(([x, y]) => [
      {point: [x, y] as const, area: {name, owner: 'radiant' as const}},
      {
        point: [2 * CENTRE[0] - x, 2 * CENTRE[1] - y] as const,
        area: {name, owner: 'dire' as const},
      },
    ]),
  ),
];

/** A null patch is one newer than our tables. */
export function hasRiverPits(patch: string | null): boolean {
  return patch === null || Number(patch) >= RIVER_PITS_FROM;
}

/** The area of the nearest landmark. */
export function mapAreaOf(
  place: {x: number; y: number},
  patch: string | null,
): MapArea {
  const distance = ([x, y]: Point): number =>
    (x - place.x) ** 2 + (y - place.y) ** 2;
  if (
    hasRiverPits(patch) &&
    ROSHAN_PITS.some(pit => distance(pit) <= PIT_RADIUS ** 2)
  ) {
    return {name: 'roshan_pit', owner: null};
  }
  return LANDMARKS.reduce((nearest, next) =>
    distance(next.point) < distance(nearest.point) ? next : nearest,
  ).area;
}
