import {causesOf} from '../causes';
import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {heroInGameOf, kitKeysOf, wasInPatch, type HeroInGame} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import type {Match} from '../match/types';
import {at} from '../numbers';
import type {ReplayView} from '../study/playerView';
import {mainThreatOf} from './heroPlay/targetPoints';

/** An enemy to give advice against. */
export interface Opponent {
  player: number;
  hero: HeroInGame;
}

/** About as many skill points as a hero has by 10:00. */
const LANE_SKILL_POINTS = 6;

/** Null in Ability Draft, where nothing that we know of a hero holds. */
function opponentOf(match: Match, player: number | undefined): Opponent | null {
  return player === undefined ||
    at(match.players, player).heroId === 0 ||
    gameKindOf(match) === 'ability_draft'
    ? null
    : {player, hero: heroInGameOf(match, player)};
}

/** With only the spells learnt in the lane, or innate, and no items. Without a skill list, the patch's whole kit. */
export function lanerOf(
  match: Match,
  player: number | undefined,
): Opponent | null {
  if (player === undefined || gameKindOf(match) === 'ability_draft') {
    return null;
  }
  const {heroId, skills} = at(match.players, player);
  const learnt = skills.map(id => abilityById(id).key);
  const spells = kitKeysOf(heroById(heroId)?.key ?? '').filter(spell =>
    learnt.includes(spell)
      ? learnt.indexOf(spell) < LANE_SKILL_POINTS
      : wasInPatch(spell, match.patch),
  );
  return {player, hero: {heroId, spells, items: []}};
}

/** The enemy whom the story says got rich, or else their best core. Null where that hero had a poor game. */
export function threatToAdviseOn(view: ReplayView): Opponent | null {
  const rich = causesOf(view.facts).find(
    ({kind, side}) => kind === 'rich_hero' && side !== view.side,
  );
  const player = rich?.players[0] ?? mainThreatOf(view)?.player;
  return opponentOf(view.match, player);
}
