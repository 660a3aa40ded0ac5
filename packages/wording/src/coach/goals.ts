import type {
  GoalCheck,
  GoalMeasure,
  GoalProgress,
  HabitKind,
  RoutineKind,
  SuggestedGoal,
} from '@gma/analysis';
import {
  plainNumber,
  type GameCheck,
  type Goal,
  type GoalSuggestion,
} from '@gma/contract';
import {counted, sentences} from '../format';
import {sayHabitFigure, sayHabitMeasure} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {ofGames} from './numbers';
import {ROUTINE_WORDS} from './routines';

const METRICS = {deaths: 'Deaths', gpm: 'GPM', imp: 'IMP'};

function isHabit(measure: GoalMeasure): measure is HabitKind {
  return measure !== null && measure in HABIT_WORDS;
}

function isRoutine(measure: GoalMeasure): measure is RoutineKind {
  return measure !== null && measure in ROUTINE_WORDS;
}

function sayMeasure(measure: GoalMeasure): string | null {
  if (isHabit(measure)) {
    return sayHabitMeasure(measure);
  }
  return isRoutine(measure)
    ? ROUTINE_WORDS[measure].measure
    : measure && METRICS[measure];
}

/** `label` is for a goal that the player has not named: `Deaths: at most 5`. */
export function sayGoal(
  goal: GoalProgress,
): Pick<Goal, 'label' | 'measure' | 'note'> {
  const {comparator} = goal;
  const target = plainNumber(goal.target);
  const measure = sayMeasure(goal.measure);
  const atMost = goal.target === 0 ? 'none' : `at most ${target}`;
  return {
    label: `${measure ?? 'Goal'}: ${comparator === 'lte' ? atMost : `at least ${target}`}`,
    measure,
    note: sayNote(goal),
  };
}

/** Whether a met goal earns its points, and for how long. */
function sayPoints({
  windowGames,
  gamesLeft,
  recentGames,
  isEmptyRule,
}: GoalProgress): string | null {
  if (gamesLeft === null) {
    return null;
  }
  const canFail = !isEmptyRule;
  const renewal = canFail
    ? `${windowGames} in a row again`
    : 'a target that a game could fail';
  if (gamesLeft < 0) {
    return `It no longer counts in your score. To earn its points back, it needs ${renewal}.`;
  }
  const rule = canFail
    ? `It counts in your score while ${windowGames} in a row are among your last ${recentGames} games`
    : 'No game could fail it, so it counts in your score only this once';
  return gamesLeft === 0
    ? `${rule}: your next game can end that.`
    : `${rule}: for at least ${counted(gamesLeft, 'more game')}.`;
}

function sayNote(goal: GoalProgress): string {
  const {measure, windowGames, turbo, isMet, isArchived, streak} = goal;
  if (isMet) {
    return sentences(
      `Held for ${windowGames} games in a row.`,
      !isArchived && sayPoints(goal),
    );
  }
  if (isArchived) {
    return 'Archived before it was met.';
  }
  return sentences(
    streak === 0
      ? `Hold it for ${windowGames} games in a row.`
      : `${streak} in a row, and ${counted(windowGames - streak, 'game')} to go.`,
    measure === 'gpm' && 'Turbo games do not count.',
    (isHabit(measure) || isRoutine(measure)) &&
      `Only ${turbo ? 'Turbo ' : ''}games where it can be measured count.`,
  );
}

export function sayGoalCheck(
  measure: GoalMeasure,
  {value, ...game}: GoalCheck,
): GameCheck {
  if (value === null) {
    return {...game, figure: null};
  }
  return {
    ...game,
    figure: isHabit(measure) ? sayHabitFigure(measure, value) : String(value),
  };
}

export function saySuggestedGoal({
  rule,
  measure,
  habitRange,
  passes,
  games,
}: SuggestedGoal): GoalSuggestion {
  return {
    ...rule,
    habitRange,
    measure: sayMeasure(measure) ?? '',
    note: `Lately you managed this in ${ofGames(passes, games)}. The goal is to manage it in several games in a row.`,
  };
}

/** Why a change to a goal is refused. A leading `field:` names the request's field at fault. */
export const GOAL_REFUSALS = {
  unknownHabit: 'habitKind: the coach knows no such habit.',
  metByHand: 'status: only your games can meet a goal.',
  notTickable: 'Only an open yes-or-no goal of your own is ticked by hand.',
  inMetRun: 'That game is in the run that met the goal, so its answer stays.',
  tooManyOpen: (limit: number): string =>
    `You have ${limit} open goals. Archive one first.`,
  tooMany: (limit: number): string =>
    `You have ${limit} goals. Delete an old one first.`,
};
