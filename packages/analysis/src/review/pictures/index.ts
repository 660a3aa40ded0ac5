import type {Pictures, Place, ReviewPictures} from '@gma/contract';
import {hasRiverPits} from '../../game/mapAreas';
import {holds} from '../../match';
import {at, sumBy} from '../../numbers';
import type {ReplayView} from '../../study/playerView';
import {perTeam} from '../../study/replay';
import {damageFactsOf, type DamageFacts} from './damage';
import {fightPicturesOf} from './fights';
import {laneCurvesOf} from './lane';
import {observerLivesOf} from './observers';

export type {DamageFacts};

export interface PictureFacts extends Omit<Pictures, 'damageTaken'> {
  damageTaken: DamageFacts | null;
}

const LARGE_MAP_FROM = 7.33;

const sharedPicturesOf = perTeam(({match, replay}) => ({
  heroIds: match.players.map(line => line.heroId),
  terrain: terrainOf(match.patch),
  buildings: replay.timeline.buildings.some(
    ({kind, tier}) => kind === 'tower' && tier === null,
  )
    ? null
    : replay.timeline.buildings.map(({timeSec, owner, kind, tier, lane}) => ({
        timeSec,
        owner,
        kind,
        tier,
        lane,
      })),
  observers: observerLivesOf(match, replay.timeline),
  fights: fightPicturesOf(replay),
}));

export function picturesOf(view: ReplayView): PictureFacts {
  const {player, line, own} = view;
  const {heroIds, terrain, buildings, observers, fights} =
    sharedPicturesOf(view);
  const placed = sumBy(fights, ({places}) =>
    sumBy(places, place => (place.player === player ? 1 : 0)),
  );
  const recordedDeaths = (view.recorded?.recaps ?? [])
    .filter(({timeSec}) =>
      fights.every(
        ({startSec, endSec, places}) =>
          timeSec < startSec ||
          timeSec > endSec ||
          places.every(place => place.player !== player),
      ),
    )
    .map(({timeSec, place}) => ({player, timeSec, ...place}));
  return {
    player,
    heroIds,
    terrain,
    buildings,
    observers,
    fights,
    recordedDeaths,
    unplacedDeaths: Math.max(0, line.deaths - placed - recordedDeaths.length),
    lanePlaces: own.lanePlaces,
    laneCurves: laneCurvesOf(view),
    damageTaken: damageFactsOf(view),
  };
}

export function ownPlacesOf({
  replay: {timeline},
  player,
}: ReplayView): ReviewPictures['map'] {
  if (!holds(timeline, 'deathPlaces') && !holds(timeline, 'wardPlaces')) {
    return null;
  }
  const deaths: Place[] = [];
  for (const {players} of timeline.fights) {
    deaths.push(...at(players, player).deathPlaces);
  }
  return {
    deaths,
    observers: timeline.wards
      .filter(ward => ward.player === player && ward.kind === 'observer')
      .map(({x, y}) => ({x, y})),
  };
}

function terrainOf(patch: string | null): Pictures['terrain'] {
  if (hasRiverPits(patch)) {
    return 'river_pits';
  }
  return Number(patch) >= LARGE_MAP_FROM ? 'large' : 'small';
}
