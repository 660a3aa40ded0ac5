import {isCauseOf, overlaps} from '../habits/habits';
import {FIRST_DRILL, withNextDrill} from './drills';
import {
  focusGapsOf,
  gapOfPlan,
  latestShareOf,
  MINOR_COST,
  pickFocus,
} from './focusChoice';
import {
  calendarWeekOf,
  isForGap,
  planFor,
  raisedTarget,
  startOf,
  type FocusPlan,
} from './focusPlan';
import {
  continueFocus,
  type Continuation,
  type EndedWeek,
} from './focusProgression';
import {
  isTurboPlayer,
  isVisiblyBehind,
  judgedIn,
  playedBetween,
  WEEK_MS,
  type CoachGame,
} from './games';
import {followPastFocus, isMended, retire, type PastFocus} from './pastFocus';
import {isFeltGap, isWeakness, type Gap} from './weaknesses';

/** After this many graded weeks the focus moves to another costly habit, as it does after the second by the calendar. */
const USUAL_WEEKS = 3;
const MOST_WEEKS = 5;
/** A costly weakness is not given up for one that costs less than this share of it. */
const MIN_COST_SHARE = 0.4;
/** A habit for a role that the player has left cannot be practised. */
const SHARE_TO_KEEP = 0.2;
/** One good week shows that a gap has closed only over this many games. */
const CONVINCING_GAMES = 5;
const PAST_FOCUSES = 3;
/** A retired focus does not return sooner unless it slips back or nothing else matters, or the plan would swing between two habits. */
const REST_MS = 2.5 * WEEK_MS;

/** Why a focus is replaced. */
export type ReplacementReason =
  | 'rarelyShown'
  | 'moreGames'
  | 'targetMet'
  | 'metButBehind'
  | 'newWeakness'
  | 'timeForAnother';

export type FocusDecision =
  | Continuation
  | {step: 'first'; plan: FocusPlan}
  | {
      step: 'replaced';
      plan: FocusPlan;
      /** By the calendar. */
      weeks: number;
      reason: ReplacementReason;
      retired: PastFocus | null;
    };

/** Monday's decision: keep the focus, raise it or replace it. `games` are those before `from`. */
export function nextFocus(
  last: EndedWeek | null,
  games: readonly CoachGame[],
  from: number,
): FocusDecision | null {
  const gaps = focusGapsOf(games);
  const rested = withoutResting(gaps, last?.plan.past ?? [], games, from);
  const best = pickFocus(rested, games);
  if (!best || !last) {
    return best ? {step: 'first', plan: planFor(best, games, from)} : null;
  }
  const {plan, grade} = last;
  const current = gapOfPlan(plan, gaps);
  const replace = (gap: Gap, reason: ReplacementReason): FocusDecision =>
    replaced(plan, current, planFor(gap, games, from), games, reason);
  if (
    !current ||
    latestShareOf(current, games) < SHARE_TO_KEEP ||
    (plan.turbo !== isTurboPlayer(games) &&
      plan.turbo !== planFor(current, games, from).turbo)
  ) {
    return replace(best, grade === 'met' ? 'targetMet' : 'rarelyShown');
  }
  if (plan.isProvisional && best !== current) {
    return replace(best, 'moreGames');
  }
  const others = rested.filter(({habit}) => habit !== current.habit);
  const unrelated = pickFocus(
    others.filter(({habit}) => !overlaps(habit, current.habit)),
    games,
  );
  // Its cause or its symptom takes over if it is not improving, or if no other weakness is left.
  const other =
    grade === 'met' && unrelated && isWeakness(unrelated)
      ? unrelated
      : pickFocus(others, games);
  const reason = other && reasonToSwitch(last, current, other);
  const graded = judgedIn(
    plan,
    current.habit,
    playedBetween(games, plan.from, from),
  );
  // Given up for a minor habit, it would only come back.
  const isUnfinished =
    isForGap(plan) &&
    calendarWeekOf(plan) < MOST_WEEKS &&
    (grade === 'met'
      ? graded.length < CONVINCING_GAMES
      : reason === 'timeForAnother' && isVisiblyBehind(current.habit, graded));
  return reason && !(isUnfinished && other.cost < MINOR_COST)
    ? replace(other, reason)
    : continueFocus(last, current, games, from);
}

function withoutResting(
  gaps: readonly Gap[],
  past: readonly PastFocus[],
  games: readonly CoachGame[],
  from: number,
): Gap[] {
  const resting = past
    .filter(({endedAt}) => from - endedAt < REST_MS)
    .flatMap(each => followPastFocus(each, games) ?? [])
    .filter(({status}) => status !== 'slipped');
  const without = (some: readonly PastFocus[]): Gap[] =>
    gaps.filter(({habit}) => some.every(({kind}) => kind !== habit.kind));
  const others = without(resting);
  const next = pickFocus(others, games);
  if (next && isWeakness(next) && next.cost >= MINOR_COST) {
    return others;
  }
  const unmended = without(resting.filter(isMended));
  return unmended.length > 0 ? unmended : [...gaps];
}

function reasonToSwitch(
  {plan, grade}: EndedWeek,
  current: Gap,
  other: Gap,
): ReplacementReason | null {
  const isBehind = isWeakness(current);
  const isWorthSwitching =
    isWeakness(other) &&
    (isCauseOf(other.habit, current.habit) ||
      other.cost >= MIN_COST_SHARE * current.cost);
  const hasRunLong =
    plan.week >= USUAL_WEEKS || calendarWeekOf(plan) >= MOST_WEEKS;
  const isOutweighed =
    isWeakness(other) &&
    (!isBehind || current.cost < MINOR_COST) &&
    other.cost >= 2 * current.cost &&
    other.cost >= MINOR_COST;
  // A strength is only for want of a weakness.
  if (!isForGap(plan) && !isBehind && isWeakness(other)) {
    return 'newWeakness';
  }
  if (grade === 'untested') {
    if (isOutweighed) {
      return 'newWeakness';
    }
    return calendarWeekOf(plan) >= MOST_WEEKS && (isWorthSwitching || !isBehind)
      ? 'timeForAnother'
      : null;
  }
  // One good week is not a habit yet, but a cheap one must not hold up a costly one.
  if (grade === 'met' && plan.week === 1 && isForGap(plan)) {
    return isOutweighed && current.seenCost > 0 ? 'newWeakness' : null;
  }
  if (
    grade === 'met' &&
    (isWorthSwitching || (!isBehind && isFeltGap(other))) &&
    (!isBehind || hasRunLong || raisedTarget(plan, current) === null)
  ) {
    return 'targetMet';
  }
  if (grade === 'met' && hasRunLong && !isBehind) {
    return 'targetMet';
  }
  // A gap that has only just dipped under the bar is not dropped for one of the same size.
  if (
    isOutweighed ||
    (isWorthSwitching && !isBehind && other.priority > 2 * current.priority)
  ) {
    return 'newWeakness';
  }
  return hasRunLong && (isWorthSwitching || !isBehind)
    ? 'timeForAnother'
    : null;
}

function replaced(
  previous: FocusPlan,
  previousGap: Gap | undefined,
  next: FocusPlan,
  games: readonly CoachGame[],
  reason: ReplacementReason,
): FocusDecision {
  const retired = previousGap
    ? retire(previousGap.habit, previous, startOf(previous), games, next.from)
    : null;
  const earlier = previous.past ?? [];
  const tried = earlier.find(({kind}) => kind === next.kind)?.drills;
  const past = [...(retired ? [retired] : []), ...earlier]
    .filter(({kind}) => kind !== next.kind)
    .slice(0, PAST_FOCUSES);
  const drill = tried
    ? {...FIRST_DRILL, given: withNextDrill(tried, true)}
    : FIRST_DRILL;
  return {
    step: 'replaced',
    plan: {...next, past, drill},
    weeks: calendarWeekOf(previous),
    reason:
      reason === 'targetMet' && retired?.wasBehind ? 'metButBehind' : reason,
    retired,
  };
}
