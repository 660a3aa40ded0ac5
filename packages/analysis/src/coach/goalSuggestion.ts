import type {FigureRange, GoalRule} from '@gma/contract';
import type {Habit} from '../habits';
import {asShown, stepAt} from '../habits/targets';
import {clamp, roundTo} from '../numbers';
import {
  isTurbo,
  isTurboPlayer,
  meanBy,
  measuredIn,
  RECENT_GAMES,
  type CoachGame,
} from './games';
import {habitRangeOf} from './goalRanges';
import {checksOf, goalMeasureOf, type GoalMeasure} from './goals';
import {habitOrRoutineByKind} from './routines';

export interface SuggestedGoal {
  rule: GoalRule;
  measure: GoalMeasure;
  habitRange: FigureRange | null;
  /** Of the recent games that it can judge, how many passed. */
  passes: number;
  games: number;
}

const SHORTEST_WINDOW = 5;
/** The window is this much longer than the player's current streak, so that it takes new games. */
const NEW_GAMES_NEEDED = 3;

/** A goal of no game worse than the player's average. Null where none of their games shows the habit. */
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
  const habitRange = habitRangeOf(rule);
  if (habitRange && rule.target > habitRange.highest) {
    return null;
  }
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
    habitRange,
    passes,
    games: checks.length,
  };
}

function boundFor(
  habit: Habit,
  games: readonly CoachGame[],
): Pick<GoalRule, 'comparator' | 'target'> | null {
  const values = measuredIn(games, habit)
    .slice(0, RECENT_GAMES)
    .map(({value}) => asShown(habit, value));
  if (values.length === 0) {
    return null;
  }
  const average = meanBy(values, value => value);
  // Where every game is alike, the target is a step beyond them.
  if (habit.shape === 'count') {
    const target = Math.min(Math.floor(average), Math.max(...values) - 1);
    return {comparator: 'lte', target: Math.max(0, target)};
  }
  const step = stepAt(average, habit.decimals);
  const stepsIn = (value: number): number => roundTo(value / step, 6);
  const steps = Math.max(
    Math.ceil(stepsIn(average)),
    Math.floor(stepsIn(Math.min(...values))) + 1,
  );
  return {comparator: 'gte', target: roundTo(steps * step, habit.decimals)};
}
