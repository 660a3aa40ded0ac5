import type {Position} from '@gma/contract';
import {HERO_TABLE} from './heroTable';
import {coreOrSupport, heroKnowledgeOf} from './knowledge';
import type {ItemAnswer} from './types';

/** Anyone can carry these. */
const DETECTION = ['dust', 'ward_sentry'];

/** For a hero that is too seldom played in the role to have a build of its own. */
const SAFE_ON_ANY_HERO = {
  core: ['black_king_bar'],
  support: ['force_staff', 'glimmer_cape', 'ghost'],
};

/**
 * The items that answer an enemy, best first, kept to those that players of this hero really buy in this role.
 * Undefined if either hero is unknown.
 */
export function itemAnswersTo(
  enemyId: number,
  heroId: number,
  position: Position,
): ItemAnswer[] | undefined {
  const role = coreOrSupport(position);
  const bought =
    HERO_TABLE.boughtAnswers[heroId]?.[role] ?? SAFE_ON_ANY_HERO[role];
  return (
    heroKnowledgeOf(heroId) &&
    heroKnowledgeOf(enemyId)?.answers[role].filter(
      ({item}) => DETECTION.includes(item) || bought.includes(item),
    )
  );
}
