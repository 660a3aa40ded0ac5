import {heroById, HEROES} from '../game/heroes';
import {heroKnowledgeOf, spellDoesAny} from './knowledge';
import {EFFECTS_AGAINST, matchupLeanOf, type MatchupEdge} from './matchupLean';
import {spellMechanicsOf} from './spellMechanics';
import type {HeroKnowledge} from './types';

/** An edge that is too common to lean a matchup, but can still explain one. */
type LesserEdge =
  | {kind: 'interrupts'; spell: string; channel: string}
  | {kind: 'silences_caster'; spell: string}
  | {kind: 'outnumbers'; units: 'illusions' | 'summons'; targeted: string}
  | {kind: 'evades_attacks'; spell: string};

/** Why one of two heroes has the better kit against the other. */
export interface KitMatchup {
  /** The other hero, as seen from the one asked about. */
  heroId: number;
  favouredId: number;
  beatenId: number;
  edge: MatchupEdge | LesserEdge;
}

/** A side of the hero's matchups is filled up to this many. */
const FEWEST_SHOWN = 3;
/** Their summons are too tough for area damage to clear. */
const WITH_TOUGH_SUMMONS = ['lone_druid', 'visage'];

/** Fills in for a hero with few games. An enemy that has a measured figure is left to that figure. */
export function kitMatchupsOf(
  heroId: number,
  measured: readonly {heroId: number; advantage: number}[],
): Record<'best' | 'worst', KitMatchup[]> {
  const fill = (sign: 1 | -1): KitMatchup[] => {
    const known = measured.filter(({advantage}) => sign * advantage > 0);
    if (known.length >= FEWEST_SHOWN) {
      return [];
    }
    return HEROES.filter(
      ({id}) => id !== heroId && !measured.some(each => each.heroId === id),
    )
      .flatMap(({id}) => {
        const [favouredId, beatenId] = sign > 0 ? [heroId, id] : [id, heroId];
        const found = clearEdgeOf(favouredId, beatenId);
        return found ? {heroId: id, favouredId, beatenId, ...found} : [];
      })
      .sort((a, b) => b.weight - a.weight)
      .slice(0, FEWEST_SHOWN - known.length)
      .map(({weight, ...matchup}) => matchup);
  };
  return {best: fill(1), worst: fill(-1)};
}

/** The hero's main edge, where the enemy has no edge as large in return. */
function clearEdgeOf(
  heroId: number,
  enemyId: number,
): {edge: KitMatchup['edge']; weight: number} | null {
  const [hero, enemy] = [heroKnowledgeOf(heroId), heroKnowledgeOf(enemyId)];
  const lean = matchupLeanOf(heroId, enemyId);
  if (
    !hero ||
    !enemy ||
    !lean ||
    edgesAgainst(heroId, lean.enemyEdges).length > 0
  ) {
    return null;
  }
  const lesser = lesserEdgesOver(hero, enemy);
  const main = edgesAgainst(enemyId, lean.edges);
  const [edge] = [...main, ...lesser];
  const weight =
    2 * main.length + lesser.length - lesserEdgesOver(enemy, hero).length;
  if (!edge || weight <= 0) {
    return null;
  }
  // Between equals, a hero that is built around the edge goes first.
  const spell = 'spell' in edge && edge.spell;
  const isCentral = spell
    ? spell === Object.keys(hero.spells)[0]
    : hero.traits.clears_illusions === 'major';
  return {edge, weight: weight + Number(isCentral) / 2};
}

function edgesAgainst(heroId: number, edges: MatchupEdge[]): MatchupEdge[] {
  return WITH_TOUGH_SUMMONS.includes(heroById(heroId)?.key ?? '')
    ? edges.filter(edge => !('trait' in edge && edge.trait === 'summons'))
    : edges;
}

function lesserEdgesOver(
  hero: HeroKnowledge,
  enemy: HeroKnowledge,
): KitMatchup['edge'][] {
  const spells = Object.keys(hero.spells);
  const edges: KitMatchup['edge'][] = [];
  const [decisive = ''] = Object.keys(enemy.spells);
  const mechanics = spellMechanicsOf(decisive);
  for (const [trait, effects] of EFFECTS_AGAINST) {
    const spell = spells.find(key => spellDoesAny(key, effects));
    // Nearly every hero has some lockdown, so against slight mobility that says nothing.
    if (spell && enemy.traits[trait] === 'minor' && trait !== 'mobility') {
      edges.push({kind: 'answers_trait', trait, spell});
    }
  }
  const stun = spells.find(key => spellDoesAny(key, ['stun', 'hex']));
  if (stun && mechanics?.isChannelled) {
    edges.push({kind: 'interrupts', spell: stun, channel: decisive});
  }
  const silence = spells.find(key => spellDoesAny(key, ['silence']));
  if (silence && enemy.traits.magic === 'major') {
    edges.push({kind: 'silences_caster', spell: silence});
  }
  const units = (['illusions', 'summons'] as const).find(
    trait => hero.traits[trait] === 'major',
  );
  // A burst spell with one target can still hit all around it, as Mana Void does.
  const holdsOne = mechanics?.isBlockable && !spellDoesAny(decisive, ['burst']);
  if (units && holdsOne && !enemy.traits.clears_illusions) {
    edges.push({kind: 'outnumbers', units, targeted: decisive});
  }
  const evasion = Object.keys(hero.defences).find(key =>
    hero.defences[key]?.includes('evasion'),
  );
  const attacks =
    enemy.traits.physical === 'major' || enemy.jobs[0] === 'carry';
  if (evasion && attacks) {
    edges.push({kind: 'evades_attacks', spell: evasion});
  }
  return edges;
}
