import type {HabitEvidence, HabitKind} from '../habits';
import type {ObservedHabit} from '../habits/readings';
import {nextTarget} from '../habits/targets';
import {heroInGameOf, type HeroInGame} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {leftForGood} from '../match/sides';
import {at, maxBy, sumBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../studyMatch';
import {habitHeroesOf, type HabitHeroes} from './habitHeroes';
import {weightOf} from './habitWeight';

/** Each recent game with the same habit adds this much weight. */
const RECURRENCE_WEIGHT = 0.15;
/** In standard deviations: a figure less far behind than this is level with the peers'. */
const LEVEL_Z = 0.1;

export type ChosenHabit =
  | {kind: 'abandoning'}
  | {kind: 'uncounted_game'; gameKind: 'bots' | 'event'}
  | {kind: 'too_little_play'; durationSec: number}
  /** No figure was behind the peers'. `hero` is null where it is unknown. */
  | {kind: 'no_weakness'; hero: HeroInGame | null}
  | (HabitEvidence & {
      /** False when no habit stood out, and this one came closest. */
      isClear: boolean;
      /** Of the last `games`, this one included, how many showed it. Null unless an earlier one did. */
      recurrence: {times: number; games: number} | null;
      /** For a habit that only recordings show: the average of the earlier ones. Null for any other habit. */
      ownAverage: {value: number; games: number} | null;
      /** For the next game. */
      target: number;
      heroes: HabitHeroes;
    });

/** The one habit that mattered most. `earlier` is the player's last few games, newest first. */
export function chooseHabit(
  view: PlayerView,
  observed: ObservedHabit[],
  earlier: readonly GameSummary[],
): ChosenHabit {
  const gameKind = gameKindOf(view.match);
  if (gameKind === 'bots' || gameKind === 'event') {
    return {kind: 'uncounted_game', gameKind};
  }
  if (leftForGood(view.match, view.player)) {
    return {kind: 'abandoning'};
  }
  const timesBefore = (kind: HabitKind): number =>
    earlier.filter(game => game.habits[kind]?.present).length;
  const chosen =
    maxBy(
      observed.filter(({reading}) => reading.present),
      seen =>
        weightOf(view, seen) *
        (1 + RECURRENCE_WEIGHT * timesBefore(seen.habit.kind)),
    ) ?? closestToWeakness(observed);
  if (!chosen) {
    return {kind: 'too_little_play', durationSec: view.match.durationSec};
  }
  const {habit, reading} = chosen;
  if (!reading.present && chosen.shortfallZ < LEVEL_Z) {
    const {heroId} = at(view.facts.contexts, view.player);
    return {
      kind: 'no_weakness',
      hero: heroId === 0 ? null : heroInGameOf(view.match, view.player),
    };
  }
  const before = timesBefore(habit.kind);
  return {
    isClear: reading.present,
    recurrence:
      reading.present && before > 0
        ? {times: before + 1, games: earlier.length + 1}
        : null,
    ownAverage: habit.recorded ? averageOf(habit.kind, earlier) : null,
    target: nextTarget(habit, reading.value, reading.expected),
    heroes: habitHeroesOf(view, chosen),
    ...evidenceOf(chosen),
  };
}

function averageOf(
  kind: HabitKind,
  earlier: readonly GameSummary[],
): {value: number; games: number} {
  const values = earlier.flatMap(game => game.habits[kind]?.value ?? []);
  return {
    value: sumBy(values, value => value) / Math.max(1, values.length),
    games: values.length,
  };
}

/** For a game with no clear gap. A count of zero is no evidence, so it is never picked. */
function closestToWeakness(
  observed: ObservedHabit[],
): ObservedHabit | undefined {
  return maxBy(
    observed.filter(
      ({habit, reading}) => habit.shape === 'amount' || reading.value > 0,
    ),
    ({shortfallZ}) => shortfallZ,
  );
}

export function evidenceOf({
  habit,
  observation: {value, scale, moments},
  reading,
}: ObservedHabit): HabitEvidence {
  return {kind: habit.kind, value, scale, moments, expected: reading.expected};
}
