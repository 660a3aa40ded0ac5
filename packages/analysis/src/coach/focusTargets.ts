import type {Position} from '@gma/contract';
import type {Habit} from '../habits';
import {asShown, averageAsShown, stepAt} from '../habits/targets';
import {clamp, roundTo} from '../numbers';
import {averagesOf, largestGroups, type Measured} from './games';

/** The target in the games of one hero or position. */
export type OwnTarget = {target: number} & (
  {heroId: number} | {position: Position}
);

export interface Targets {
  /** For a game that none of `ownTargets` fits. */
  target: number;
  /** The peers' average over the games that the target was set from. */
  peers: number;
  /** The first that fits a game judges it. Plans stored by 0.1.0 and 0.2.0 lack them, and scale `target` after each game. */
  ownTargets?: OwnTarget[];
}

/** For a player who is not behind: the target is this much better than their average. */
const STRETCH = 0.05;
const MOST_HEROES = 4;
const MIN_GAMES = 2;

/** Rare events have one target for every game. Other figures depend too much on the hero and position. */
export function isScaled({shape, metric}: Habit): boolean {
  return shape === 'amount' || metric !== undefined;
}

/** The same step towards peers who reach `expected`. */
export function scaledTarget(
  habit: Habit,
  {target, peers}: Targets,
  expected: number,
): number {
  if (!isScaled(habit) || peers === 0) {
    return target;
  }
  return clamp(
    asShown(habit, (target * expected) / peers),
    habit.shape === 'amount' ? 10 ** -habit.decimals : 0,
    habit.isPercentage ? 100 : Infinity,
  );
}

/** A target for each of the usual heroes, and for the other heroes of each usual position. */
export function ownTargetsOf(
  habit: Habit,
  targets: Targets,
  measured: readonly Measured[],
): OwnTarget[] {
  const usual = <Key>(keyOf: (reading: Measured) => Key): [Key, number][] =>
    largestGroups(measured, keyOf)
      .filter(([, group]) => group.length >= MIN_GAMES)
      .map(([key, group]) => {
        const target = scaledTarget(habit, targets, averagesOf(group).peers);
        const step = stepAt(target, habit.decimals);
        return [key, roundTo(Math.round(target / step) * step, habit.decimals)];
      });
  const heroes = usual(({game}) => game.hero)
    .slice(0, MOST_HEROES)
    .map(([heroId, target]) => ({heroId, target}));
  const positions = usual(({game}) => game.position)
    .map(([position, target]) => ({position, target}))
    .filter(({target}) => target !== targets.target)
    .sort((a, b) => a.position - b.position);
  const all = [...heroes, ...positions];
  return all.every(({target}) => target === targets.target) || !isScaled(habit)
    ? []
    : all;
}

export function targetInGame(
  habit: Habit,
  targets: Targets,
  {game, expected}: Measured,
): number {
  if (!targets.ownTargets) {
    return scaledTarget(habit, targets, expected);
  }
  const own = targets.ownTargets.find(each =>
    'heroId' in each
      ? each.heroId === game.hero
      : each.position === game.position,
  );
  return (own ?? targets).target;
}

export function hitsTarget(
  habit: Habit,
  targets: Targets,
  reading: Measured,
): boolean {
  return reaches(habit, reading.value, targetInGame(habit, targets, reading));
}

export function reaches(habit: Habit, value: number, target: number): boolean {
  const shown = asShown(habit, value);
  return habit.shape === 'count' ? shown <= target : shown >= target;
}

/** Halfway from a figure to the peers', in round numbers, and always better than that figure as it is shown. */
export function stepTowards(habit: Habit, own: number, peers: number): number {
  const halfway = (own + peers) / 2;
  const shown = averageAsShown(habit, own);
  if (habit.shape === 'count') {
    return Math.max(0, Math.min(Math.round(halfway), Math.ceil(shown) - 1));
  }
  const step = stepAt(own, habit.decimals);
  const wanted = own < peers ? halfway : own * (1 + STRETCH);
  const steps = Math.max(
    Math.round(wanted / step),
    Math.floor(roundTo(shown / step, 6)) + 1,
  );
  return Math.min(
    roundTo(steps * step, habit.decimals),
    habit.isPercentage ? 100 : Infinity,
  );
}

/** The next target after this one. Null when that would ask for more than the peers do. */
export function raisedFrom(
  habit: Habit,
  target: number,
  peers: number,
): number | null {
  const next = stepTowards(habit, target, peers);
  return next !== target && reaches(habit, peers, next) ? next : null;
}
