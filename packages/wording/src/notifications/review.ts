import type {GameAgainstFocus} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {sayAgainstTarget} from '../coach/focus';
import {sentences} from '../format';
import {sayHabitMeasure} from '../habits/figures';
import type {NotificationText} from './text';

type Review = Pick<
  ReviewContent,
  'heroName' | 'result' | 'habitPlan' | 'mainCause'
>;

export function sayReviewReady(
  review: Review,
  focus: GameAgainstFocus | null,
): NotificationText {
  return {
    title: `Review ready: your ${review.heroName} ${review.result ?? 'game'}`,
    body: sentences(sayTakeaway(review), focus && sayFocusResult(focus)),
  };
}

/** The review in a few words. A lock screen may show nothing after it. */
function sayTakeaway({mainCause, habitPlan}: Review): string {
  return sentences(mainCause, `Habit to fix: ${habitPlan.title}.`);
}

/** Nothing for a game that does not count towards the focus. */
function sayFocusResult(game: GameAgainstFocus): string | null {
  if (!game.check || !game.isInFocusWeek) {
    return null;
  }
  const {kind, check} = game;
  return sentences(
    `Weekly focus ${check.passed ? 'on target' : 'missed'}.`,
    `${sayHabitMeasure(kind)}: ${sayAgainstTarget(kind, check)}.`,
  );
}
