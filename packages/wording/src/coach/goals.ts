import type {
  GoalCheck,
  GoalMeasure,
  GoalProgress,
  HabitKind,
  RoutineKind,
  SuggestedGoal,
} from '@gma/analysis';
import type {GameCheck, Goal, GoalSuggestion} from '@gma/contract';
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
  const {comparator, target} = goal;
  const measure = sayMeasure(goal.measure);
  const atMost = target === 0 ? 'none' : `at most ${target}`;
  return {
    label: `${measure ?? 'Goal'}: ${comparator === 'lte' ? atMost : `at least ${target}`}`,
    measure,
    note: sayNote(goal),
  };
}

function sayNote({
  measure,
  windowGames,
  turbo,
  isMet,
  isArchived,
  streak,
}: GoalProgress): string {
  if (isMet) {
    return `Held for ${windowGames} games in a row.`;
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
  passes,
  games,
}: SuggestedGoal): GoalSuggestion {
  return {
    ...rule,
    measure: sayMeasure(measure) ?? '',
    note: `Lately you managed this in ${ofGames(passes, games)}. The goal is to manage it in several games in a row.`,
  };
}

/** Why a change to a goal is refused. A leading `field:` names the request's field at fault. */
export const GOAL_REFUSALS = {
  unknownHabit: 'habitKind: the coach knows no such habit.',
  metByHand: 'status: only your games can meet a goal.',
  notTickable: 'Only an open yes-or-no goal of your own is ticked by hand.',
  tooManyOpen: (limit: number): string =>
    `You have ${limit} open goals. Archive one first.`,
  tooMany: (limit: number): string =>
    `You have ${limit} goals. Delete an old one first.`,
};
