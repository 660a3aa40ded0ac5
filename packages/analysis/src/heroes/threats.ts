import type {Position} from '@gma/contract';
import {HEROES} from '../game/heroes';
import {sumBy} from '../numbers';
import {heroKnowledgeOf, immunitySpellOf} from './knowledge';
import type {HeroKnowledge, SpellEffect} from './types';

export type ThreatName =
  | 'disables'
  | 'magic'
  | 'evasion'
  | 'healing'
  | 'invisibility'
  | 'illusions'
  | 'passives';

export interface Threat {
  name: ThreatName;
  /** How much each hero, by ID, brings of it. A line-up needs answering from a total of 1. */
  heroes: ReadonlyMap<number, number>;
  /** An item that makes any hero this threat. */
  fromItem?: string;
  /** True where the hero is only that threat with a core's farm. */
  needsFarm: boolean;
  /** What to advise. */
  answers: readonly string[];
  /** Not advised, but whoever has one has dealt with it. */
  alsoAnswers: readonly string[];
  /** Whose job it is. */
  positions: readonly Position[];
  /** True where one answer serves the whole team. */
  forTeam: boolean;
  /** Heroes whose own spells answer it. */
  counters: ReadonlyMap<number, number>;
}

/** How much a major and a minor trait count. Two nukers make a line-up magical, as do five who only lean that way. */
const WEIGHTS: Record<ThreatName, {major: number; minor: number}> = {
  disables: {major: 0.34, minor: 0.34},
  magic: {major: 0.5, minor: 0.2},
  evasion: {major: 1, minor: 0},
  healing: {major: 1, minor: 0.34},
  invisibility: {major: 1, minor: 0},
  illusions: {major: 1, minor: 0},
  passives: {major: 1, minor: 0},
};

function heroesWhere(
  weightOf: (hero: HeroKnowledge) => number | boolean,
): Map<number, number> {
  return new Map(
    HEROES.flatMap(({id}) => {
      const hero = heroKnowledgeOf(id);
      const weight = hero ? Number(weightOf(hero)) : 0;
      return weight > 0 ? [[id, weight] as const] : [];
    }),
  );
}

function heroesWithTrait(name: ThreatName): Map<number, number> {
  return heroesWhere(({traits}) => {
    const strength = traits[name];
    return strength ? WEIGHTS[name][strength] : 0;
  });
}

function heroesWithEffect(effect: SpellEffect): Map<number, number> {
  return heroesWhere(({spells}) =>
    Object.values(spells).some(({effects}) => effects.includes(effect)),
  );
}

const IMMUNE_HEROES = heroesWhere(hero => immunitySpellOf(hero) !== undefined);

export const THREATS: readonly Threat[] = [
  {
    name: 'disables',
    heroes: heroesWithTrait('disables'),
    needsFarm: false,
    answers: ['black_king_bar'],
    alsoAnswers: [],
    positions: [1, 2, 3],
    forTeam: false,
    counters: IMMUNE_HEROES,
  },
  {
    name: 'magic',
    heroes: heroesWithTrait('magic'),
    needsFarm: false,
    answers: ['black_king_bar', 'pipe', 'glimmer_cape'],
    alsoAnswers: [
      'mage_slayer',
      'eternal_shroud',
      'consecrated_wraps',
      'aeon_disk',
    ],
    positions: [1, 2, 3, 4, 5],
    forTeam: false,
    counters: IMMUNE_HEROES,
  },
  {
    name: 'evasion',
    heroes: heroesWithTrait('evasion'),
    fromItem: 'butterfly',
    needsFarm: true,
    answers: ['monkey_king_bar', 'bloodthorn'],
    alsoAnswers: ['witch_blade', 'silver_edge', 'nullifier'],
    positions: [1, 2],
    forTeam: false,
    counters: new Map(),
  },
  {
    name: 'healing',
    heroes: heroesWithTrait('healing'),
    needsFarm: false,
    answers: ['spirit_vessel'],
    alsoAnswers: ['skadi', 'shivas_guard', 'crellas_crozier'],
    positions: [2, 3, 4, 5],
    forTeam: true,
    counters: heroesWithEffect('anti_heal'),
  },
  {
    name: 'invisibility',
    heroes: heroesWithTrait('invisibility'),
    needsFarm: false,
    answers: ['dust', 'gem'],
    alsoAnswers: [],
    positions: [1, 2, 3, 4, 5],
    forTeam: true,
    counters: heroesWithEffect('detection'),
  },
  {
    name: 'illusions',
    heroes: heroesWithTrait('illusions'),
    needsFarm: true,
    answers: ['mjollnir', 'shivas_guard', 'crimson_guard'],
    alsoAnswers: ['maelstrom', 'bfury', 'radiance'],
    positions: [1, 2, 3],
    forTeam: true,
    counters: heroesWhere(({traits}) => traits.clears_illusions === 'major'),
  },
  {
    name: 'passives',
    heroes: heroesWithTrait('passives'),
    needsFarm: true,
    answers: ['silver_edge'],
    alsoAnswers: ['angels_demise'],
    positions: [1, 2],
    forTeam: true,
    counters: heroesWithEffect('break'),
  },
];

/** What this line-up brings enough of to need an answer, and who brings it. */
export function lineupThreatsOf(
  enemies: number[],
): {threat: Threat; from: number[]}[] {
  return THREATS.filter(
    ({heroes}) => sumBy(enemies, id => heroes.get(id) ?? 0) >= 1,
  ).map(threat => ({
    threat,
    from: enemies.filter(id => threat.heroes.has(id)),
  }));
}
