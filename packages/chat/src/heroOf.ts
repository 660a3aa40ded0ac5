import {at, heroName, type Match} from '@gma/analysis';

/** The name of the hero that a player played. */
export function heroOf({match}: {match: Match}, player: number): string {
  return heroName(at(match.players, player).heroId);
}
