import {
  sideOf,
  spellNameOf,
  type FightDeciders,
  type Viewpoint,
} from '@gma/analysis';
import type {Side} from '@gma/contract';
import {listed} from '../../format';
import {heroAt} from '../../names';

/** `you`, or the hero's name. */
export function who(you: Viewpoint, player: number): string {
  return player === you.player ? 'you' : heroAt(you, player);
}

export function whose(you: Viewpoint, player: number): string {
  return player === you.player ? 'your' : `${heroAt(you, player)}'s`;
}

export function whoAll(you: Viewpoint, players: readonly number[]): string {
  const others = players.filter(player => player !== you.player);
  return listed([
    ...(others.length < players.length ? ['you'] : []),
    ...others.map(player => heroAt(you, player)),
  ]);
}

export function isOwn(you: Viewpoint, side: Side): boolean {
  return sideOf(you.player) === side;
}

export function otherTeam(you: Viewpoint, side: Side): string {
  return isOwn(you, side) ? 'they' : 'your team';
}

/** `your team`, or `they`. */
export function team(you: Viewpoint, side: Side): string {
  return isOwn(you, side) ? 'your team' : 'they';
}

/** `Tidehunter cast Ravage and Ursa took 3 kills`. Empty where the replay shows nothing. */
export function sayDeciders(
  {star, keySpell, killers}: FightDeciders,
  you: Viewpoint,
): string {
  if (!star) {
    return killers.length > 0 ? `${whoAll(you, killers)} took the kills` : '';
  }
  const deed =
    star.by === 'kills' ? `took ${star.kills} kills` : 'led the damage';
  const spell = keySpell && spellNameOf(keySpell.spell);
  if (!spell) {
    return `${who(you, star.player)} ${deed}`;
  }
  const other =
    star.player === keySpell.player ? '' : `${who(you, star.player)} `;
  return `${who(you, keySpell.player)} cast ${spell} and ${other}${deed}`;
}
