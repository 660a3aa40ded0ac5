import {aegisLifeSec} from '../game/mechanics';
import {otherSide, sideOf, teamOf} from '../match/sides';
import {byTime} from '../match/samples';
import {at, maxBy} from '../numbers';
import type {BuybackCause, CauseSearch, StolenAegisCause} from './cause';
import type {Setback} from './setbacks';

/** A steal or a lost buyback has no price of its own, so it takes this share of the setback that it was part of. */
const SHARE_OF_SETBACK = 0.6;
const DIED_AGAIN_SEC = 120;

export function stolenAegisesOf(
  {match, replay, side}: CauseSearch,
  setbacks: readonly Setback[],
): StolenAegisCause[] {
  return replay.timeline.aegises
    .filter(({stolen, player}) => stolen && sideOf(player) === side)
    .map(({timeSec, player}) => ({
      kind: 'stolen_aegis',
      side,
      timeSec,
      players: [player],
      weight: shareOf(
        setbacks.filter(
          setback =>
            setback.untilSec >= timeSec &&
            setback.timeSec <= timeSec + aegisLifeSec(match.queue),
        ),
      ),
    }));
}

/** One for each setback in which heroes died again after buying back. */
export function buybackDeathsOf(
  {replay, side}: CauseSearch,
  setbacks: readonly Setback[],
): BuybackCause[] {
  const again = teamOf(otherSide(side))
    .flatMap(player =>
      at(replay.deathsOf, player).flatMap((death, index, deaths) => {
        const before = deaths[index - 1];
        const afterSec = death.timeSec - (before?.backAtSec ?? 0);
        return before?.boughtBack && afterSec <= DIED_AGAIN_SEC
          ? {afterSec, ...death}
          : [];
      }),
    )
    .sort(byTime);
  return setbacks.flatMap((setback): BuybackCause | [] => {
    const deaths = again.filter(
      ({timeSec}) => timeSec >= setback.timeSec && timeSec <= setback.untilSec,
    );
    const [first] = deaths;
    return first && setback.kind !== 'push'
      ? {
          kind: 'buyback_death',
          side,
          timeSec: first.timeSec,
          players: [...new Set(deaths.map(death => death.player))],
          afterSec: first.afterSec,
          killer: first.killer,
          weight: shareOf([setback]),
        }
      : [];
  });
}

function shareOf(setbacks: readonly Setback[]): number {
  return (
    SHARE_OF_SETBACK * (maxBy(setbacks, ({weight}) => weight)?.weight ?? 0)
  );
}
