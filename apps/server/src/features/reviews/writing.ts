import {and, eq, inArray} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {isDue, type Job} from '../../core/jobs';
import type {UserRow} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {timelineArrived} from '../import/hooks';
import {matches} from '../matches/tables';
import {isOutdated, storeContent} from './content';
import {reviewFailed, reviewReady} from './hooks';
import {reviews} from './tables';

export const REPLAY_WAIT_MS = 30 * MINUTE_MS;
const SETTLED = {dueAt: null, waitingForReplay: false};
const FAILURE =
  'The coach could not finish this review. It does not count against your free reviews.';

/** Writes a pending review, or rewrites one whose timeline or recording has come. */
export const writeReview: Job<{reviewId: string}> = {
  name: 'reviews.write',
  concurrency: 4,
  key: ({reviewId}) => reviewId,
  run: (ctx, {reviewId}) =>
    withOwner(ctx, reviewId, (tx, user) => write(ctx, tx, user, reviewId)),
  giveUp: (ctx, {reviewId}) =>
    withOwner(ctx, reviewId, async (tx, user) => {
      const [failed] = await tx
        .update(reviews)
        .set({...SETTLED, status: 'failed', error: FAILURE, quotaMonth: null})
        .where(and(eq(reviews.id, reviewId), eq(reviews.status, 'pending')))
        .returning({matchId: reviews.matchId});
      if (failed) {
        await reviewFailed.run(ctx, tx, {user, reviewId, ...failed});
      }
    }),
};

export const rewriteWithTimeline = timelineArrived.subscribe(
  async (ctx, tx, {match}) => {
    const affected = await tx
      .select({reviewId: reviews.id})
      .from(reviews)
      .where(
        and(
          eq(reviews.matchId, match.id),
          inArray(reviews.status, ['pending', 'ready']),
        ),
      );
    await ctx.jobs.enqueue(tx, writeReview, affected);
  },
);

/** Ends the wait for a replay, and picks up any review whose job was lost. */
export async function startDueReviews(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({reviewId: reviews.id})
    .from(reviews)
    .where(isDue(reviews.dueAt, ctx.clock, REPLAY_WAIT_MS));
  await ctx.jobs.enqueue(ctx.db, writeReview, due);
}

async function withOwner(
  ctx: Context,
  reviewId: string,
  work: (tx: Tx, user: UserRow) => Promise<void>,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    const [review] = await tx
      .select({userId: reviews.userId})
      .from(reviews)
      .where(eq(reviews.id, reviewId));
    const [user] = review ? await lockUsers(tx, [review.userId]) : [];
    if (user) {
      await work(tx, user);
    }
  });
}

async function write(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  reviewId: string,
): Promise<void> {
  const [found] = await tx
    .select({review: reviews, hasTimeline: matches.hasTimeline})
    .from(reviews)
    .innerJoin(matches, eq(matches.id, reviews.matchId))
    .where(eq(reviews.id, reviewId));
  if (!found) {
    return;
  }
  const {review, hasTimeline} = found;
  const isUpgrade =
    isOutdated(review) ||
    (review.content?.depth === 'scoreboard' && hasTimeline);
  if (review.status !== 'pending' && !isUpgrade) {
    return;
  }
  const {content} = await storeContent(ctx, tx, review, {
    ...SETTLED,
    status: 'ready',
  });
  await reviewReady.run(ctx, tx, {
    user,
    reviewId,
    matchId: review.matchId,
    content,
    isUpgrade,
  });
}
