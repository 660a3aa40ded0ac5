import type {FocusGrade} from '@gma/contract';
import {isCauseOf, overlaps} from '../habits/habits';
import {
  latestShareOf,
  pickFocus,
  planFor,
  raisedTarget,
  reaches,
  reasonFor,
  type FocusPlan,
} from './focusPlan';
import {isTurboPlayer, type CoachGame} from './games';
import {gapsOf, isWeakness, type Gap} from './weaknesses';

/** After this many graded weeks the focus moves to another habit. */
const MOST_WEEKS = 3;
/** A costly weakness is never given up for one that costs less than this share of it. */
const MIN_COST_SHARE = 0.4;

/** A habit for a role that the player has left cannot be practised. */
const SHARE_TO_KEEP = 0.3;

/** Why a focus is replaced. */
export type ReplacementReason =
  'rarelyShown' | 'moreGames' | 'targetMet' | 'noLongerWeak' | 'timeForAnother';

/** `previous` is the focus of the week that ended. A focus that is kept as it was has that week's grade as its reason. */
export type FocusDecision = {plan: FocusPlan} & (
  | {step: 'first'}
  | {step: 'replaced'; previous: FocusPlan; reason: ReplacementReason}
  | {step: 'raised'; previous: FocusPlan}
  | {step: 'kept'; reason: FocusGrade | 'newTarget'}
);

/** Monday's decision: keep the focus, raise it or replace it. `games` are those before `from`. */
export function nextFocus(
  last: {plan: FocusPlan; grade: FocusGrade} | null,
  games: readonly CoachGame[],
  from: number,
): FocusDecision | null {
  const gaps = gapsOf(games);
  const best = pickFocus(gaps, games);
  const current = gaps.find(({habit}) => habit.kind === last?.plan.kind);
  if (!best || !last) {
    return best ? {step: 'first', plan: planFor(best, games, from)} : null;
  }
  const {plan, grade} = last;
  const replaceWith = (gap: Gap, reason: ReplacementReason): FocusDecision => ({
    step: 'replaced',
    plan: planFor(gap, games, from),
    previous: plan,
    reason,
  });
  if (
    !current ||
    latestShareOf(current, games) < SHARE_TO_KEEP ||
    (plan.turbo !== isTurboPlayer(games) &&
      plan.turbo !== planFor(current, games, from).turbo)
  ) {
    return replaceWith(best, 'rarelyShown');
  }
  if (plan.isProvisional && best.habit !== current.habit) {
    return replaceWith(best, 'moreGames');
  }
  if (grade === 'untested') {
    return {step: 'kept', plan, reason: grade};
  }

  const {habit} = current;
  const week = plan.week + 1;
  const isBehind = isWeakness(current);
  const isMet = grade === 'met';
  const raised = isMet && isBehind ? raisedTarget(plan, current) : null;
  const other = pickFocus(
    // A habit that is not improving may be replaced by its cause or its symptom.
    gaps.filter(gap => (isMet ? !overlaps(gap.habit, habit) : gap !== current)),
    games,
  );
  const isWorthSwitching =
    other &&
    isWeakness(other) &&
    (isCauseOf(other.habit, habit) ||
      other.cost >= MIN_COST_SHARE * current.cost);
  const hasRunLongEnough = week > MOST_WEEKS;
  if (
    other &&
    isMet &&
    ((!isBehind && other.cost > current.cost) ||
      (isWorthSwitching && (raised === null || hasRunLongEnough)))
  ) {
    return replaceWith(other, 'targetMet');
  }
  if (isWorthSwitching && !isBehind) {
    return replaceWith(other, 'noLongerWeak');
  }
  if (other && hasRunLongEnough && (isWorthSwitching || !isBehind)) {
    return replaceWith(other, 'timeForAnother');
  }
  if (raised !== null) {
    return {
      step: 'raised',
      plan: {...planFor(current, games, from, raised), week},
      previous: plan,
    };
  }
  // A target above the peers is no use to a player who has since fallen behind them.
  const isOutOfReach =
    !isMet && isBehind && !reaches(habit, plan.peers, plan.target);
  const kept =
    plan.isProvisional || isOutOfReach
      ? planFor(current, games, from)
      : {...plan, why: reasonFor(current, games.length)};
  return {
    step: 'kept',
    plan: {...kept, from, week},
    reason: kept.target === plan.target ? grade : 'newTarget',
  };
}
