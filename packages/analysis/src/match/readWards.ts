import {OBSERVER_LIFE_SEC} from '../game/mechanics';
import {roundTo} from '../numbers';
import type {PlayerPayload, WardPayload} from './payload';
import {isOnGrid} from './readCounts';
import {byTime} from './samples';
import type {Match, Place, Ward, WardEnd} from './types';
import type {FindPlayer} from './unitNames';

export const WARD_LIFE_SEC = {
  observer: OBSERVER_LIFE_SEC,
  sentry: 420,
} as const;
/** The logs' clock can run this far ahead of a ward's own. */
const CLOCK_SLACK_SEC = 2;

export function readWards(
  players: PlayerPayload[],
  match: Match,
  findPlayer: FindPlayer,
): Ward[] {
  const wards: Ward[] = [];
  players.forEach((payload, player) => {
    const logs = [
      ['observer', payload.obs_log, payload.obs_left_log],
      ['sentry', payload.sen_log, payload.sen_left_log],
    ] as const;
    for (const [kind, placed, ends] of logs) {
      for (const entry of placed ?? []) {
        const place = placeOf(entry);
        if (!place) {
          continue;
        }
        const ward: Ward = {
          timeSec: Math.round(entry.time),
          player,
          kind,
          x: place.x,
          y: place.y,
          end: null,
        };
        const end = ends?.find(
          ({ehandle, time}) =>
            ehandle != null && ehandle === entry.ehandle && time >= entry.time,
        );
        if (end && end.time <= match.durationSec) {
          ward.end = readEnd(ward, end, findPlayer);
        }
        wards.push(ward);
      }
    }
  });
  return wards.sort(byTime);
}

function placeOf({x, y, key}: WardPayload): Place | null {
  // The oldest parses have only a key, such as "[131, 164]".
  const [first, second] =
    x != null && y != null ? [x, y] : (String(key).match(/[\d.]+/g) ?? []);
  const place = {x: roundTo(Number(first), 1), y: roundTo(Number(second), 1)};
  return isOnGrid(place.x, place.y) ? place : null;
}

function readEnd(
  ward: Ward,
  {time, attackername}: WardPayload,
  findPlayer: FindPlayer,
): WardEnd {
  const timeSec = Math.round(time);
  const attacker = findPlayer(attackername);
  // An expiry names the ward's owner as its attacker, also in patches when wards lived less long.
  const destroyed =
    attacker !== ward.player &&
    timeSec - ward.timeSec < WARD_LIFE_SEC[ward.kind] - CLOCK_SLACK_SEC;
  return {timeSec, destroyed, destroyer: destroyed ? attacker : null};
}
