import type {FocusGrade} from '@gma/contract';
import {habitByKind, type Habit} from '../habits';
import {asShown, averageAsShown, shortfallOf} from '../habits/targets';
import {clamp} from '../numbers';
import {focusGapsOf, pickFocus} from './focusChoice';
import {calendarWeekOf, isForGap, planFor, type FocusPlan} from './focusPlan';
import {isScaled, reaches, targetInGame} from './focusTargets';
import {
  averagesOf,
  isTurbo,
  largestGroups,
  linkTo,
  judgedIn,
  roleIn,
  MIN_WEEK_GAMES,
  playedBetween,
  type Averages,
  type CoachGame,
  type GameLink,
  type Measured,
} from './games';
import {hasImproved} from './pastFocus';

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
  /** Of the `checks`, those from earlier weeks that had too few games to grade. */
  carriedGames: number;
}

export interface FocusProgress extends FocusTally {
  /** A plan of 0.2.0, whose target is scaled after each game. */
  isScaledAfter: boolean;
  /** What meets the focus in a short, a middling and a long week. */
  examples: {hits: number; games: number}[];
  /** Games still to play before the week can be graded. */
  gamesShort: number;
  /** The games on target in a row that would meet the focus from here. Null when more than a week could hold. */
  hitsShort: number | null;
  /** By the calendar, from 1. */
  week: number;
}

export interface FocusVerdict extends FocusTally {
  grade: FocusGrade;
  averages: Averages;
  /** Than before the focus, against the peers. */
  isAverageWorse: boolean;
  /** Than the peers, on average over the graded games. */
  isAverageAhead: boolean;
  /** A focus on a strength, in which the player stayed ahead of their peers. */
  isStillAhead: boolean;
  /** The fewest games that get a grade. */
  minGames: number;
  /** The week's games that it did not judge, by the reason. */
  skipped: [SkipReason, number][];
}

export type SkipReason =
  | 'beforeFocus'
  | 'abandoned'
  | 'turboOnly'
  | 'notTurbo'
  | 'otherRole'
  | 'notShown';

export type GameAgainstFocus = Pick<FocusPlan, 'kind' | 'role'> &
  (
    | {check: FocusCheck; isInFocusWeek: boolean}
    | {check: null; reason: SkipReason}
  );

const EXAMPLE_WEEKS = [MIN_WEEK_GAMES, 5, 10];
const LONG_WEEK = 10;

/** Null until some game shows a habit. */
export function firstFocus(
  games: readonly CoachGame[],
  from: number,
): FocusPlan | null {
  const gap = pickFocus(focusGapsOf(games), games);
  return gap ? planFor(gap, games, from) : null;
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
  weekFrom: number,
): FocusTally {
  const checks = judged.map(each => checkOf(plan, habit, each)).reverse();
  return {
    plan,
    checks,
    hits: checks.filter(({passed}) => passed).length,
    needed: neededOf(plan, judged.length),
    carriedGames: judged.filter(({game}) => game.startedAt < weekFrom).length,
  };
}

/** A stored plan may be for a habit that a later release has dropped. */
function habitOfPlan({kind}: {kind: string}): Habit | undefined {
  return habitByKind(kind);
}

/** How the focus is going in the week that began at `weekFrom`. It judges every game until the next one is set. */
export function focusOf(
  plan: FocusPlan,
  games: readonly CoachGame[],
  weekFrom: number,
): FocusProgress | null {
  const habit = habitOfPlan(plan);
  if (!habit) {
    return null;
  }
  const judged = judgedIn(
    plan,
    habit,
    playedBetween(games, plan.from, Infinity),
  );
  const tally = tallyOf(plan, habit, judged, weekFrom);
  const meetsAfter = (more: number): boolean =>
    judged.length + more >= MIN_WEEK_GAMES &&
    tally.hits + more >= neededOf(plan, judged.length + more);
  return {
    ...tally,
    week: calendarWeekOf(plan),
    hitsShort: [...Array(LONG_WEEK + 1).keys()].find(meetsAfter) ?? null,
    isScaledAfter: !plan.ownTargets && isScaled(habit),
    examples: EXAMPLE_WEEKS.map(count => ({
      hits: neededOf(plan, count),
      games: count,
    })),
    gamesShort: Math.max(0, MIN_WEEK_GAMES - judged.length),
  };
}

/** The grade that Monday's report gives. */
export function gradeFocus(
  plan: FocusPlan,
  games: readonly CoachGame[],
  week: {from: number; until: number},
): FocusVerdict | null {
  const habit = habitOfPlan(plan);
  if (!habit) {
    return null;
  }
  const judged = judgedIn(
    plan,
    habit,
    playedBetween(games, plan.from, plan.until ?? week.until),
  );
  const tally = tallyOf(plan, habit, judged, week.from);
  const averages = averagesOf(judged);
  let grade: FocusGrade = 'missed';
  if (judged.length < MIN_WEEK_GAMES) {
    grade = 'untested';
  } else if (tally.hits >= tally.needed) {
    grade = 'met';
  } else if (
    // Not only because the week's heroes asked for less, and not after a step back.
    [plan.baseline, plan.lastAverage ?? plan.baseline].every(
      earlier =>
        shortfallOf(
          habit,
          averageAsShown(habit, averages.own),
          averageAsShown(habit, earlier),
        ) < 0,
    ) &&
    hasImproved(habit, {own: plan.baseline, peers: plan.peers}, averages)
  ) {
    grade = 'closer';
  }
  const skipped = largestGroups(
    playedBetween(games, week.from, week.until).filter(one =>
      judged.every(({game}) => game !== one),
    ),
    game =>
      game.startedAt < plan.from ? 'beforeFocus' : skipReasonOf(plan, game),
  ).map(([reason, group]): [SkipReason, number] => [reason, group.length]);
  const isAverageAhead = shortfallOf(habit, averages.own, averages.peers) < 0;
  return {
    ...tally,
    grade,
    averages,
    isAverageAhead,
    isStillAhead: !isForGap(plan) && isAverageAhead,
    isAverageWorse:
      shortfallOf(habit, averages.own, plan.baseline) > 0 &&
      shortfallOf(habit, averages.own, averages.peers) >
        shortfallOf(habit, plan.baseline, plan.peers),
    skipped,
    minGames: MIN_WEEK_GAMES,
  };
}

function skipReasonOf({turbo, role}: FocusPlan, game: CoachGame): SkipReason {
  if (game.abandoned) {
    return 'abandoned';
  }
  if (isTurbo(game) !== turbo) {
    return turbo ? 'turboOnly' : 'notTurbo';
  }
  return role && roleIn(game) !== role ? 'otherRole' : 'notShown';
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
  const {kind, role} = plan;
  const [reading] = judgedIn(plan, habit, [game]);
  return reading
    ? {kind, role, check: checkOf(plan, habit, reading), isInFocusWeek}
    : {kind, role, check: null, reason: skipReasonOf(plan, game)};
}
