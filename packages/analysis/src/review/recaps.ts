import type {Place, ReviewPictures} from '@gma/contract';
import type {MapArea} from '../game/mapAreas';
import {incomeScale, LANING_ENDS_SEC} from '../game/mechanics';
import {at, maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import type {DeathRecap} from '../study/recorded';

export interface RecapFacts {
  /** In time order. */
  recaps: DeathRecap[];
  /** Deaths on the scoreboard that the recording did not see. */
  missed: number;
  /** Where the player died most often after the lanes. Null unless that was more than once. */
  repeated: {area: MapArea; timesSec: number[]} | null;
}

/** Null without a recording. */
export function recapFactsOf({
  recorded,
  line,
  match,
  side,
}: PlayerView): RecapFacts | null {
  if (!recorded) {
    return null;
  }
  const {recaps} = recorded;
  // Dying in one's own lane, or in defence of the base, is no choice of place.
  const chosen = recaps.filter(
    ({timeSec, area}) =>
      timeSec >= LANING_ENDS_SEC / incomeScale(match.queue) &&
      !(area.name === 'base' && area.owner === side),
  );
  const commonest = maxBy(
    chosen.map(({area}) => ({
      area,
      timesSec: chosen
        .filter(
          other =>
            other.area.name === area.name && other.area.owner === area.owner,
        )
        .map(({timeSec}) => timeSec),
    })),
    ({timesSec}) => timesSec.length,
  );
  return {
    recaps,
    missed: Math.max(0, line.deaths - recaps.length),
    repeated: commonest && commonest.timesSec.length > 1 ? commonest : null,
  };
}

/** Every recorded death, and the replay's places for the fights in which none was recorded. */
export function withRecordedPlaces(
  map: ReviewPictures['map'],
  {recorded, replay, player}: PlayerView,
): ReviewPictures['map'] {
  if (!recorded || recorded.recaps.length === 0) {
    return map;
  }
  const unrecorded: Place[] = (replay?.timeline.fights ?? [])
    .filter(({startSec, endSec}) =>
      recorded.recaps.every(
        ({timeSec}) => timeSec < startSec || timeSec > endSec,
      ),
    )
    .flatMap(({players}) => at(players, player).deathPlaces);
  return {
    deaths: [...recorded.recaps.map(({place}) => place), ...unrecorded],
    observers: map?.observers ?? [],
  };
}
