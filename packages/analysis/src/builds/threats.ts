import type {Position} from '@gma/contract';
import {HEROES} from '../game/heroes';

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

const ID_BY_KEY = new Map(HEROES.map(hero => [hero.key, hero.id]));

/** From weights and Valve's hero names, separated by spaces. */
function heroes(...groups: [number, string][]): Map<number, number> {
  return new Map(
    groups.flatMap(([weight, keys]) =>
      keys.split(/\s+/).map(key => [ID_BY_KEY.get(key) ?? -1, weight] as const),
    ),
  );
}

/** Only what a Black King Bar stops: Axe, Bane, Beastmaster, Enigma, Magnus and their like go through it. */
const DISABLERS = heroes([
  0.34,
  `lion shadow_shaman earthshaker sand_king nyx_assassin tiny lina leshrac puck
   storm_spirit tidehunter mars centaur slardar sven dragon_knight kunkka
   ogre_magi vengefulspirit witch_doctor jakiro crystal_maiden disruptor rubick
   dark_willow earth_spirit tusk hoodwink invoker skywrath_mage silencer
   grimstroke pangolier void_spirit ringmaster chaos_knight skeleton_king
   monkey_king snapfire mirana marci dawnbreaker techies`,
]);

const NUKERS = heroes(
  [0.5, 'zuus lina leshrac skywrath_mage queenofpain tinker pugna necrolyte'],
  [
    0.34,
    `lion invoker puck storm_spirit lich witch_doctor jakiro venomancer techies
     dark_willow sand_king earthshaker snapfire hoodwink void_spirit
     keeper_of_the_light ancient_apparition crystal_maiden phoenix nyx_assassin
     ember_spirit disruptor grimstroke shadow_shaman ogre_magi rubick ringmaster`,
  ],
);

export const THREATS: readonly Threat[] = [
  {
    name: 'disables',
    heroes: DISABLERS,
    needsFarm: false,
    answers: ['black_king_bar'],
    alsoAnswers: [],
    positions: [1, 2, 3],
    forTeam: false,
    counters: heroes([1, 'life_stealer juggernaut']),
  },
  {
    name: 'magic',
    heroes: NUKERS,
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
    counters: heroes([1, 'life_stealer juggernaut antimage']),
  },
  {
    name: 'evasion',
    heroes: heroes([1, 'phantom_assassin windrunner']),
    fromItem: 'butterfly',
    needsFarm: true,
    answers: ['monkey_king_bar', 'bloodthorn'],
    alsoAnswers: ['witch_blade', 'silver_edge', 'nullifier'],
    positions: [1, 2],
    forTeam: false,
    counters: heroes(),
  },
  {
    name: 'healing',
    heroes: heroes(
      [1, 'alchemist necrolyte huskar morphling'],
      [
        0.5,
        `life_stealer shredder bristleback slark wisp dazzle omniknight oracle
         chen enchantress`,
      ],
    ),
    needsFarm: false,
    answers: ['spirit_vessel'],
    alsoAnswers: ['skadi', 'shivas_guard', 'crellas_crozier'],
    positions: [2, 3, 4, 5],
    forTeam: true,
    counters: heroes([1, 'ancient_apparition doom_bringer']),
  },
  {
    name: 'invisibility',
    heroes: heroes([1, 'riki clinkz bounty_hunter nyx_assassin weaver']),
    needsFarm: false,
    answers: ['dust', 'gem'],
    alsoAnswers: [],
    positions: [1, 2, 3, 4, 5],
    forTeam: true,
    counters: heroes([1, 'slardar bounty_hunter zuus']),
  },
  {
    name: 'illusions',
    heroes: heroes([1, 'phantom_lancer naga_siren terrorblade chaos_knight']),
    needsFarm: true,
    answers: ['mjollnir', 'shivas_guard', 'crimson_guard'],
    alsoAnswers: ['maelstrom', 'bfury', 'radiance'],
    positions: [1, 2, 3],
    forTeam: true,
    counters: heroes([
      1,
      'earthshaker sven axe leshrac sand_king shredder medusa gyrocopter luna',
    ]),
  },
  {
    name: 'passives',
    heroes: heroes([1, 'bristleback spectre phantom_assassin shredder huskar']),
    needsFarm: true,
    answers: ['silver_edge'],
    alsoAnswers: ['angels_demise'],
    positions: [1, 2],
    forTeam: true,
    counters: heroes([1, 'viper hoodwink shadow_demon doom_bringer']),
  },
];
