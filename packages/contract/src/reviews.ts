import {z} from 'zod';
import {Timestamp} from './common';
import {MatchId} from './game';
import {ReviewContent} from './reviewContent';

export const ReviewStatus = z.enum(['pending', 'ready', 'failed']);
export type ReviewStatus = z.infer<typeof ReviewStatus>;

/** Body of `POST /reviews`. Asking again returns the same review, and retries a failed one. */
export const ReviewRequest = z.object({matchId: MatchId});

const ReviewRecord = z.object({
  id: z.uuid(),
  matchId: MatchId,
  createdAt: Timestamp,
  error: z.string().nullable(),
});

export const ReadyReview = ReviewContent.extend({
  ...ReviewRecord.shape,
  status: z.literal('ready'),
});
export type ReadyReview = z.infer<typeof ReadyReview>;

/** Its lists and notes are empty. */
export const UnfinishedReview = ReviewContent.pick({
  mistakes: true,
  positives: true,
  buildNotes: true,
  laneNotes: true,
  fightNotes: true,
  habit: true,
}).extend({
  ...ReviewRecord.shape,
  status: z.enum(['pending', 'failed']),
  waitingForReplay: z.boolean(),
});
export type UnfinishedReview = z.infer<typeof UnfinishedReview>;

/** Reply of `POST /reviews` and `GET /reviews/:id`. */
export const Review = z.discriminatedUnion('status', [
  ReadyReview,
  UnfinishedReview,
]);
export type Review = z.infer<typeof Review>;
