import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {heroInGameOf, kitKeysOf, wasInPatch, type HeroInGame} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {otherSide, teamOf} from '../match/sides';
import type {Match} from '../match/types';
import {at, maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';

/** An enemy to give advice against. */
export interface Opponent {
  player: number;
  hero: HeroInGame;
}

/** About as many skill points as a hero has by 10:00. */
const LANE_SKILL_POINTS = 6;

/** Null in Ability Draft, where nothing that we know of a hero holds. */
function opponentOf(match: Match, player: number | undefined): Opponent | null {
  return player === undefined || gameKindOf(match) === 'ability_draft'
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

/** The enemy who dealt the most hero damage, or without that figure had the most kills. */
export function mainThreatOf({match, side}: PlayerView): Opponent | null {
  return opponentOf(
    match,
    maxBy(
      teamOf(otherSide(side)).filter(
        enemy => at(match.players, enemy).heroId !== 0,
      ),
      enemy => {
        const {heroDamage, kills} = at(match.players, enemy);
        return heroDamage ?? kills;
      },
    ),
  );
}
