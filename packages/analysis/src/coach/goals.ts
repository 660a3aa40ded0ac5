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
  /** The start of each game since then that completed a whole window again, newest first. */
  heldAt?: readonly number[];
  archivedAt: number | null;
}

export interface JudgedGoal extends GoalRule {
  /** A habit's goal is judged only in Turbo, or only outside it. */
  turbo: boolean;
  /** The player's answers, by match ID. */
  ticks: Record<string, boolean | undefined>;
  /** Every game passes the rule, or none. Releases up to 0.2.0 accepted such a rule. */
  isEmptyRule?: boolean;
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
  'comparator' | 'target' | 'windowGames' | 'turbo' | 'isEmptyRule'
> {
  measure: GoalMeasure;
  isMet: boolean;
  isArchived: boolean;
  /** The latest games in a row that passed. */
  streak: number;
  /** See `AdvancedGoal`. Null until a goal stored by 0.2.0 is judged again. */
  gamesLeft: number | null;
  /** A met goal must hold within this many games. */
  recentGames: number;
}

export interface AdvancedGoal extends Pick<GoalLife, 'metAt'> {
  heldAt: number[];
  /** How many more games a met goal counts for without holding again. Negative once it has stopped. */
  gamesLeft: number | null;
  /** Oldest first: the run that met it, or until then its latest window. Empty if that run is no longer among the games. */
  games: GoalCheck[];
  /** For a yes or no: the recent games that are open to an answer, newest first. */
  answers: GoalCheck[];
}

/** The games that may still follow a met goal's latest whole window, before it leaves the last twenty. */
function gamesLeftAt(
  {windowGames, metAt, heldAt = []}: GoalLife,
  played: readonly CoachGame[],
  until: number,
): number | null {
  if (metAt === null || metAt >= until) {
    return null;
  }
  const latest = heldAt.find(time => time < until) ?? metAt;
  const since = played.filter(({startedAt}) => startedAt > latest);
  return RECENT_GAMES - windowGames - since.length;
}

/** An abandon cuts a game short or makes it uneven, so it says nothing about a goal. */
function fairGames(played: readonly CoachGame[]): CoachGame[] {
  return ordinaryGames(played).filter(game => !game.abandoned);
}

/**
 * A met goal counts while it has held for a whole window within the last twenty games.
 * An active one counts only once a whole window has been played since it was set.
 */
export function goalTallyAt(
  goals: readonly GoalLife[],
  played: readonly CoachGame[],
  until: number,
): GoalTally {
  const open = goals.filter(
    ({setAt, archivedAt}) => setAt < until && (archivedAt ?? until) >= until,
  );
  const tally = {met: 0, counted: 0};
  for (const goal of open) {
    const gamesLeft = gamesLeftAt(goal, played, until);
    if (gamesLeft === null) {
      const since = fairGames(played).filter(
        ({startedAt}) => startedAt >= goal.setAt,
      );
      tally.counted += Number(since.length >= goal.windowGames);
    } else if (gamesLeft >= 0) {
      tally.met++;
      tally.counted++;
    }
  }
  return tally;
}

/** The games that the goal can judge. It skips the others, as if they had not been played. */
export function checksOf(
  goal: JudgedGoal,
  played: readonly CoachGame[],
): Check[] {
  const games = fairGames(played);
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
    return sightingsOf(detector, ordinaryGames(played)).map(({game, present}) =>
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
): AdvancedGoal {
  const checks = checksOf(goal, games);
  const windowFrom = (index: number): Check[] =>
    checks.slice(index, index + goal.windowGames);
  const runs = checks.flatMap(({game}, index) => {
    const passes = windowFrom(index).filter(({passed}) => passed).length;
    return passes === goal.windowGames ? {index, at: game.startedAt} : [];
  });
  const metAt =
    goal.metAt ??
    runs.findLast(({index, at}) => index === 0 || at >= goal.setAt)?.at ??
    null;
  const isSinceMet = (time: number): boolean => time > (metAt ?? Infinity);
  const heldAt = goal.isEmptyRule
    ? []
    : runs.map(({at}) => at).filter(isSinceMet);
  const shownFrom =
    metAt === null ? 0 : runs.find(({at}) => at === metAt)?.index;
  const open = checks.filter(
    ({game}) => metAt === null || isSinceMet(game.startedAt),
  );
  return {
    metAt,
    heldAt,
    gamesLeft: gamesLeftAt({...goal, metAt, heldAt}, games, Infinity),
    games:
      shownFrom === undefined ? [] : linked(windowFrom(shownFrom)).reverse(),
    answers:
      goalMeasureOf(goal) === null ? linked(open.slice(0, RECENT_GAMES)) : [],
  };
}

function linked(checks: readonly Check[]): GoalCheck[] {
  return checks.map(({game, ...check}) => ({...linkTo(game), ...check}));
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
  gamesLeft: number | null,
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
    gamesLeft,
    recentGames: RECENT_GAMES,
    isEmptyRule: goal.isEmptyRule,
  };
}
