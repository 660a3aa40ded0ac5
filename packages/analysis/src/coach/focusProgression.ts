import type {FocusGrade} from '@gma/contract';
import {FIRST_DRILL, withNextDrill} from './drills';
import {focusCauseOf} from './focusCause';
import {
  calendarWeekOf,
  planFor,
  raisedTarget,
  reasonToStay,
  startOf,
  type FocusPlan,
} from './focusPlan';
import {hitsTarget, reaches} from './focusTargets';
import {
  averagesOf,
  inMainMode,
  judgedIn,
  playedBetween,
  WEEK_MS,
  type CoachGame,
} from './games';
import {isWeakness, type Gap} from './weaknesses';

export interface EndedWeek {
  plan: FocusPlan;
  grade: FocusGrade;
}

/** A focus that is kept as it was has the week's grade as its reason. */
export type Continuation = {plan: FocusPlan} & (
  | {step: 'raised'}
  | {step: 'kept'; reason: FocusGrade | 'newTarget'; hasNewDrill: boolean}
);

/** Another week on the same habit. */
export function continueFocus(
  {plan, grade}: EndedWeek,
  current: Gap,
  games: readonly CoachGame[],
  from: number,
): Continuation {
  const {habit} = current;
  const isMet = grade === 'met';
  const isGraded = grade !== 'untested';
  const isBehind = isWeakness(current);
  const judged = judgedIn(plan, habit, playedBetween(games, plan.from, from));
  const lastWeek = judged.filter(({game}) => game.startedAt >= from - WEEK_MS);
  // Carried-over games too, so that the count agrees with the report's list.
  const missed = judged.filter(reading => !hitsTarget(habit, plan, reading));
  const {given} = plan.drill ?? FIRST_DRILL;
  // A week too short to grade still says whether the drill was working.
  const wentWell = isGraded
    ? isMet
    : lastWeek.length > 0
      ? lastWeek.every(reading => hitsTarget(habit, plan, reading))
      : null;
  const raised = isMet && isBehind ? raisedTarget(plan, current) : null;
  const news = {
    why: reasonToStay(plan, current, games),
    cause: focusCauseOf(habit, inMainMode(current.measured)),
    misses: wentWell === false ? focusCauseOf(habit, missed) : undefined,
    drill: {
      given: wentWell === null ? given : withNextDrill(given, wentWell),
      mondays: calendarWeekOf(plan),
    },
    lastAverage: isGraded ? averagesOf(judged).own : plan.lastAverage,
    week: plan.week + Number(isGraded),
    start: startOf(plan),
    past: plan.past,
    until: undefined,
  };
  const kept = {step: 'kept', hasNewDrill: wentWell !== null} as const;
  if (!isGraded) {
    // Its games carry over, so its start and targets must not move.
    return {...kept, plan: {...plan, ...news}, reason: grade};
  }
  if (raised !== null) {
    return {
      step: 'raised',
      plan: {...planFor(current, games, from, raised), ...news},
    };
  }
  // A target above the peers is no use to a player who has since fallen behind them.
  const isOutOfReach =
    !isMet && isBehind && !reaches(habit, plan.peers, plan.target);
  if (plan.isProvisional || isOutOfReach || !plan.ownTargets) {
    const fresh = planFor(current, games, from);
    return {
      ...kept,
      plan: {...fresh, ...news},
      reason: fresh.target === plan.target ? grade : 'newTarget',
    };
  }
  return {...kept, plan: {...plan, ...news, from}, reason: grade};
}
