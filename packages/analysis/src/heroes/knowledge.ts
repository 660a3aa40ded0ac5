import type {Position} from '@gma/contract';
import {heroById} from '../game/heroes';
import {memoised} from '../memo';
import {HERO_ENTRIES} from './entries';
import {spellMechanicsOf} from './spellMechanics';
import type {
  FightJob,
  HeroKnowledge,
  KnownSpell,
  SpellEffect,
  SpellUse,
} from './types';

let spellsByKey: Map<string, KnownSpell> | undefined;

/** Undefined for a hero newer than the entries. */
export const heroKnowledgeOf = memoised(
  (heroId: number): HeroKnowledge | undefined =>
    HERO_ENTRIES[heroById(heroId)?.key ?? ''],
);

export function coreOrSupport(position: Position): 'core' | 'support' {
  return position <= 3 ? 'core' : 'support';
}

/** The main job first. */
export function fightJobsOf(
  heroId: number,
  position: Position,
): readonly FightJob[] | undefined {
  const hero = heroKnowledgeOf(heroId);
  return coreOrSupport(position) === 'support'
    ? (hero?.supportJobs ?? hero?.jobs)
    : hero && coreJobsOf(hero.jobs, position);
}

/** A hero known for saves or heals is given a core's farm to do something else. */
function coreJobsOf(
  jobs: readonly FightJob[],
  position: Position,
): readonly FightJob[] {
  const [main, ...others] = jobs;
  if (position <= 2 && (main === 'save' || main === 'healer')) {
    return ['carry', ...jobs];
  }
  return main === 'save' ? [...others, main] : jobs;
}

/** Ability keys, the most decisive first. */
export function decidingSpellsOf(
  heroId: number,
  use: SpellUse,
): readonly string[] | undefined {
  return spellsFor(use)(heroId);
}

const spellsFor = memoised((use: SpellUse) =>
  memoised((heroId: number) => {
    const spells = heroKnowledgeOf(heroId)?.spells;
    return (
      spells &&
      Object.keys(spells).filter(key => spells[key]?.uses.includes(use))
    );
  }),
);

/** Empty for a spell that no entry describes. */
export function spellEffectsOf(spell: string): readonly SpellEffect[] {
  spellsByKey ??= new Map(
    Object.values(HERO_ENTRIES).flatMap(hero => Object.entries(hero.spells)),
  );
  return spellsByKey.get(spell)?.effects ?? [];
}

export function spellDoesAny(
  spell: string,
  effects: readonly SpellEffect[],
): boolean {
  return spellEffectsOf(spell).some(effect => effects.includes(effect));
}

/** The spell that makes the hero debuff immune. An ultimate is up too seldom to count. */
export function immunitySpellOf({defences}: HeroKnowledge): string | undefined {
  return Object.keys(defences).find(
    key =>
      defences[key]?.includes('debuff_immunity') &&
      !spellMechanicsOf(key)?.isUltimate,
  );
}
