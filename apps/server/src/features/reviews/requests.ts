import {gameKindOf} from '@gma/analysis';
import {COUNTED_KINDS, FREE_REVIEWS_PER_MONTH} from '@gma/contract';
import {and, eq} from 'drizzle-orm';
import moment from 'moment';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {ApiError, notFound} from '../../core/http';
import type {UserRow} from '../auth/tables';
import {lockCaller} from '../auth/userLocks';
import {gamesImported} from '../import/hooks';
import {checkReplay} from '../import/replays';
import {gameRecorded} from '../matches/hooks';
import {isGame} from '../matches/queries';
import {isReplayAwaited} from '../matches/replayLife';
import {STORED_MATCH} from '../matches/storedMatch';
import {games, matches} from '../matches/tables';
import {upToDate} from './content';
import {quotaOf} from './quota';
import {reviews, type ReviewRow} from './tables';
import {REPLAY_WAIT_MS, writeReview} from './writing';

/** Asking again returns the same review, or retries a failed one. The user's lock keeps the quota exact. */
export function requestReview(
  ctx: Context,
  userId: string,
  matchId: number,
): Promise<ReviewRow> {
  return ctx.db.transaction(async tx => {
    const user = await lockCaller(tx, userId);
    const [existing] = await tx
      .select()
      .from(reviews)
      .where(and(eq(reviews.userId, userId), eq(reviews.matchId, matchId)));
    return existing && existing.status !== 'failed'
      ? upToDate(ctx, tx, existing)
      : openReview(ctx, tx, user, matchId, true);
  });
}

export const reviewSubscribersNewGames = gamesImported.subscribe(
  async (ctx, tx, {user, games: imported}) => {
    for (const game of imported) {
      if (user.plan !== 'free' && game.arrival === 'new') {
        await openReview(ctx, tx, user, game.matchId, false);
      }
    }
  },
);

/** The review is rewritten free. Only a subscriber can record, so a game without one gets one. */
export const reviewRecordedGame = gameRecorded.subscribe(
  async (ctx, tx, {user, game: {matchId}}) => {
    const outdated = await tx
      .update(reviews)
      .set({analysisVersion: null})
      .where(and(eq(reviews.userId, user.id), eq(reviews.matchId, matchId)))
      .returning({reviewId: reviews.id, status: reviews.status});
    await ctx.jobs.enqueue(
      tx,
      writeReview,
      outdated.flatMap(({reviewId, status}) =>
        status === 'ready' ? {reviewId} : [],
      ),
    );
    if (outdated.length === 0 && user.plan !== 'free') {
      await openReview(ctx, tx, user, matchId, false);
    }
  },
);

async function openReview(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  matchId: number,
  isAsked: boolean,
): Promise<ReviewRow> {
  const [found] = await tx
    .select({match: STORED_MATCH})
    .from(games)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .where(isGame(user.id, matchId));
  if (!found) {
    throw notFound('match');
  }
  const waitingForReplay = isReplayAwaited(ctx, found.match);
  const isMetered =
    user.plan === 'free' && COUNTED_KINDS.includes(gameKindOf(found.match));
  const pending = {
    status: 'pending' as const,
    quotaMonth: isMetered ? await placeInQuota(ctx, tx, user) : null,
    waitingForReplay,
    dueAt: ctx.clock.after(waitingForReplay ? REPLAY_WAIT_MS : 0),
    error: null,
  };
  const [review] = await tx
    .insert(reviews)
    .values({...pending, userId: user.id, matchId, createdAt: ctx.clock.now()})
    .onConflictDoUpdate({
      target: [reviews.userId, reviews.matchId],
      set: pending,
    })
    .returning();
  if (!review) {
    throw notFound('review');
  }
  if (!waitingForReplay) {
    const priority = isAsked ? 1 : 0;
    await ctx.jobs.enqueue(tx, writeReview, [{reviewId: review.id}], priority);
  } else if (isAsked) {
    await ctx.jobs.enqueue(tx, checkReplay, [{matchId, isAwaited: true}], 1);
  }
  return review;
}

async function placeInQuota(
  ctx: Context,
  tx: Tx,
  user: UserRow,
): Promise<Date> {
  const {month, used, resetAt} = await quotaOf(tx, user, ctx.clock.now());
  if (used >= FREE_REVIEWS_PER_MONTH) {
    throw new ApiError(
      403,
      'quota_exceeded',
      `You have used this month's ${FREE_REVIEWS_PER_MONTH} free reviews. You get more on ${moment.utc(resetAt).format('D MMMM')}.`,
    );
  }
  return month;
}
