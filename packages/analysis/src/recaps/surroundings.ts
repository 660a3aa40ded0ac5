import type {RecordedDeath} from '@gma/contract';
import {otherSide, teamOf} from '../match/sides';
import {at} from '../numbers';
import {MISSING_SEC} from '../recording';
import type {PlayerView} from '../study/playerView';
import type {DeathRecap} from '../study/recorded';

/** Attackers show a moment before they strike, so the map is read this much earlier. */
const WARNING_SEC = 3;
/** One missing enemy is the usual state of a game. */
const LEAST_MISSING = 2;
/** In hundreds of units: too far to help in time. */
export const FAR_ALLY = 25;

export function missingBefore(
  view: PlayerView,
  {sight, clock}: RecordedDeath,
  start: number,
): DeathRecap['missing'] {
  const index = clock.findLastIndex(
    sec => sec <= at(clock, start) - WARNING_SEC,
  );
  if (!sight || index < 0) {
    return null;
  }
  const nowSec = at(clock, index);
  const absences = teamOf(otherSide(view.side)).flatMap(enemy => {
    const {seen = '', lastSeenSec = sight.sinceSec} =
      sight.enemies.find(
        ({heroId}) => heroId === at(view.match.players, enemy).heroId,
      ) ?? {};
    const shown = clock.findLast(
      (_, earlier) => earlier <= index && (seen[earlier] ?? '-') !== '-',
    );
    const backSec = view.replay?.deathsOf[enemy]?.findLast(
      ({timeSec}) => timeSec <= nowSec,
    )?.backAtSec;
    const sec = nowSec - Math.max(shown ?? lastSeenSec, backSec ?? -Infinity);
    return sec >= MISSING_SEC ? {enemy, sec} : [];
  });
  return absences.length < LEAST_MISSING
    ? null
    : {
        enemies: absences.map(({enemy}) => enemy),
        forSec: Math.min(...absences.map(({sec}) => sec)),
      };
}

/** Null unless every ally stayed far for the whole attack. */
export function farAllyDistance(
  {sight}: RecordedDeath,
  start: number,
): number | null {
  // The last entry can be at the fountain, after a buyback.
  const distances = sight?.ally.slice(start, -1) ?? [];
  const nearest = Math.min(...distances.map(distance => distance ?? 0));
  return distances.length > 0 && nearest >= FAR_ALLY ? 100 * nearest : null;
}
