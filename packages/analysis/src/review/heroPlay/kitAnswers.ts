import {
  heroKnowledgeOf,
  immunitySpellOf,
  spellDoesAny,
  spellMechanicsOf,
  type HeroInGame,
} from '../../heroes';
import type {Enemy} from './enemies';
import {activeSpellsOf, isStoppedByBkb, lockdownsOf} from './spells';
import type {Tactic} from './types';

/** Where a spell of the player's answers what an enemy core lives by, or must wait for it. */
export function kitAnswersTo(own: HeroInGame, enemy: Enemy): Tactic[] {
  const hero = heroKnowledgeOf(enemy.heroId);
  if (!hero) {
    return [];
  }
  const theirs = Object.keys(hero.spells).filter(spell =>
    enemy.spells.includes(spell),
  );
  const yours = activeSpellsOf(own);
  const immunity = immunitySpellOf(hero);
  const pairs: [Tactic['kind'], string | undefined, string | undefined][] = [
    [
      'stop_healing',
      theirs.find(
        spell =>
          hero.traits.healing === 'major' && spellDoesAny(spell, ['heal']),
      ),
      yours.find(spell => spellDoesAny(spell, ['anti_heal'])),
    ],
    [
      'break_passive',
      theirs.find(
        spell =>
          hero.traits.passives === 'major' &&
          spellMechanicsOf(spell)?.isPassive &&
          !spellMechanicsOf(spell)?.isInnate,
      ),
      yours.find(spell => spellDoesAny(spell, ['break'])),
    ],
    [
      'outwait_spell',
      enemy.spells.find(spell => spell === immunity),
      lockdownsOf(own).find(isStoppedByBkb),
    ],
  ];
  return pairs.flatMap(([kind, spell, answer]) =>
    spell && answer
      ? {kind, enemy: enemy.player, theirs: spell, yours: answer}
      : [],
  );
}
