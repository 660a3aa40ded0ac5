import {
  at,
  bracketName,
  heroName,
  type PeerGroup,
  type Viewpoint,
} from '@gma/analysis';
import {listed} from './format';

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
