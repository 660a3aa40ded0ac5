import type {GoalRule, GoalSuggestion} from '@gma/contract';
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
import {checksOf, goalMeasureOf} from './goals';
import {detectorByKind} from './routines';
import {ofGames} from './words';

/** Every game of the window must pass, so the target is one that most of the player's games already do. */
const PASSING_SHARE = 0.7;
const SHORTEST_WINDOW = 5;
/** A run that is already under way never meets the goal alone. */
const NEW_GAMES_NEEDED = 3;

/** A goal that cuts out the player's worst games. Null where none of their games shows the habit. */
export function suggestGoal(
  kind: string,
  games: readonly CoachGame[],
): GoalSuggestion | null {
  const detector = detectorByKind(kind);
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
  return {
    ...rule,
    windowGames: clamp(
      streak + NEW_GAMES_NEEDED,
      SHORTEST_WINDOW,
      RECENT_GAMES,
    ),
    measure: goalMeasureOf(rule) ?? '',
    note: `Lately you managed this in ${ofGames(passes, checks.length)}. The goal is to hold it in every game of a run.`,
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
