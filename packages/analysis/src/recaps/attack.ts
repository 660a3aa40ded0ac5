import type {RecordedDeath} from '@gma/contract';
import {spellsAt} from '../findings/kits';
import {dangerOf} from '../findings/threats';
import {
  DISABLES,
  heroKnowledgeOf,
  spellDoesAny,
  type HeroKnowledge,
} from '../heroes';
import {otherSide, teamOf} from '../match/sides';
import {at} from '../numbers';
import type {DeathScene} from '../study/deathScenes';
import type {PlayerView} from '../study/playerView';
import {isIn, type Span} from './fall';

export interface Attacker {
  player: number;
  isKiller: boolean;
  traits: HeroKnowledge['traits'];
  /** Those that hurt or hold, and had been learnt where a replay says so. */
  spells: string[];
}

/** The killer, and the enemies whom the minimap showed near, or else who were in that fight. Where nothing tells, it may have been any of the five. */
export function attackersOf(
  view: PlayerView,
  death: RecordedDeath,
  span: Span,
  scene: DeathScene | undefined,
): Attacker[] {
  const enemies = teamOf(otherSide(view.side)).map(player => {
    // In Ability Draft this ID is 0, so nothing is assumed of the hero's spells.
    const hero = heroKnowledgeOf(at(view.facts.contexts, player).heroId);
    const learnt =
      view.replay && at(view.match.players, player).skills.length > 0
        ? spellsAt(view, player, at(death.clock, span.start))
        : null;
    return {
      player,
      isKiller: player === scene?.killer,
      traits: hero?.traits ?? {},
      spells: Object.keys(hero?.spells ?? {}).filter(
        spell => dangerOf(spell) && (learnt?.includes(spell) ?? true),
      ),
    };
  });
  const {sight} = death;
  if (sight) {
    return enemies.filter(
      ({player, isKiller}) =>
        isKiller ||
        sight.enemies.some(
          ({heroId, seen}) =>
            heroId === at(view.match.players, player).heroId &&
            seen.includes('n', span.start),
        ),
    );
  }
  const known = enemies.filter(
    ({player, isKiller}) =>
      isKiller || (scene?.wholeFight?.parts?.[player]?.damage ?? 0) > 0,
  );
  const hadHelp =
    span.underAttack.some(index =>
      isIn(death, index, 'stunned', 'hexed', 'silenced'),
    ) &&
    !known.some(({spells}) => spells.some(key => spellDoesAny(key, DISABLES)));
  return !scene || hadHelp ? enemies : known;
}
