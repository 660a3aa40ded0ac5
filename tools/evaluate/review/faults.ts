import type {Match, ReviewFacts} from '@gma/analysis';
import {sayReview} from '@gma/wording';
import {BUILD_RULES} from './buildRules';
import {FACT_RULES} from './factRules';
import {HABIT_RULES} from './habitRules';
import {HERO_PLAY_RULES} from './heroPlayRules';
import {MISTAKE_RULES} from './mistakeRules';
import {TEXT_RULES} from './textRules';

export interface Check {
  rule: string;
  /** One for each claim of the review that the rule applies to. */
  results: boolean[];
}

export function checksOf(facts: ReviewFacts, match: Match): Check[] {
  const review = sayReview(facts);
  return [
    ...Object.entries({
      ...FACT_RULES,
      ...BUILD_RULES,
      ...HABIT_RULES,
      ...HERO_PLAY_RULES,
      ...MISTAKE_RULES,
    }).map(([rule, check]) => ({
      rule,
      results: check(facts, match),
    })),
    ...Object.entries(TEXT_RULES).map(([rule, check]) => ({
      rule,
      results: check(review),
    })),
  ];
}

/** Every rule that a review breaks. */
export function faultsOf(facts: ReviewFacts, match: Match): string[] {
  return checksOf(facts, match)
    .filter(({results}) => results.includes(false))
    .map(({rule}) => rule);
}
