import type {FocusDecision, FocusPlan, ReplacementReason} from '@gma/analysis';
import type {FocusGrade, NextFocus} from '@gma/contract';
import {sentences} from '../format';
import {sayHabitAverage, sayPeersOf} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {sayDrill, sayHeroAdvice} from './drills';
import {sayCauseOf, sayFocusReason, sayFocusTarget} from './focus';
import {sayMisses} from './focusCause';
import {sayBeforeAndAfter} from './pastFocus';

const REPLACED: Record<ReplacementReason, (previous: FocusPlan) => string> = {
  rarelyShown: () => 'Too few of your latest games counted for the old focus.',
  moreGames: () => 'With more games to go on, another habit matters more.',
  targetMet: () => 'You met the old focus, so it is retired.',
  newWeakness: () =>
    'Another habit now costs you more, so the old focus makes way.',
  timeForAnother: ({week}) => `After ${week} weeks, the old focus gets a rest.`,
};

const KEPT = {
  met: 'You met the target. Hold it for another week, with a harder drill.',
  closer:
    'You are getting closer. The target stays, with another way to reach it.',
  missed: 'That drill did not move it, so here is another. The target stays.',
  untested: 'It stays until three games have counted.',
  newTarget: 'The habit stays, with a new target from your latest games.',
};

export function sayNextFocus(decision: FocusDecision): NextFocus {
  const {step, plan} = decision;
  const isWaiting = step === 'kept' && !decision.hasNewDrill;
  return {
    step,
    title: HABIT_WORDS[plan.kind].title,
    target: sayFocusTarget(plan),
    reason: sayReason(decision),
    retired:
      step === 'replaced'
        ? sentences(
            REPLACED[decision.reason](decision.previous),
            decision.retired && sayBeforeAndAfter(decision.retired),
          )
        : null,
    // The player has read this drill in the last report.
    drill: isWaiting
      ? null
      : sentences(sayDrill(plan).text, sayHeroAdvice(plan)),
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
        KEPT[decision.reason],
        decision.reason === 'untested' &&
          decision.hasNewDrill &&
          (plan.drill?.isRetry
            ? 'Meanwhile, try another drill.'
            : 'You are on target so far, so the drill moves on.'),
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
