import type {ObserverLife} from '@gma/contract';
import {holds, sideOf, WARD_LIFE_SEC} from '../../match';
import type {Match, Timeline} from '../../match/types';

export function observerLivesOf(
  match: Match,
  timeline: Timeline,
): ObserverLife[] | null {
  if (!holds(timeline, 'wardPlaces')) {
    return null;
  }
  return timeline.wards
    .filter(ward => ward.kind === 'observer')
    .map(({player, x, y, timeSec, end}) => ({
      player,
      x,
      y,
      fromSec: timeSec,
      toSec:
        end?.timeSec ??
        Math.min(timeSec + WARD_LIFE_SEC.observer, match.durationSec),
      dewarded:
        end?.destroyed === true &&
        (end.destroyer === null || sideOf(end.destroyer) !== sideOf(player)),
    }));
}
