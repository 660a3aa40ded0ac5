import type {FocusGrade} from '@gma/contract';
import {habitByKind, type Habit, type HabitKind} from '../habits';
import {asShown, shortfallOf} from '../habits/targets';
import {clamp} from '../numbers';
import {
  targetInGame,
  isScaled,
  pickFocus,
  planFor,
  reaches,
  type FocusPlan,
} from './focusPlan';
import {
  averagesOf,
  isTurbo,
  linkTo,
  measuredIn,
  MIN_WEEK_GAMES,
  playedBetween,
  type Averages,
  type CoachGame,
  type GameLink,
  type Measured,
} from './games';
import {gapsOf} from './weaknesses';

/** One game against the focus's target for that game. */
export interface FocusCheck extends GameLink {
  passed: boolean;
  value: number;
  target: number;
}

interface FocusTally {
  plan: FocusPlan;
  /** Oldest first. */
  checks: FocusCheck[];
  hits: number;
  /** The hits that meet the focus, out of these games. */
  needed: number;
}

export interface FocusProgress extends FocusTally {
  /** The target is adjusted to each game. */
  isScaled: boolean;
  /** Games still to play before the week can be graded. */
  gamesShort: number;
}

export interface FocusVerdict extends FocusTally {
  grade: FocusGrade;
  averages: Averages;
  /** The fewest games that get a grade. */
  minGames: number;
}

export type GameAgainstFocus = {kind: HabitKind} & (
  | {check: FocusCheck; isInFocusWeek: boolean}
  | {check: null; reason: 'abandoned' | 'notShown' | 'turboOnly' | 'notTurbo'}
);

/** A missed week is `closer` when it closed this much of the gap to the peers. */
const CLOSER_SHARE = 0.25;

/** Null until some game shows a habit. */
export function firstFocus(
  games: readonly CoachGame[],
  from: number,
): FocusPlan | null {
  const gap = pickFocus(gapsOf(games), games);
  return gap ? planFor(gap, games, from) : null;
}

/** A Turbo game and a normal one are never held to the same target. */
function judgedIn(
  plan: FocusPlan,
  habit: Habit,
  games: readonly CoachGame[],
): Measured[] {
  return measuredIn(games, habit).filter(
    ({game}) => isTurbo(game) === plan.turbo,
  );
}

function checkOf(plan: FocusPlan, habit: Habit, reading: Measured): FocusCheck {
  const target = targetInGame(habit, plan, reading);
  return {
    ...linkTo(reading.game),
    passed: reaches(habit, reading.value, target),
    value: asShown(habit, reading.value),
    target,
  };
}

/** The aim scaled to these games: at least half of them, and a higher share than before. Rounding up would make 7 in 10 mean 3 of 3. */
function neededOf({aim, hitBefore}: FocusPlan, games: number): number {
  return clamp(
    Math.round((aim * games) / 10),
    Math.max(Math.ceil(games / 2), Math.floor((hitBefore * games) / 10) + 1),
    games,
  );
}

function tallyOf(
  plan: FocusPlan,
  habit: Habit,
  judged: Measured[],
): FocusTally {
  const checks = judged.map(each => checkOf(plan, habit, each)).reverse();
  return {
    plan,
    checks,
    hits: checks.filter(({passed}) => passed).length,
    needed: neededOf(plan, judged.length),
  };
}

/** A stored plan may be for a habit that a later release has dropped. */
function habitOfPlan({kind}: {kind: string}): Habit | undefined {
  return habitByKind(kind);
}

/** How the focus is going so far this week. */
export function focusOf(
  plan: FocusPlan,
  games: readonly CoachGame[],
  until: number,
): FocusProgress | null {
  const habit = habitOfPlan(plan);
  if (!habit) {
    return null;
  }
  const judged = judgedIn(plan, habit, playedBetween(games, plan.from, until));
  return {
    ...tallyOf(plan, habit, judged),
    isScaled: isScaled(habit),
    gamesShort: Math.max(0, MIN_WEEK_GAMES - judged.length),
  };
}

/** The grade that Monday's report gives. */
export function gradeFocus(
  plan: FocusPlan,
  games: readonly CoachGame[],
  until: number,
): FocusVerdict | null {
  const habit = habitOfPlan(plan);
  if (!habit) {
    return null;
  }
  const judged = judgedIn(plan, habit, playedBetween(games, plan.from, until));
  const tally = tallyOf(plan, habit, judged);
  const averages = averagesOf(judged);
  const gapBefore = shortfallOf(habit, plan.baseline, plan.peers);
  const gain = gapBefore - shortfallOf(habit, averages.own, averages.peers);
  let grade: FocusGrade = 'missed';
  if (judged.length < MIN_WEEK_GAMES) {
    grade = 'untested';
  } else if (tally.hits >= tally.needed) {
    grade = 'met';
  } else if (gain > CLOSER_SHARE * Math.abs(gapBefore)) {
    grade = 'closer';
  }
  return {...tally, grade, averages, minGames: MIN_WEEK_GAMES};
}

export function gameAgainstFocus(
  plan: FocusPlan,
  game: CoachGame,
  isInFocusWeek: boolean,
): GameAgainstFocus | null {
  const habit = habitOfPlan(plan);
  if (!habit) {
    return null;
  }
  const {kind} = habit;
  const [reading] = judgedIn(plan, habit, [game]);
  if (reading) {
    return {kind, check: checkOf(plan, habit, reading), isInFocusWeek};
  }
  if (game.abandoned || isTurbo(game) === plan.turbo) {
    return {
      kind,
      check: null,
      reason: game.abandoned ? 'abandoned' : 'notShown',
    };
  }
  return {kind, check: null, reason: plan.turbo ? 'turboOnly' : 'notTurbo'};
}
