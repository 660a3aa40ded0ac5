import type {GoalMetric, GoalRule} from '@gma/contract';
import {asShown} from '../habits/targets';
import {ordinaryGames} from '../match/gameKind';
import {
  isTurbo,
  linkTo,
  RECENT_GAMES,
  type CoachGame,
  type GameLink,
} from './games';
import {habitOrRoutineByKind, sightingsOf, type PatternKind} from './routines';

/** What the score needs of a goal. */
export interface GoalLife {
  windowGames: number;
  /** When it was created, or its rule last changed. */
  setAt: number;
  /** The start of the game that completed its window. */
  metAt: number | null;
  archivedAt: number | null;
}

export interface JudgedGoal extends GoalRule {
  /** A habit's goal is judged only in Turbo, or only outside it. */
  turbo: boolean;
  /** The player's answers, by match ID. */
  ticks: Record<string, boolean | undefined>;
}

export interface GoalTally {
  met: number;
  counted: number;
}

interface Check {
  game: CoachGame;
  passed: boolean | null;
  value: number | null;
}

/** One game against a goal. `passed` is null until the player answers; a yes or no has no `value`. */
export type GoalCheck = GameLink & Omit<Check, 'game'>;

/** What a goal measures. Null for a yes or no that the player ticks. */
export type GoalMeasure = Exclude<GoalMetric, 'custom'> | PatternKind | null;

export interface GoalProgress extends Pick<
  JudgedGoal,
  'comparator' | 'target' | 'windowGames' | 'turbo'
> {
  measure: GoalMeasure;
  isMet: boolean;
  isArchived: boolean;
  /** The latest games in a row that passed. */
  streak: number;
}

/** An active goal counts only once a whole window has been played since it was set. */
export function goalTallyAt(
  goals: readonly GoalLife[],
  played: readonly CoachGame[],
  until: number,
): GoalTally {
  const open = goals.filter(
    ({setAt, archivedAt}) => setAt < until && (archivedAt ?? until) >= until,
  );
  const met = open.filter(({metAt}) => (metAt ?? until) < until);
  const overdue = open.filter(
    goal =>
      !met.includes(goal) &&
      ordinaryGames(played).filter(({startedAt}) => startedAt >= goal.setAt)
        .length >= goal.windowGames,
  );
  return {met: met.length, counted: met.length + overdue.length};
}

/** The games that the goal can judge. It skips the others, as if they had not been played. */
export function checksOf(
  goal: JudgedGoal,
  played: readonly CoachGame[],
): Check[] {
  const games = ordinaryGames(played);
  const {metric, comparator, target, habitKind} = goal;
  const check = (game: CoachGame, value: number): Check => ({
    game,
    value,
    passed: comparator === 'lte' ? value <= target : value >= target,
  });
  if (metric !== 'custom') {
    return games
      .filter(game => metric !== 'gpm' || !isTurbo(game))
      .map(game => check(game, game[metric]));
  }
  const detector =
    habitKind === null ? undefined : habitOrRoutineByKind(habitKind);
  if (!detector) {
    return games.map(game => ({
      game,
      passed: goal.ticks[game.matchId] ?? null,
      value: null,
    }));
  }
  if ('shows' in detector) {
    return sightingsOf(detector, games).map(({game, present}) =>
      check(game, Number(present)),
    );
  }
  return games.flatMap(game => {
    const reading = game.habits[detector.kind];
    return reading && isTurbo(game) === goal.turbo
      ? check(game, asShown(detector, reading.value))
      : [];
  });
}

/** Games that arrive together are judged as if each had arrived alone. */
export function advanceGoal(
  goal: JudgedGoal & GoalLife,
  games: readonly CoachGame[],
): Pick<GoalLife, 'metAt' | 'archivedAt'> & {games: GoalCheck[]} {
  const checks = checksOf(goal, games);
  const completing = checks.findLast(({game}, index) => {
    const window = checks.slice(index, index + goal.windowGames);
    return (
      (index === 0 || game.startedAt >= goal.setAt) &&
      window.length === goal.windowGames &&
      window.every(({passed}) => passed)
    );
  });
  const metAt = goal.metAt ?? completing?.game.startedAt ?? null;
  const retiring = games
    .filter(
      ({startedAt}) => startedAt > Math.max(metAt ?? Infinity, goal.setAt),
    )
    .at(-RECENT_GAMES);
  return {
    metAt,
    archivedAt: goal.archivedAt ?? retiring?.startedAt ?? null,
    games: checks
      .slice(0, goal.windowGames)
      .map(({game, ...check}) => ({...linkTo(game), ...check}))
      .reverse(),
  };
}

export function goalMeasureOf({metric, habitKind}: GoalRule): GoalMeasure {
  return metric === 'custom'
    ? (habitOrRoutineByKind(habitKind ?? '')?.kind ?? null)
    : metric;
}

/** `games` is the goal's window, oldest first. */
export function goalProgressOf(
  goal: JudgedGoal & GoalLife,
  games: readonly Pick<GoalCheck, 'passed'>[],
): GoalProgress {
  const {comparator, target, windowGames, turbo} = goal;
  return {
    measure: goalMeasureOf(goal),
    comparator,
    target,
    windowGames,
    turbo,
    isMet: goal.metAt !== null,
    isArchived: goal.archivedAt !== null,
    streak: games.length - 1 - games.findLastIndex(({passed}) => !passed),
  };
}
