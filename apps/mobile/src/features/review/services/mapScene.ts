import type {
  FallenBuilding,
  FightPicture,
  ObserverLife,
  Pictures,
  Place,
  PlacedDeath,
  ReviewContent,
  Side,
} from '@gma/contract';
import findLast from 'lodash/findLast';
import {BUILDINGS, type Building} from './mapShapes';

/** What one drawing of the map shows. */
export interface MapScene {
  /** Null where the replay does not say which stood. */
  standing: Building[] | null;
  deaths: PlacedDeath[];
  observers: ObserverLife[];
  dewarded: ObserverLife[];
  stays: Pictures['lanePlaces'];
}

/** Whose game a map shows, and on which terrain. */
export type Seat = Pick<Pictures, 'player' | 'terrain'>;

export const TEAM_SIZE = 5;
const FIRST_DIRE_SLOT = 128;
/** A fight shows from a little before its first death. */
const FIGHT_LEAD_SEC = 15;
/** A ward that was taken down shows for this long after. */
const DEWARDED_SHOWN_SEC = 120;
/** In grid units. Marks nearer than this look like one. */
const SAME_SPOT = 2;

export function sideOf(player: number): Side {
  return player < TEAM_SIZE ? 'radiant' : 'dire';
}

export function isAlly(pictures: Seat, player: number): boolean {
  return sideOf(player) === sideOf(pictures.player);
}

export function fightAt(
  {fights}: Pictures,
  timeSec: number,
): FightPicture | undefined {
  const reaches = (fight: FightPicture, leadSec: number): boolean =>
    timeSec >= fight.startSec - leadSec && timeSec <= fight.endSec;
  return (
    findLast(fights, fight => reaches(fight, 0)) ??
    fights.find(fight => reaches(fight, FIGHT_LEAD_SEC))
  );
}

export function standingAt(
  falls: FallenBuilding[] | null,
  timeSec: number,
): Building[] | null {
  if (!falls) {
    return null;
  }
  const standing = [...BUILDINGS];
  for (const fall of falls.filter(each => each.timeSec <= timeSec)) {
    // One at a time, since the Ancient's two towers share a name.
    const index = standing.findIndex(
      ({owner, kind, tier, lane}) =>
        owner === fall.owner &&
        kind === fall.kind &&
        tier === fall.tier &&
        lane === fall.lane,
    );
    if (index !== -1) {
      standing.splice(index, 1);
    }
  }
  return standing;
}

export function sceneAt(pictures: Pictures, timeSec: number): MapScene {
  const observers = pictures.observers ?? [];
  return {
    standing: standingAt(pictures.buildings, timeSec),
    deaths: [
      ...(fightAt(pictures, timeSec)?.places ?? []),
      ...pictures.recordedDeaths.filter(
        death =>
          Math.abs((death.timeSec ?? Infinity) - timeSec) <= FIGHT_LEAD_SEC,
      ),
    ],
    observers: observers.filter(
      ({fromSec, toSec}) => fromSec <= timeSec && timeSec < toSec,
    ),
    dewarded: observers.filter(
      ({dewarded, toSec}) =>
        dewarded && toSec <= timeSec && timeSec < toSec + DEWARDED_SHOWN_SEC,
    ),
    stays: [],
  };
}

export type MapLayer = 'deaths' | 'wards' | 'lane';

/** The whole game's fight deaths, the player's own observers, or their first ten minutes. */
export function sceneOfLayer(pictures: Pictures, layer: MapLayer): MapScene {
  const own =
    layer === 'wards'
      ? (pictures.observers ?? []).filter(
          ward => ward.player === pictures.player,
        )
      : [];
  return {
    standing: BUILDINGS,
    deaths:
      layer === 'deaths'
        ? [
            ...pictures.fights.flatMap(fight => fight.places),
            ...pictures.recordedDeaths,
          ]
        : [],
    observers: own.filter(ward => !ward.dewarded),
    dewarded: own.filter(ward => ward.dewarded),
    stays: layer === 'lane' ? pictures.lanePlaces : [],
  };
}

/** For a game without a replay. A recording is always of the present map. */
export function seatOf({slot}: ReviewContent): Seat {
  return {
    player: slot < FIRST_DIRE_SLOT ? slot : slot - FIRST_DIRE_SLOT + TEAM_SIZE,
    terrain: 'river_pits',
  };
}

export function sceneOfRecaps(review: ReviewContent): MapScene {
  const {player} = seatOf(review);
  return {
    standing: BUILDINGS,
    deaths: review.recaps.map(({timeSec, place}) => ({
      player,
      timeSec,
      ...place,
    })),
    observers: [],
    dewarded: [],
    stays: [],
  };
}

/** Whether any of the marks hides another. */
export function sharesSpot(places: Place[]): boolean {
  return places.some(({x, y}, index) =>
    places
      .slice(0, index)
      .some(other => Math.hypot(other.x - x, other.y - y) < SAME_SPOT),
  );
}

/** Anything on the map that is one team's. */
export type Mark = {player: number} | {owner: Side};

/** A count for each team, the player's first. */
export function countsOf(
  pictures: Pictures,
  marks: Mark[],
): {own: number; enemy: number} {
  const own = marks.filter(mark => isOwn(pictures, mark)).length;
  return {own, enemy: marks.length - own};
}

export function isOwn(pictures: Seat, mark: Mark): boolean {
  return 'owner' in mark
    ? mark.owner === sideOf(pictures.player)
    : isAlly(pictures, mark.player);
}
