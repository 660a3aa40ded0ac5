import type {FightPicture, PlacedDeath} from '@gma/contract';
import {holds} from '../../match';
import type {PlayerEvent} from '../../match/types';
import type {StudiedFight} from '../../study/fights';
import type {Replay} from '../../study/replay';

/** Bounds what a damaged count can make us allocate. */
const MOST_DEATHS = 10;

export function fightPicturesOf(replay: Replay): FightPicture[] {
  const hasKills = holds(replay.timeline, 'kills');
  return replay.fights.map(fight => {
    const fell = hasKills
      ? fight.deaths.map(death => death.player)
      : (fight.parts ?? []).flatMap(({deaths}, player) =>
          Array<number>(Math.min(deaths, MOST_DEATHS)).fill(player),
        );
    return {
      startSec: fight.firstDeathSec,
      endSec: fight.endSec,
      damage: fight.parts?.map(part => Math.round(part.damage)) ?? null,
      fell,
      places: placesOf(fight, fell, replay.timeline.deaths),
    };
  });
}

/** The replay also places revivals, so a hero's places count only where each is one of their deaths. */
function placesOf(
  {parts, deaths, startSec, endSec}: StudiedFight,
  fell: number[],
  logged: PlayerEvent[],
): PlacedDeath[] {
  const loggedInFight = logged.filter(
    ({timeSec}) => timeSec >= startSec && timeSec <= endSec,
  );
  const places: PlacedDeath[] = [];
  parts?.forEach(({deathPlaces}, player) => {
    const count = deathPlaces.length;
    if (
      count === 0 ||
      count !== fell.filter(other => other === player).length ||
      count < loggedInFight.filter(death => death.player === player).length
    ) {
      return;
    }
    const only =
      count === 1 ? deaths.find(death => death.player === player) : undefined;
    for (const {x, y} of deathPlaces) {
      places.push({player, timeSec: only?.timeSec ?? null, x, y});
    }
  });
  return places;
}
