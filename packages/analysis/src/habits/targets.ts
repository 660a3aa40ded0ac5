import {whole} from '../format';
import {roundTo} from '../numbers';
import type {Habit} from './habit';

/** A player already at the peers' level is asked for this much more. */
const STRETCH = 1.1;

/** A step for the next game: halfway from the player's figure to the peers', and always an improvement. */
export function nextTarget(
  {shape, decimals}: Habit,
  value: number,
  expected: number,
): number {
  const halfway = (value + expected) / 2;
  if (shape === 'count') {
    return Math.max(0, Math.min(value - 1, Math.floor(halfway)));
  }
  const step = value >= 1000 ? 50 : value >= 200 ? 10 : 10 ** -decimals;
  const wanted = Math.max(
    value < expected ? halfway : value * STRETCH,
    value + step / 2,
  );
  return roundTo(Math.ceil(wanted / step) * step, decimals);
}

export function figureInWords({decimals}: Habit, value: number): string {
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
