import type {Position} from '@gma/contract';
import type {HabitKind} from '../habits';
import {shortfallOf} from '../habits/targets';
import {clamp} from '../numbers';
import type {Drill} from './drills';
import {focusCauseOf, type FocusCause} from './focusCause';
import {SETTLED_GAMES} from './focusChoice';
import {
  hitsTarget,
  ownTargetsOf,
  raisedFrom,
  reaches,
  scaledTarget,
  stepTowards,
  type Targets,
} from './focusTargets';
import {
  averagesOf,
  inMainMode,
  isMostlyTurbo,
  largestGroups,
  meanBy,
  type Averages,
  type CoachGame,
  type FocusScope,
} from './games';
import {hasImproved, type PastFocus} from './pastFocus';
import {patternGapsOf} from './patterns';
import {isFeltGap, isWeakness, type Gap} from './weaknesses';

/** Why a habit is the focus. */
export type FocusReason =
  | ({kind: 'firstReading'; games: number} & Averages)
  | {
      kind: 'weakness';
      gamesAffected: number;
      gamesMeasured: number;
      costPerGame: number;
      averages?: Averages;
    }
  | ({kind: 'closing' | 'narrow'; games: number} & Averages)
  | {
      kind: 'smallGap' | 'strength' | 'noClearWeakness';
      averages?: Averages;
      /** Some habit is a pattern, so the coach must not say that nothing stands out. */
      hasPatterns?: boolean;
    };

/** A focus as it is stored: all that was decided when it was set. Plans stored by 0.1.0 and 0.2.0 lack what is optional. */
export interface FocusPlan extends FocusScope, Targets {
  kind: HabitKind;
  /** Plans stored by 0.1.0 and 0.2.0 hold the finished sentence. */
  why: FocusReason | string;
  cause?: FocusCause;
  /** Games count towards it from this time. */
  from: number;
  /** When the next plan took its place on the screen. Only a report's plan has it. */
  until?: number;
  /** 1 in its first week. Weeks with too few games to judge are not counted. */
  week: number;
  /** Chosen from too few games to be sure of, so it is chosen again on Monday. */
  isProvisional: boolean;
  position: Position;
  /** The player's average when the target was set. */
  baseline: number;
  /** Of ten games: how many hit the target before, and how many must now. */
  hitBefore: number;
  aim: number;
  drill?: Drill;
  /** The average in its last graded week. */
  lastAverage?: number;
  /** What the games that missed last week's target shared. */
  misses?: FocusCause;
  /** When its first week began, and the averages then. */
  start?: Averages & {at: number};
  /** The focuses before it, the latest first. */
  past?: PastFocus[];
}

const LEAST_AIM = 5;
const AIM_STEP = 2;

/** A met plan's next target: tougher as a figure, and also against the peers of the games played since. */
export function raisedTarget(
  plan: FocusPlan,
  {habit, measured}: Gap,
): number | null {
  const {peers} = averagesOf(inMainMode(measured));
  const rescaled = scaledTarget(habit, plan, peers);
  const tougher = reaches(habit, rescaled, plan.target)
    ? rescaled
    : plan.target;
  return raisedFrom(habit, tougher, peers);
}

/** Without a `target`, it is set halfway to the peers. */
export function planFor(
  gap: Gap,
  games: readonly CoachGame[],
  from: number,
  target?: number,
): FocusPlan {
  const {habit, role} = gap;
  const measured = inMainMode(gap.measured);
  const {own, peers} = averagesOf(measured);
  const targetsAt = (level: number): Targets => ({
    peers,
    target: level,
    ownTargets: ownTargetsOf(habit, {peers, target: level}, measured),
  });
  const hitsInTen = (targets: Targets): number =>
    Math.round(
      10 *
        meanBy(measured, reading =>
          Number(hitsTarget(habit, targets, reading)),
        ),
    );
  const halfway = stepTowards(habit, own, peers);
  // A target that most games already hit teaches nothing.
  const targets = targetsAt(
    target ??
      (hitsInTen(targetsAt(halfway)) > LEAST_AIM
        ? raisedFrom(habit, halfway, peers)
        : null) ??
      halfway,
  );
  const hitBefore = hitsInTen(targets);
  return {
    ...targets,
    kind: habit.kind,
    why: reasonFor(gap, games),
    cause: focusCauseOf(habit, measured),
    from,
    start: {own, peers, at: from},
    week: 1,
    isProvisional: games.length < SETTLED_GAMES,
    turbo: isMostlyTurbo(measured.map(({game}) => game)),
    role,
    position: largestGroups(measured, ({game}) => game.position)[0]?.[0] ?? 1,
    baseline: own,
    hitBefore,
    aim: clamp(
      hitBefore + (hitBefore > LEAST_AIM ? 1 : AIM_STEP),
      LEAST_AIM,
      10,
    ),
  };
}

export function isForGap({why}: FocusPlan): boolean {
  return (
    typeof why === 'string' ||
    (why.kind !== 'strength' && why.kind !== 'noClearWeakness')
  );
}

export function startOf(plan: FocusPlan): NonNullable<FocusPlan['start']> {
  return plan.start ?? {own: plan.baseline, peers: plan.peers, at: plan.from};
}

/** By the calendar, from 1. Plans stored by 0.1.0 and 0.2.0 know only their graded weeks. */
export function calendarWeekOf({week, drill}: FocusPlan): number {
  return Math.max(week, (drill?.mondays ?? 0) + 1);
}

/** Why the focus stays. A gap that has closed under it is not called a strength. */
export function reasonToStay(
  plan: FocusPlan,
  gap: Gap,
  games: readonly CoachGame[],
): FocusReason {
  const reason = reasonFor(gap, games);
  if (
    !isForGap(plan) ||
    reason.kind === 'weakness' ||
    reason.kind === 'firstReading'
  ) {
    return reason;
  }
  const measured = inMainMode(gap.measured);
  const now = averagesOf(measured);
  const kind = hasImproved(gap.habit, startOf(plan), now)
    ? 'closing'
    : 'narrow';
  return {kind, games: measured.length, ...now};
}

function reasonFor(gap: Gap, games: readonly CoachGame[]): FocusReason {
  const {habit, measured, affected, cost} = gap;
  const averages = averagesOf(inMainMode(measured));
  if (games.length < SETTLED_GAMES) {
    return {kind: 'firstReading', games: games.length, ...averages};
  }
  if (isWeakness(gap)) {
    return {
      kind: 'weakness',
      gamesAffected: affected,
      gamesMeasured: measured.length,
      costPerGame: cost,
      averages,
    };
  }
  const isAhead = shortfallOf(habit, averages.own, averages.peers) < 0;
  const withoutGap = isAhead ? 'strength' : 'noClearWeakness';
  return {
    kind: isFeltGap(gap) ? 'smallGap' : withoutGap,
    averages,
    hasPatterns: patternGapsOf(games).length > 0,
  };
}
