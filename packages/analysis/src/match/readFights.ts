import type {FightPartPayload, MatchPayload} from './payload';
import {eachCount, eachPlace, readCounts} from './readCounts';
import type {Fight, FightPart, Place} from './types';
import type {FindPlayer} from './unitNames';

/** Bounds what a damaged count can make us allocate. */
const MOST_REPEATS = 10;

export function readFights(
  {teamfights, duration}: MatchPayload,
  findPlayer: FindPlayer,
): Fight[] {
  return (teamfights ?? [])
    .filter(
      fight =>
        fight.players.length === 10 &&
        fight.start < Math.min(fight.end, duration),
    )
    .map(fight => ({
      startSec: Math.round(fight.start),
      endSec: Math.min(Math.round(fight.end), duration),
      players: fight.players.map(part => readPart(part, findPlayer)),
    }))
    .sort((a, b) => a.startSec - b.startSec);
}

function readPart(part: FightPartPayload, findPlayer: FindPlayer): FightPart {
  const victims: number[] = [];
  eachCount(part.killed, (unit, count) => {
    const victim = findPlayer(unit);
    if (victim !== null) {
      addRepeated(victims, victim, count);
    }
  });
  const deathPlaces: Place[] = [];
  eachPlace(part.deaths_pos, (x, y, count) =>
    addRepeated(deathPlaces, {x, y}, count),
  );
  return {
    deaths: part.deaths ?? 0,
    damage: part.damage ?? 0,
    healing: part.healing ?? 0,
    goldDelta: part.gold_delta ?? 0,
    itemsUsed: Object.keys(part.item_uses ?? {}),
    spellsCast: readCounts(part.ability_uses),
    victims,
    deathPlaces,
  };
}

function addRepeated<T>(list: T[], entry: T, count: number): void {
  for (let added = 0; added < Math.min(count, MOST_REPEATS); added++) {
    list.push(entry);
  }
}
