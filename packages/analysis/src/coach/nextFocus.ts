import {isCauseOf, overlaps} from '../habits/habits';
import {focusGapsOf, gapOfPlan, latestShareOf, pickFocus} from './focusChoice';
import {
  isForGap,
  planFor,
  raisedTarget,
  startOf,
  type FocusPlan,
} from './focusPlan';
import {
  continueFocus,
  FIRST_DRILL,
  type Continuation,
  type EndedWeek,
} from './focusProgression';
import {isTurboPlayer, WEEK_MS, type CoachGame} from './games';
import {followPastFocus, retire, type PastFocus} from './pastFocus';
import {isFeltGap, isWeakness, type Gap} from './weaknesses';

/** After this many graded weeks the focus moves to another costly habit, and after the second to any other. */
const USUAL_WEEKS = 3;
const MOST_WEEKS = 5;
/** Until then, a costly weakness is not given up for one that costs less than this share of it. */
const MIN_COST_SHARE = 0.4;
/** A habit for a role that the player has left cannot be practised. */
const SHARE_TO_KEEP = 0.2;
const PAST_FOCUSES = 3;
/** A retired focus does not return sooner unless it slips back, or the plan would swing between two habits. */
const REST_MS = 2.5 * WEEK_MS;

/** Why a focus is replaced. */
export type ReplacementReason =
  'rarelyShown' | 'moreGames' | 'targetMet' | 'newWeakness' | 'timeForAnother';

export type FocusDecision =
  | Continuation
  | {step: 'first'; plan: FocusPlan}
  | {
      step: 'replaced';
      plan: FocusPlan;
      previous: FocusPlan;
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
  const isResting = ({habit}: Gap): boolean =>
    last?.plan.past?.some(
      past =>
        past.kind === habit.kind &&
        from - past.endedAt < REST_MS &&
        followPastFocus(past, games)?.status !== 'slipped',
    ) ?? false;
  const others = gaps.filter(gap => !isResting(gap));
  const rested = others.some(isFeltGap) ? others : gaps;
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
  if (grade === 'untested') {
    return continueFocus(last, current, games, from);
  }
  const other = pickFocus(
    // A habit that is not improving may be replaced by its cause or its symptom.
    rested.filter(({habit}) =>
      grade === 'met'
        ? !overlaps(habit, current.habit)
        : habit !== current.habit,
    ),
    games,
  );
  const reason = other && reasonToSwitch(last, current, other);
  return reason
    ? replace(other, reason)
    : continueFocus(last, current, games, from);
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
  const hasRunLong = plan.week >= USUAL_WEEKS;
  // One good week is not a habit yet.
  if (grade === 'met' && plan.week === 1 && isForGap(plan)) {
    return null;
  }
  if (
    grade === 'met' &&
    (isWorthSwitching || (!isBehind && isFeltGap(other))) &&
    (!isBehind || hasRunLong || raisedTarget(plan, current) === null)
  ) {
    return 'targetMet';
  }
  if (grade === 'met' && hasRunLong && raisedTarget(plan, current) === null) {
    return 'targetMet';
  }
  // A gap that has only just dipped under the bar is not dropped for one of the same size.
  if (isWorthSwitching && !isBehind && other.priority > 2 * current.priority) {
    return 'newWeakness';
  }
  return plan.week >= MOST_WEEKS ||
    (hasRunLong && (isWorthSwitching || !isBehind))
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
  // A habit that returns has had its first drill.
  const hasReturned = earlier.some(({kind}) => kind === next.kind);
  const past = [...(retired ? [retired] : []), ...earlier]
    .filter(({kind}) => kind !== next.kind)
    .slice(0, PAST_FOCUSES);
  const drill = {...FIRST_DRILL, step: Number(hasReturned)};
  return {
    step: 'replaced',
    plan: {...next, past, drill},
    previous,
    reason,
    retired,
  };
}
