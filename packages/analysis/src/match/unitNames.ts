import {HERO_UNIT_PREFIX, heroById, HEROES} from '../game/heroes';
import {at} from '../numbers';
import {otherSide, sideOf, teamOf} from './sides';
import type {Match} from './types';

const HERO_IDS = new Map(
  HEROES.map(hero => [HERO_UNIT_PREFIX + hero.key, hero.id]),
);

/** The player whose hero a unit name stands for, or null for any other unit. */
export type FindPlayer = (unit: string | null | undefined) => number | null;

export function playerFinder(match: Match): FindPlayer {
  const everyone = match.players.map((_, player) => player);
  const found = new Map<string | null | undefined, number | null>();
  return unit => {
    let player = found.get(unit);
    if (player === undefined) {
      player = playerNamed(unit, everyone, match);
      found.set(unit, player);
    }
    return player;
  };
}

export function enemyNamed(
  unit: string | null | undefined,
  player: number,
  match: Match,
): number | null {
  return playerNamed(unit, teamOf(otherSide(sideOf(player))), match);
}

export function playerNamed(
  unit: string | null | undefined,
  team: readonly number[],
  match: Match,
): number | null {
  if (!unit?.startsWith(HERO_UNIT_PREFIX)) {
    return null;
  }
  const heroId = HERO_IDS.get(unit);
  const named = team.find(
    player => at(match.players, player).heroId === heroId,
  );
  if (
    named !== undefined ||
    match.players.some(player => player.heroId === heroId)
  ) {
    return named ?? null;
  }
  // A name that fits nobody belongs to the team's one hero that our tables lack.
  const unknown = team.filter(
    player => !heroById(at(match.players, player).heroId),
  );
  return unknown.length === 1 ? at(unknown, 0) : null;
}
