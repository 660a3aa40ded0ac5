import {capitalised, whole} from '../format';
import {roundTo} from '../numbers';
import type {Habit} from './habit';

/** The least that a target asks for, over the player's own figure. */
const STRETCH = 1.07;

/** A step for the next game: halfway from the player's figure to the peers', and always an improvement. */
export function nextTarget(
  {shape, decimals, isPercentage}: Habit,
  value: number,
  expected: number,
): number {
  const halfway = (value + expected) / 2;
  if (shape === 'count') {
    return Math.max(0, Math.min(value - 1, Math.floor(halfway)));
  }
  const step = stepAt(value, decimals);
  const wanted = Math.max(halfway, value * STRETCH, value + step / 2);
  return roundTo(
    Math.min(Math.ceil(wanted / step) * step, isPercentage ? 100 : Infinity),
    decimals,
  );
}

/** Targets of this size are multiples of this. */
export function stepAt(value: number, decimals: number): number {
  return value >= 1000 ? 50 : value >= 200 ? 10 : 10 ** -decimals;
}

/** What a habit's figure counts, as a label: `Pick-offs`. */
export function measureOf({unit, isPercentage}: Habit): string {
  return isPercentage ? `Share ${unit}` : capitalised(unit);
}

/** A figure over several games keeps a decimal where it is small. */
function averageDecimals(
  {decimals, isPercentage}: Habit,
  value: number,
): number {
  return value < 20 && !isPercentage ? 1 : decimals;
}

export function averageAsShown(habit: Habit, value: number): number {
  return roundTo(value, averageDecimals(habit, value));
}

export function averageInWords(habit: Habit, value: number): string {
  const shown = averageAsShown(habit, value);
  return averageDecimals(habit, value) === 1
    ? shown.toFixed(1)
    : figureInWords(habit, shown);
}

/** How much worse `value` is than `other`; negative where it is better. */
export function shortfallOf(
  {shape}: Habit,
  value: number,
  other: number,
): number {
  return shape === 'count' ? value - other : other - value;
}

export function figureInWords(
  {decimals, isPercentage}: Habit,
  value: number,
): string {
  if (isPercentage) {
    return `${whole(value)}%`;
  }

  return decimals > 0 || (value < 10 && !Number.isInteger(value))
    ? value.toFixed(1)
    : whole(value);
}

/** `none`, `at most 2`, `at least 45`. */
export function targetInWords(habit: Habit, target: number): string {
  if (habit.shape === 'count') {
    return target === 0 ? 'none' : `at most ${target}`;
  }
  return `at least ${figureInWords(habit, target)}`;
}

/** A game is judged on the figure that the player sees, so that 5.0 never misses a target of 5. */
export function asShown({decimals}: Habit, value: number): number {
  return roundTo(value, decimals);
}
