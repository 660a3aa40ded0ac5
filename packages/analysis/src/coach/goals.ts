import type {GameCheck, GoalRule} from '@gma/contract';
import {counted, sentences} from '../format';
import {figureInWords} from '../habits';
import {asShown, measureOf} from '../habits/targets';
import {isTurbo, linkTo, RECENT_GAMES, type CoachGame} from './games';
import {detectorByKind, sightingsOf} from './routines';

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
  figure: string | null;
}

const MEASURES = {deaths: 'Deaths', gpm: 'GPM', imp: 'IMP'} as const;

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
      played.filter(({startedAt}) => startedAt >= goal.setAt).length >=
        goal.windowGames,
  );
  return {met: met.length, counted: met.length + overdue.length};
}

/** The games that the goal can judge. It passes over the others, as if they had not been played. */
export function checksOf(
  goal: JudgedGoal,
  games: readonly CoachGame[],
): Check[] {
  const {metric, comparator, target, habitKind} = goal;
  const check = (game: CoachGame, value: number, figure: string): Check => ({
    game,
    figure,
    passed: comparator === 'lte' ? value <= target : value >= target,
  });
  if (metric !== 'custom') {
    return games
      .filter(game => metric !== 'gpm' || !isTurbo(game))
      .map(game => check(game, game[metric], String(game[metric])));
  }
  const detector = habitKind === null ? undefined : detectorByKind(habitKind);
  if (!detector) {
    return games.map(game => ({
      game,
      passed: goal.ticks[game.matchId] ?? null,
      figure: null,
    }));
  }
  if ('shows' in detector) {
    return sightingsOf(detector, games).map(({game, present}) =>
      check(game, Number(present), String(Number(present))),
    );
  }
  return games.flatMap(game => {
    const reading = game.habits[detector.kind];
    return reading && isTurbo(game) === goal.turbo
      ? check(
          game,
          asShown(detector, reading.value),
          figureInWords(detector, asShown(detector, reading.value)),
        )
      : [];
  });
}

/** Games that arrive together are judged as if each had arrived alone. */
export function advanceGoal(
  goal: JudgedGoal & GoalLife,
  games: readonly CoachGame[],
): Pick<GoalLife, 'metAt' | 'archivedAt'> & {games: GameCheck[]} {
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

/** Null for a yes or no that the player ticks. */
export function goalMeasureOf({metric, habitKind}: GoalRule): string | null {
  if (metric !== 'custom') {
    return MEASURES[metric];
  }
  const detector = habitKind === null ? undefined : detectorByKind(habitKind);
  if (!detector) {
    return null;
  }
  return 'shows' in detector ? detector.measure : measureOf(detector);
}

/** `Deaths: at most 5`. */
export function goalInWords(rule: GoalRule): string {
  const {comparator, target} = rule;
  const bound = `${comparator === 'lte' ? 'at most' : 'at least'} ${target}`;
  return `${goalMeasureOf(rule)}: ${comparator === 'lte' && target === 0 ? 'none' : bound}`;
}

/** `games` is the goal's window, oldest first. */
export function goalNoteOf(
  goal: JudgedGoal & GoalLife,
  games: readonly GameCheck[],
): string {
  if (goal.metAt !== null) {
    return `Held for ${goal.windowGames} games in a row.`;
  }
  if (goal.archivedAt !== null) {
    return 'Archived before it was met.';
  }
  const streak = games.length - 1 - games.findLastIndex(({passed}) => !passed);
  return sentences(
    streak === 0
      ? `Hold it for ${goal.windowGames} games in a row.`
      : `${streak} in a row, and ${counted(goal.windowGames - streak, 'game')} to go.`,
    goal.metric === 'gpm' && 'Turbo games do not count.',
    goal.metric === 'custom' &&
      goal.habitKind !== null &&
      `Only ${goal.turbo ? 'Turbo ' : ''}games that can show it count.`,
  );
}
