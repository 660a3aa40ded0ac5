import {missingAnswerOf, type ItemCase} from '../builds';
import {deathSpellUncast} from '../findings/deaths/spellUncast';
import {itemById} from '../game/items';
import type {HabitKind} from '../habits';
import {wardsLostAgain} from '../habits/kinds/supporting';
import type {ObservedHabit} from '../habits/readings';
import {isWrongDefence} from '../heroes';
import {at} from '../numbers';
import {LANING_ENDS_SEC} from '../study/lanes';
import type {PlayerView} from '../study/playerView';
import {counterpartOf} from './counterpart';
import {
  heroAndSpell,
  otherHero,
  type HeroAndSpell,
  type OtherSubject,
} from './habitSubjects';
import type {SpellPurpose} from './spellPurposes';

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
  /** For deaths in lane: the other laner who had a hand in them. */
  partner: HeroAndSpell | null;
  /** The case for the item that was lacking, and the player's deaths. */
  lacked: (ItemCase & {deaths: number}) | null;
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
  other?: OtherSubject;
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
  risky_laning: {other: ['laners', 'laneKill']},
  first_in: {own: 'fight', other: ['enemies', 'opening']},
  going_in_alone: {own: 'jump', other: ['enemies', 'opening']},
  overstaying: {own: 'escape', other: ['enemies', 'catch'], items: ESCAPES},
  rushing_back: {other: ['enemies', 'catch']},
  missing_fights: {own: 'fight', other: ['enemies', 'opening']},
  not_converting: {},
  hasty_buybacks: {own: 'fightUltimate', other: ['enemies', 'catch']},
  holding_bkb: {other: ['enemies', 'stoppedByBkb']},
  spell_uncast: {other: ['enemies', 'silencer']},
  missing_answer: {},
  lane_last_hits: {own: 'laneNuke', other: ['laners', 'lane']},
  farm_gaps: {other: ['enemies', 'catch'], items: FARMING_ITEMS},
  thin_vision: {other: ['enemies', 'visibleCatch']},
  leaving_wards: {other: ['enemies', 'visibleCatch']},
  predictable_wards: {other: ['enemies', 'visibleCatch']},
  not_stacking: {other: ['allies', 'laneNuke']},
  lane_experience: {own: 'ultimate', other: ['laners', 'lane']},
  dying_often: {other: ['killers', 'catch']},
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
  ignoring_towers: {},
};

export function habitHeroesOf(
  view: PlayerView,
  seen: ObservedHabit,
): HabitHeroes {
  const {kind, metric} = seen.habit;
  const subjects = SUBJECTS[kind];
  const lacked =
    kind === 'missing_answer' ? missingAnswerOf(view.facts, view.player) : null;
  const culprits = lacked
    ? [...new Set(lacked.dangers.map(({enemy}) => enemy))]
    : culpritsOf(view, seen);
  const other = subjects.other
    ? otherHero(
        view,
        subjects.other,
        kind === 'predictable_wards' ? [] : culprits,
      )
    : null;
  const uncast =
    kind === 'spell_uncast' && view.replay
      ? [...new Set(deathSpellUncast(view).map(({evidence}) => evidence.spell))]
      : [];
  // Naming the two together would suggest that one stops the other.
  const isMisleading = uncast.some(
    own => other?.spell && isWrongDefence(view.line.heroId, own, other.spell),
  );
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
    uncast,
    saves: unusedSavesOf(view, seen),
    own: heroAndSpell(view, view.player, subjects.own),
    other: isMisleading ? null : other,
    partner:
      kind === 'risky_laning' && subjects.other && other
        ? otherHero(view, subjects.other, culprits, other.player)
        : null,
    lacked: lacked && {...lacked, deaths: view.line.deaths},
    item:
      lacked?.item ?? subjects.items?.find(item => held.includes(item)) ?? null,
  };
}

/** For a game with no habit to fix: the player's hero, and `enemy` or else the one who opens their fights. */
export function nextStepOf(view: PlayerView, enemy?: number): HabitHeroes {
  return {
    culprits: [],
    laneOpponents: [],
    laneDeaths: 0,
    counterpart: null,
    uncast: [],
    saves: [],
    own: heroAndSpell(view, view.player, 'fight'),
    other:
      enemy === undefined
        ? otherHero(view, ['enemies', 'opening'], [])
        : heroAndSpell(view, enemy, 'fight'),
    partner: null,
    lacked: null,
    item: null,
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
