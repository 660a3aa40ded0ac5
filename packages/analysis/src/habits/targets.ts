import {roundTo} from '../numbers';
import type {Habit} from './habit';

/** A target is at least this many times the player's own figure. */
const MIN_IMPROVEMENT = 1.07;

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
  const wanted = Math.max(halfway, value * MIN_IMPROVEMENT, value + step / 2);
  return roundTo(
    Math.min(Math.ceil(wanted / step) * step, isPercentage ? 100 : Infinity),
    decimals,
  );
}

/** Targets of this size are multiples of this. */
export function stepAt(value: number, decimals: number): number {
  return value >= 1000 ? 50 : value >= 200 ? 10 : 10 ** -decimals;
}

/** A figure over several games keeps a decimal where it is small. */
export function averageDecimals(
  {decimals, isPercentage}: Habit,
  value: number,
): number {
  return value < 20 && !isPercentage ? 1 : decimals;
}

export function averageAsShown(habit: Habit, value: number): number {
  return roundTo(value, averageDecimals(habit, value));
}

/** How much worse `value` is than `other`; negative where it is better. */
export function shortfallOf(
  {shape}: Habit,
  value: number,
  other: number,
): number {
  return shape === 'count' ? value - other : other - value;
}

/** A game is judged on the figure that the player sees, so that 5.0 never misses a target of 5. */
export function asShown({decimals}: Habit, value: number): number {
  return roundTo(value, decimals);
}
