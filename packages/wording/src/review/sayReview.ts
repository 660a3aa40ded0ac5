import type {ReviewFacts} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {sayHabitAndLeaks} from './habit';

export function sayReview(facts: ReviewFacts): ReviewContent {
  return {...facts.head, ...sayHabitAndLeaks(facts), ...facts.notes};
}
