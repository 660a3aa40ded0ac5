import {heroById} from '../game/heroes';
import {levelAtXp} from '../game/levels';
import {aegisLifeSec} from '../game/mechanics';
import {at} from '../numbers';
import type {PlayerPayload} from './payload';
import {byTime, totalAt} from './samples';
import {sideOf, teamOf} from './sides';
import type {Death, Match, Timeline} from './types';
import {enemyNamed, playerNamed} from './unitNames';

type Earlier = Pick<Timeline, 'sampleTimes' | 'players' | 'aegises'>;

/** The XP sample can be a minute old, so his ultimate may be there a level sooner. */
const REINCARNATION_LEVEL = 5;
/** Wraith King cannot come back twice within this time. */
const REINCARNATION_MIN_GAP_SEC = 60;

/** From each player's own `deaths_log` where the parse has one, else from the others' `kills_log`. */
export function readDeaths(
  players: PlayerPayload[],
  match: Match,
  earlier: Earlier,
): Death[] {
  const deaths: Death[] = [];
  players.forEach((payload, player) => {
    for (const {time, key} of payload.deaths_log ?? []) {
      deaths.push({
        timeSec: Math.round(time),
        player,
        killer: enemyNamed(key, player, match),
        possibleRevival: null,
      });
    }
    for (const {time, key} of payload.kills_log ?? []) {
      const enemy = enemyNamed(key, player, match);
      const victim = enemy ?? playerNamed(key, teamOf(sideOf(player)), match);
      if (victim !== null && !at(players, victim).deaths_log) {
        deaths.push({
          timeSec: Math.round(time),
          player: victim,
          killer: enemy === null ? null : player,
          possibleRevival: null,
        });
      }
    }
  });
  deaths.sort(byTime);
  const previousDeathSec = players.map(() => -Infinity);
  for (const death of deaths) {
    if (!at(players, death.player).deaths_log) {
      death.possibleRevival = possibleRevival(
        death,
        at(previousDeathSec, death.player),
        match,
        earlier,
      );
    }
    previousDeathSec[death.player] = death.timeSec;
  }
  return deaths;
}

function possibleRevival(
  {timeSec, player}: Death,
  previousDeathSec: number,
  match: Match,
  earlier: Earlier,
): Death['possibleRevival'] {
  const heldSince = Math.max(
    previousDeathSec,
    timeSec - aegisLifeSec(match.queue),
  );
  if (
    heroById(at(match.players, player).heroId)?.key === 'skeleton_king' &&
    timeSec - previousDeathSec > REINCARNATION_MIN_GAP_SEC &&
    levelAtXp(
      totalAt(at(earlier.players, player).xp, earlier.sampleTimes, timeSec),
    ) >= REINCARNATION_LEVEL
  ) {
    return 'reincarnation';
  }
  return earlier.aegises.some(
    aegis =>
      aegis.player === player &&
      aegis.timeSec >= heldSince &&
      aegis.timeSec <= timeSec,
  )
    ? 'aegis'
    : null;
}
