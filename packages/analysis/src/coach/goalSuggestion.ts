import type {GoalRule} from '@gma/contract';
import type {Habit} from '../habits';
import {asShown, stepAt} from '../habits/targets';
import {at, clamp, roundTo} from '../numbers';
import {
  isTurbo,
  isTurboPlayer,
  measuredIn,
  RECENT_GAMES,
  type CoachGame,
} from './games';
import {checksOf, goalMeasureOf, type GoalMeasure} from './goals';
import {habitOrRoutineByKind} from './routines';

export interface SuggestedGoal {
  rule: GoalRule;
  measure: GoalMeasure;
  /** Of the recent games that it can judge, how many passed. */
  passes: number;
  games: number;
}

/** Every game of the window must pass, so the target is one that most of the player's games already do. */
const PASSING_SHARE = 0.7;
const SHORTEST_WINDOW = 5;
/** The window is this much longer than the player's current streak, so that it takes new games. */
const NEW_GAMES_NEEDED = 3;

/** A goal that cuts out the player's worst games. Null where none of their games shows the habit. */
export function suggestGoal(
  kind: string,
  games: readonly CoachGame[],
): SuggestedGoal | null {
  const detector = habitOrRoutineByKind(kind);
  const turbo = isTurboPlayer(games);
  const bound =
    detector &&
    ('shows' in detector
      ? ({comparator: 'lte', target: 0} as const)
      : boundFor(
          detector,
          games.filter(game => isTurbo(game) === turbo),
        ));
  if (!bound) {
    return null;
  }
  const rule: GoalRule = {
    ...bound,
    metric: kind === 'dying_often' ? 'deaths' : 'custom',
    windowGames: SHORTEST_WINDOW,
    habitKind: kind,
  };
  const checks = checksOf({...rule, turbo, ticks: {}}, games).slice(
    0,
    RECENT_GAMES,
  );
  const passes = checks.filter(({passed}) => passed).length;
  const lastMiss = checks.findIndex(({passed}) => !passed);
  const streak = lastMiss < 0 ? checks.length : lastMiss;
  const windowGames = clamp(
    streak + NEW_GAMES_NEEDED,
    SHORTEST_WINDOW,
    RECENT_GAMES,
  );
  return {
    rule: {...rule, windowGames},
    measure: goalMeasureOf(rule),
    passes,
    games: checks.length,
  };
}

function boundFor(
  habit: Habit,
  games: readonly CoachGame[],
): Pick<GoalRule, 'comparator' | 'target'> | null {
  const isCount = habit.shape === 'count';
  const bestFirst = measuredIn(games, habit)
    .slice(0, RECENT_GAMES)
    .map(({value}) => asShown(habit, value))
    .sort((a, b) => (isCount ? a - b : b - a));
  const worst = bestFirst.at(-1);
  if (worst === undefined) {
    return null;
  }
  const usual = at(bestFirst, Math.ceil(PASSING_SHARE * bestFirst.length) - 1);
  // Whatever the sample, the worst game must not pass.
  if (isCount) {
    return {comparator: 'lte', target: Math.max(0, Math.min(usual, worst - 1))};
  }
  const step = stepAt(usual, habit.decimals);
  const stepsIn = (value: number): number =>
    Math.floor(roundTo(value / step, 6));
  const steps = Math.max(stepsIn(usual), stepsIn(worst) + 1);
  return {comparator: 'gte', target: roundTo(steps * step, habit.decimals)};
}
