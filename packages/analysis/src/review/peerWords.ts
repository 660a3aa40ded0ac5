import {heroName} from '../game/heroes';
import {bracketName} from '../game/ranks';
import {at} from '../numbers';
import type {PlayerView} from '../study/playerView';

/** Who the player is compared with: `an Archon Lion in a game like this`. A guessed rank is never named. */
export function peersInWords({facts, player, standings}: PlayerView): string {
  const {heroId, bracket, ranked} = at(facts.contexts, player);
  if (!ranked || standings.gpm?.basis === 'lobby') {
    return `${heroName(heroId)} in a lobby like this`;
  }
  const medal = bracketName(bracket);
  return `${/^[AI]/.test(medal) ? 'an' : 'a'} ${medal} ${heroName(heroId)} in a game like this`;
}
