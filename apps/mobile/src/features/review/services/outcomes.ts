import type {Outcome, Result, ReviewContent} from '@gma/contract';
import type {Accent} from '@shared/constants';

export const OUTCOME_ACCENTS: Record<Outcome, Accent> = {
  won: 'good',
  even: 'neutral',
  lost: 'bad',
};

/** Which question the game's story answers. A win with no causes, as 0.2.0 cached them, does not tell what won it. */
export function storyKindOf({
  result,
  causes,
}: ReviewContent): Result | 'neutral' {
  return result === null || (result === 'win' && causes.length === 0)
    ? 'neutral'
    : result;
}
