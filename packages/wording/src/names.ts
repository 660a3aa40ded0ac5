import {at, heroName, type PeerGroup, type Viewpoint} from '@gma/analysis';
import type {Position} from '@gma/contract';
import {listed} from './format';

const MEDALS = [
  'Herald',
  'Guardian',
  'Crusader',
  'Archon',
  'Legend',
  'Ancient',
  'Divine',
  'Immortal',
];

const ROLES: Record<Position, string> = {
  1: 'carry',
  2: 'mid',
  3: 'offlaner',
  4: 'soft support',
  5: 'hard support',
};

export function bracketName(bracket: number): string {
  return MEDALS[bracket - 1] ?? 'Unranked';
}

export function roleName(position: Position): string {
  return ROLES[position];
}

/** The name of the hero that a player played. */
export function heroAt({heroIds}: Viewpoint, player: number): string {
  return heroName(at(heroIds, player));
}

/** `Axe, Lina and Lion`. */
export function heroList(you: Viewpoint, players: readonly number[]): string {
  return listed(players.map(player => heroAt(you, player)));
}

/** `an Archon Lion in a game like this`. */
export function sayPeers({heroId, bracket}: PeerGroup): string {
  if (bracket === null) {
    return `${heroName(heroId)} in a lobby like this`;
  }
  const medal = bracketName(bracket);
  return `${/^[AI]/.test(medal) ? 'an' : 'a'} ${medal} ${heroName(heroId)} in a game like this`;
}
