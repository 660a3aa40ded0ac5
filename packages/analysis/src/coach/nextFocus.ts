import type {FocusGrade, NextFocus} from '@gma/contract';
import {targetInWords} from '../habits';
import {isCauseOf, overlaps} from '../habits/habits';
import {
  latestShareOf,
  pickFocus,
  planFor,
  raisedTarget,
  reaches,
  targetLine,
  whyOf,
  type FocusPlan,
} from './focusPlan';
import {isTurboPlayer, type CoachGame} from './games';
import {gapsOf, isWeakness, type Gap} from './weaknesses';

/** After this many graded weeks a habit has had its turn. */
const MOST_WEEKS = 3;
/** A dear weakness is never given up for one that costs less than this share of it. */
const WORTHY_SHARE = 0.4;

/** A habit for a role that the player has left cannot be practised. */
const SHARE_TO_KEEP = 0.3;

const STAYING = {
  met: 'You met the target. Hold it for another week, so that it sticks.',
  closer: 'You are getting closer, so the target stays for another week.',
  missed: 'The target stays for another week. Read the drill before each game.',
};

interface FocusTurn {
  plan: FocusPlan;
  next: NextFocus;
}

/** Monday's decision: keep the focus, raise it or replace it. `games` are those before `from`. */
export function nextFocus(
  last: {plan: FocusPlan; grade: FocusGrade} | null,
  games: readonly CoachGame[],
  from: number,
): FocusTurn | null {
  const gaps = gapsOf(games);
  const turn = (
    step: NextFocus['step'],
    {habit}: Gap,
    plan: FocusPlan,
    reason: string,
  ): FocusTurn => ({
    plan,
    next: {step, title: habit.title, target: targetLine(habit, plan), reason},
  });
  const start = (gap: Gap, lead: string): FocusTurn => {
    const plan = planFor(gap, games, from);
    return turn(last ? 'replaced' : 'first', gap, plan, lead + plan.why);
  };

  const best = pickFocus(gaps, games);
  const current = gaps.find(({habit}) => habit.kind === last?.plan.kind);
  if (!best || !last) {
    return best ? start(best, '') : null;
  }
  const {plan, grade} = last;
  if (
    !current ||
    latestShareOf(current, games) < SHARE_TO_KEEP ||
    (plan.turbo !== isTurboPlayer(games) &&
      plan.turbo !== planFor(current, games, from).turbo)
  ) {
    return start(best, 'Too few of your latest games can show the old focus. ');
  }
  if (plan.isProvisional && best.habit !== current.habit) {
    return start(best, 'More games have changed the picture. ');
  }
  if (grade === 'untested') {
    return turn(
      'kept',
      current,
      plan,
      'It stays until there are enough games to grade it.',
    );
  }

  const {habit} = current;
  const week = plan.week + 1;
  const isBehind = isWeakness(current);
  const isMet = grade === 'met';
  const raised = isMet && isBehind ? raisedTarget(plan, current) : null;
  const other = pickFocus(
    // A habit that will not move can be tried from its cause.
    gaps.filter(gap => (isMet ? !overlaps(gap.habit, habit) : gap !== current)),
    games,
  );
  const isWorthIt =
    other &&
    isWeakness(other) &&
    (isCauseOf(other.habit, habit) ||
      other.cost >= WORTHY_SHARE * current.cost);
  const hasHadItsTurn = week > MOST_WEEKS;
  if (
    other &&
    isMet &&
    ((!isBehind && other.cost > current.cost) ||
      (isWorthIt && (raised === null || hasHadItsTurn)))
  ) {
    return start(other, 'You met that target, so on to the next habit. ');
  }
  if (isWorthIt && !isBehind) {
    return start(other, 'The old focus no longer stands out in your games. ');
  }
  if (other && hasHadItsTurn && (isWorthIt || !isBehind)) {
    return start(
      other,
      `After ${plan.week} weeks on one habit, it is time for another. `,
    );
  }
  if (raised !== null) {
    return turn(
      'raised',
      current,
      {...planFor(current, games, from, raised), week},
      `You met the target of ${targetInWords(habit, plan.target)}, so it takes another step towards your peers.`,
    );
  }
  // A stretch past the peers is no use to a player who has since fallen behind them.
  const isOutOfReach =
    !isMet && isBehind && !reaches(habit, plan.peers, plan.target);
  const kept =
    plan.isProvisional || isOutOfReach
      ? planFor(current, games, from)
      : {...plan, why: whyOf(current, games.length)};
  return turn(
    'kept',
    current,
    {...kept, from, week},
    kept.target === plan.target
      ? STAYING[grade]
      : 'The habit stays, with a target set afresh from your latest games.',
  );
}
