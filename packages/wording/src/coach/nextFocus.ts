import type {FocusDecision, ReplacementReason} from '@gma/analysis';
import type {FocusGrade, NextFocus} from '@gma/contract';
import {sentences} from '../format';
import {sayHabitAverage, sayPeersOf} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {inTurn, isDrillRepeated, sayDrill, sayHeroAdvice} from './drills';
import {sayFocusTarget} from './focus';
import {sayMisses} from './focusCause';
import {sayCauseOf, sayFocusReason, sayScope} from './focusReason';
import {sayBeforeAndAfter} from './pastFocus';

const REPLACED: Record<ReplacementReason, (weeks: number) => string> = {
  rarelyShown: () => 'Too few of your latest games counted for the old focus.',
  moreGames: () => 'With more games to go on, another habit matters more.',
  targetMet: () => 'You met the old focus, so it is retired.',
  metButBehind: () =>
    'You hit the old target, but are still behind on the habit. It makes way for now, and returns if it keeps costing you.',
  newWeakness: () =>
    'Another habit now costs you more, so the old focus makes way.',
  timeForAnother: weeks => `After ${weeks} weeks, the old focus gets a rest.`,
};

/** They take turns by the week, and `met` by the graded week. */
const KEPT = {
  met: [
    'Enough games hit the target. Hold it for another week.',
    'You met the target. A few more games like these will show that it lasts.',
    'On target, so it stays where it is while the drill changes.',
  ],
  closer: [
    'Your average moved the right way, so the target stays.',
    'Your average improved. The target stays until enough games hit it.',
  ],
  missed: [
    'Too few games hit the target this time, so it stays.',
    'That drill was not enough. The target stays.',
  ],
  untested: [
    'Too few games counted for a grade, so it carries over.',
    'It stays until three games have counted.',
  ],
  newTarget: ['The habit stays, with a new target from your latest games.'],
};

export function sayNextFocus(decision: FocusDecision): NextFocus {
  const {step, plan} = decision;
  return {
    step,
    title: HABIT_WORDS[plan.kind].title,
    target: sayFocusTarget(plan),
    reason: sayReason(decision),
    retired:
      step === 'replaced'
        ? sentences(
            REPLACED[decision.reason](decision.weeks),
            decision.retired && sayBeforeAndAfter(decision.retired),
          )
        : null,
    drill: sentences(sayDrill(plan).text, sayHeroAdvice(plan)),
  };
}

function sayReason(decision: FocusDecision): string {
  const {plan} = decision;
  switch (decision.step) {
    case 'first':
    case 'replaced':
      return sentences(sayFocusReason(plan), sayCauseOf(plan));
    case 'raised':
      return `You met the target, so it takes another step towards ${sayPeersOf(plan.kind)}' ${sayHabitAverage(plan.kind, plan.peers)}, and so does the drill.`;
    case 'kept':
      return sentences(
        plan.misses ? sayMisses(plan.kind, plan.misses) : null,
        inTurn(
          KEPT[decision.reason],
          decision.reason === 'met'
            ? plan.week + 1
            : (plan.drill?.mondays ?? 0),
        ),
        decision.reason === 'met' &&
          typeof plan.why !== 'string' &&
          plan.why.kind === 'weakness' &&
          `It is not retired yet, because your last ${plan.why.gamesMeasured} ${sayScope(plan)} still show the gap.`,
        decision.hasNewDrill
          ? isDrillRepeated(plan.drill) &&
              'You have tried every drill for it, so go back to this one.'
          : 'No game has tested the drill yet, so keep it.',
      );
  }
}

const FORMER_GRADES: Record<FocusGrade, string> = {
  met: 'met',
  closer: 'closer',
  missed: 'missed',
  untested: 'ungraded',
};

/** For a report whose grade was changed by late games, once games have been played under the next focus. */
export function sayFocusStands(
  next: NextFocus,
  formerGrade: FocusGrade,
): NextFocus {
  return {
    ...next,
    retired: null,
    reason: `This was set while the week stood as ${FORMER_GRADES[formerGrade]}. Games that arrived late have changed the grade, but you had already played under this focus, so it stays.`,
  };
}
