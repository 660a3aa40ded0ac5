import type {Position} from '@gma/contract';
import {deathSpellUncast} from '../findings/deaths/spellUncast';
import {itemById} from '../game/items';
import type {HabitKind} from '../habits';
import {lackedItemOf} from '../habits/kinds/items';
import {wardsLostAgain} from '../habits/kinds/supporting';
import type {ObservedHabit} from '../habits/readings';
import {
  DISABLES,
  spellDoesAny,
  heroInGameOf,
  heroKnowledgeOf,
  type HeroInGame,
} from '../heroes';
import {otherSide, teamOf} from '../match/sides';
import {at, maxBy} from '../numbers';
import {LANING_ENDS_SEC} from '../study/lanes';
import type {PlayerView} from '../study/playerView';
import {counterpartOf} from './counterpart';
import {spellFor, type SpellPurpose} from './spellPurposes';

/** One player's hero, with the spell of theirs that bears on the habit. */
export interface HeroAndSpell {
  player: number;
  hero: HeroInGame;
  kills: number;
  spell: string | null;
}

/** The heroes, spells and items that tie a habit to this game. Numbers that stand for heroes are player indexes. */
export interface HabitHeroes {
  /** Who killed the player, or destroyed their wards, at the habit's moments: one entry for each time that an enemy hero did. */
  culprits: number[];
  laneOpponents: number[];
  /** All of them, traded or not. */
  laneDeaths: number;
  /** The enemy in the player's position, where they did better on the habit's figure. `value` is the game's total. */
  counterpart: {player: number; value: number} | null;
  /** Null for an unknown hero, and in Ability Draft. */
  own: HeroAndSpell | null;
  /** The enemy to watch. For stacking, the teammate to stack for. */
  other: HeroAndSpell | null;
  /** The item that was lacking, or the player's own that the drill uses. */
  item: string | null;
  /** The player's spells that went uncast, without repeats. */
  uncast: string[];
  /** The saves that a recording shows unused at the habit's moments, without repeats. */
  saves: {key: string; isItem: boolean}[];
}

interface Subjects {
  own?: SpellPurpose;
  /** Whom to choose from, where no enemy had a hand in the habit's moments, and which spell of theirs. */
  other?: [who: 'enemies' | 'laners' | 'allies', spell: SpellPurpose];
  /** The first of these that the player held. */
  items?: readonly string[];
}

const ESCAPES = [
  'force_staff',
  'hurricane_pike',
  'glimmer_cape',
  'silver_edge',
  'invis_sword',
  'blink',
];
const FARMING_ITEMS = ['bfury', 'radiance', 'mjollnir', 'maelstrom'];

const SUBJECTS: Record<HabitKind, Subjects> = {
  caught_alone: {other: ['enemies', 'catch']},
  risky_laning: {other: ['laners', 'lane']},
  first_in: {own: 'fight', other: ['enemies', 'opening']},
  going_in_alone: {own: 'jump', other: ['enemies', 'opening']},
  overstaying: {own: 'escape', other: ['enemies', 'catch'], items: ESCAPES},
  rushing_back: {other: ['enemies', 'catch']},
  missing_fights: {own: 'fight', other: ['enemies', 'opening']},
  not_converting: {other: ['enemies', 'opening']},
  hasty_buybacks: {own: 'fightUltimate', other: ['enemies', 'catch']},
  holding_bkb: {other: ['enemies', 'stoppedByBkb']},
  spell_uncast: {other: ['enemies', 'silencer']},
  missing_answer: {},
  lane_last_hits: {own: 'laneNuke', other: ['laners', 'lane']},
  farm_gaps: {other: ['enemies', 'catch'], items: FARMING_ITEMS},
  thin_vision: {other: ['enemies', 'visibleCatch']},
  leaving_wards: {other: ['enemies', 'catch']},
  predictable_wards: {other: ['enemies', 'visibleCatch']},
  not_stacking: {other: ['allies', 'laneNuke']},
  lane_experience: {own: 'ultimate', other: ['laners', 'lane']},
  dying_often: {other: ['enemies', 'catch']},
  slow_farm: {other: ['enemies', 'catch'], items: FARMING_ITEMS},
  few_denies: {other: ['laners', 'lane']},
  low_levels: {own: 'ultimate', other: ['enemies', 'catch']},
  low_involvement: {own: 'fight', other: ['enemies', 'opening']},
  low_damage: {own: 'damage', other: ['enemies', 'opening']},
  low_healing: {own: 'heal', other: ['enemies', 'burst']},
  dying_with_save: {},
  no_scroll: {},
  unspent_gold: {},
  showing_alone: {other: ['enemies', 'catch']},
  ignoring_towers: {other: ['enemies', 'opening']},
};

/** The core that each position usually lanes against. */
const FACING: Record<Position, Position> = {1: 3, 2: 2, 3: 1, 4: 1, 5: 3};

export function habitHeroesOf(
  view: PlayerView,
  seen: ObservedHabit,
): HabitHeroes {
  const {kind, metric} = seen.habit;
  const subjects = SUBJECTS[kind];
  const lacked = kind === 'missing_answer' ? lackedItemOf(view) : null;
  const culprits = lacked
    ? [...new Set(lacked.enemies)]
    : culpritsOf(view, seen);
  const held = view.line.items.map(id => itemById(id)?.key);
  return {
    culprits,
    laneOpponents: (view.replay && view.lane?.opponents) ?? [],
    laneDeaths: view.replay
      ? at(view.replay.deathsOf, view.player).filter(
          ({timeSec}) => timeSec < LANING_ENDS_SEC,
        ).length
      : 0,
    counterpart: metric ? counterpartOf(view, metric, 'better') : null,
    uncast:
      kind === 'spell_uncast' && view.replay
        ? [
            ...new Set(
              deathSpellUncast(view).map(({evidence}) => evidence.spell),
            ),
          ]
        : [],
    saves: unusedSavesOf(view, seen),
    own: heroAndSpell(view, view.player, subjects.own),
    other: subjects.other
      ? otherHero(
          view,
          subjects.other,
          kind === 'predictable_wards' ? [] : culprits,
        )
      : null,
    item:
      lacked?.item ?? subjects.items?.find(item => held.includes(item)) ?? null,
  };
}

function unusedSavesOf(
  {recorded}: PlayerView,
  {observation}: ObservedHabit,
): HabitHeroes['saves'] {
  const saves = (recorded?.recaps ?? [])
    .filter(({timeSec}) => observation.moments.includes(timeSec))
    .flatMap(recap => recap.saves.filter(({fate}) => fate === 'unused'));
  return [
    ...new Map(saves.map(({key, isItem}) => [key, {key, isItem}])).values(),
  ];
}

function culpritsOf(
  view: PlayerView,
  {habit, observation}: ObservedHabit,
): number[] {
  if (!view.replay) {
    return [];
  }
  if (habit.kind === 'predictable_wards') {
    return wardsLostAgain(view).flatMap(({end}) => end?.destroyer ?? []);
  }
  return at(view.replay.deathsOf, view.player).flatMap(({timeSec, killer}) =>
    killer !== null &&
    (habit.kind === 'dying_often' || observation.moments.includes(timeSec))
      ? killer
      : [],
  );
}

function heroAndSpell(
  {match, facts}: PlayerView,
  player: number,
  purpose: SpellPurpose | undefined,
): HeroAndSpell | null {
  if (!heroKnowledgeOf(at(facts.contexts, player).heroId)) {
    return null;
  }
  const hero = heroInGameOf(match, player);
  return {
    player,
    hero,
    kills: at(match.players, player).kills,
    spell: purpose ? spellFor(hero, purpose) : null,
  };
}

/** The likeliest candidate who has a spell for the purpose: the commonest culprit, their initiator, or the one with the most kills. */
function otherHero(
  view: PlayerView,
  [who, purpose]: NonNullable<Subjects['other']>,
  culprits: readonly number[],
): HeroAndSpell | null {
  const {players} = view.match;
  if (who === 'allies') {
    const allies = teamOf(view.side).filter(ally => ally !== view.player);
    const farmer = maxBy(allies, ally => at(players, ally).lastHits);
    return farmer === undefined ? null : heroAndSpell(view, farmer, purpose);
  }
  const timesGuilty = (enemy: number): number =>
    culprits.filter(culprit => culprit === enemy).length;
  const startsFights = (enemy: number): number =>
    Number(
      purpose === 'opening' &&
        heroKnowledgeOf(at(players, enemy).heroId)?.jobs[0] === 'initiator',
    );
  const candidates = [
    ...(who === 'laners' ? lanersOf(view) : teamOf(otherSide(view.side))),
  ].sort(
    (a, b) =>
      timesGuilty(b) - timesGuilty(a) ||
      startsFights(b) - startsFights(a) ||
      at(players, b).kills - at(players, a).kills,
  );
  let best: HeroAndSpell | null = null;
  for (const candidate of candidates) {
    // A nuke or a slow will do, unless an equally guilty hero has a disable.
    if (
      best?.spell &&
      (purpose !== 'catch' ||
        spellDoesAny(best.spell, DISABLES) ||
        timesGuilty(candidate) < timesGuilty(best.player))
    ) {
      break;
    }
    const found = heroAndSpell(view, candidate, purpose);
    // A game of an old patch may show none of today's spells, but the hero can still be named.
    if (
      !best ||
      (found?.spell && (!best.spell || spellDoesAny(found.spell, DISABLES)))
    ) {
      best = found;
    }
  }
  return best;
}

function lanersOf(view: PlayerView): number[] {
  return view.replay
    ? (view.lane?.opponents ?? [])
    : teamOf(otherSide(view.side)).filter(
        enemy => view.facts.positions[enemy] === FACING[view.position],
      );
}
