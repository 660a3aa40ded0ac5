import type {ReviewContent} from '@gma/contract';
import {Hook} from '../../core/hooks';
import type {UserRow} from '../auth/tables';

interface ReviewEvent {
  /** Locked. */
  user: UserRow;
  reviewId: string;
  matchId: number;
}

/** `isUpgrade`: it was ready before, and now has its timeline or a recording. */
export const reviewReady = new Hook<
  ReviewEvent & {content: ReviewContent; isUpgrade: boolean}
>();

export const reviewFailed = new Hook<ReviewEvent>();
