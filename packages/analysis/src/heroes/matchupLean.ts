import {heroKnowledgeOf, immunitySpellOf, spellDoesAny} from './knowledge';
import {DISABLES, protectionAgainst} from './protection';
import type {HeroKnowledge, SpellEffect, Trait} from './types';

/** One way in which a hero's kit beats another's. */
export type MatchupEdge =
  | {kind: 'answers_trait'; trait: Trait; spell: string | null}
  | {kind: 'pierces_defence'; spell: string; defence: string}
  | {kind: 'immune_to_magic'; spell: string};

export interface MatchupLean {
  /** Edges for the hero less edges against it. A judgement from the kits, not a win rate. */
  lean: number;
  edges: MatchupEdge[];
  enemyEdges: MatchupEdge[];
}

export const EFFECTS_AGAINST: readonly (readonly [
  Trait,
  readonly SpellEffect[],
])[] = [
  ['passives', ['break']],
  ['healing', ['anti_heal']],
  ['invisibility', ['detection']],
  ['needs_mana', ['mana_burn']],
  ['mobility', ['hex', 'silence', 'root', 'leash', 'taunt']],
];

/** Undefined if either hero is unknown. */
export function matchupLeanOf(
  heroId: number,
  enemyId: number,
): MatchupLean | undefined {
  const hero = heroKnowledgeOf(heroId);
  const enemy = heroKnowledgeOf(enemyId);
  if (!hero || !enemy) {
    return undefined;
  }
  const edges = edgesOver(hero, enemy);
  const enemyEdges = edgesOver(enemy, hero);
  return {lean: edges.length - enemyEdges.length, edges, enemyEdges};
}

function edgesOver(hero: HeroKnowledge, enemy: HeroKnowledge): MatchupEdge[] {
  const spells = Object.keys(hero.spells);
  const edges: MatchupEdge[] = [];
  for (const [trait, effects] of EFFECTS_AGAINST) {
    const spell =
      enemy.traits[trait] === 'major' &&
      spells.find(key => spellDoesAny(key, effects));
    if (spell) {
      edges.push({kind: 'answers_trait', trait, spell});
    }
  }
  for (const trait of ['illusions', 'summons'] as const) {
    if (hero.traits.clears_illusions && enemy.traits[trait] === 'major') {
      edges.push({kind: 'answers_trait', trait, spell: null});
    }
  }
  const defence = immunitySpellOf(enemy);
  const piercing = spells.find(
    key =>
      spellDoesAny(key, DISABLES) &&
      protectionAgainst('debuff_immunity', key) === 'fails',
  );
  if (defence && piercing) {
    edges.push({kind: 'pierces_defence', spell: piercing, defence});
  }
  const immunity = immunitySpellOf(hero);
  if (immunity && enemy.traits.magic) {
    edges.push({kind: 'immune_to_magic', spell: immunity});
  }
  return edges;
}
