import type {FocusDecision, FocusPlan, ReplacementReason} from '@gma/analysis';
import type {NextFocus} from '@gma/contract';
import {sayHabitTarget} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {sayFocusReason, sayFocusTarget} from './focus';

const REPLACED: Record<ReplacementReason, (previous: FocusPlan) => string> = {
  rarelyShown: () =>
    'The old focus could be measured in too few of your latest games.',
  moreGames: () => 'With more games to go on, another habit matters more.',
  targetMet: () => 'You met that target, so on to the next habit.',
  noLongerWeak: () => 'The old focus no longer stands out in your games.',
  timeForAnother: ({week}) =>
    `After ${week} weeks on one habit, it is time for another.`,
};

const KEPT = {
  met: 'You met the target. Hold it for another week, so that it sticks.',
  closer: 'You are getting closer, so the target stays for another week.',
  missed: 'The target stays for another week. Read the drill before each game.',
  untested: 'It stays until there are enough games to grade it.',
  newTarget: 'The habit stays, with a new target from your latest games.',
};

export function sayNextFocus(decision: FocusDecision): NextFocus {
  const {step, plan} = decision;
  return {
    step,
    title: HABIT_WORDS[plan.kind].title,
    target: sayFocusTarget(plan),
    reason: sayReason(decision),
  };
}

function sayReason(decision: FocusDecision): string {
  switch (decision.step) {
    case 'first':
      return sayFocusReason(decision.plan);
    case 'replaced':
      return `${REPLACED[decision.reason](decision.previous)} ${sayFocusReason(decision.plan)}`;
    case 'raised':
      return `You met the target of ${sayHabitTarget(decision.previous.kind, decision.previous.target)}, so it takes another step towards your peers.`;
    case 'kept':
      return KEPT[decision.reason];
  }
}
