import type {ReadyReview} from '@gma/contract';
import type {ReactElement} from 'react';

export function ReviewFollowUp(_: {review: ReadyReview}): ReactElement | null {
  return null;
}
