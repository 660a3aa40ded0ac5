import {
  averageAsShown,
  averageDecimals,
  habitByKind,
  type HabitKind,
} from '@gma/analysis';
import {capitalised, whole} from '../format';
import {HABIT_WORDS} from './habits';

/** What a habit's figure counts, as a label: `Pick-offs`. */
export function sayHabitMeasure(kind: HabitKind): string {
  const {unit} = HABIT_WORDS[kind];
  return habitByKind(kind).isPercentage ? `Share ${unit}` : capitalised(unit);
}

export function sayHabitFigure(kind: HabitKind, value: number): string {
  const {decimals, isPercentage} = habitByKind(kind);
  if (isPercentage) {
    return `${whole(value)}%`;
  }
  return decimals > 0 || (value < 10 && !Number.isInteger(value))
    ? value.toFixed(1)
    : whole(value);
}

export function sayHabitAverage(kind: HabitKind, value: number): string {
  const habit = habitByKind(kind);
  const shown = averageAsShown(habit, value);
  return averageDecimals(habit, value) === 1
    ? shown.toFixed(1)
    : sayHabitFigure(kind, shown);
}

/** `none`, `at most 2`, `at least 45`. */
export function sayHabitTarget(kind: HabitKind, target: number): string {
  if (habitByKind(kind).shape === 'count') {
    return target === 0 ? 'none' : `at most ${target}`;
  }
  return `at least ${sayHabitFigure(kind, target)}`;
}

/** `Pick-offs: you average 1.4, and your peers 0.9.` */
export function sayAgainstPeers(
  kind: HabitKind,
  {own, peers}: {own: number; peers: number},
): string {
  return `${sayHabitMeasure(kind)}: you average ${sayHabitAverage(kind, own)}, and your peers ${sayHabitAverage(kind, peers)}.`;
}
