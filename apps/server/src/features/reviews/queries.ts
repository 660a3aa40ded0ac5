import type {Review} from '@gma/contract';
import {and, eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {reviews, type ReviewRow} from './tables';

const IS_OWN = and(
  eq(reviews.id, sql.placeholder('id')),
  eq(reviews.userId, sql.placeholder('userId')),
);

/** Prepared, as the app polls a pending review. */
const ownQuery = perServer(({db}) =>
  db.select().from(reviews).where(IS_OWN).prepare('own_review'),
);

/** Throws a 404 unless the review is this user's. */
export async function readReview(
  ctx: Context,
  userId: string,
  id: string,
): Promise<Review> {
  return toReview(found(await ownQuery(ctx).execute({id, userId})));
}

/** As `readReview`, but the stored row, and also within a transaction. */
export async function ownReview(
  db: Db,
  userId: string,
  id: string,
): Promise<ReviewRow> {
  return found(
    await db.select().from(reviews).where(IS_OWN).execute({id, userId}),
  );
}

function found([review]: ReviewRow[]): ReviewRow {
  if (!review) {
    throw notFound('review');
  }
  return review;
}

export function toReview(row: ReviewRow): Review {
  const {id, matchId, error, content} = row;
  const record = {id, matchId, error, createdAt: row.createdAt.toISOString()};
  if (content) {
    return {...content, ...record, status: 'ready'};
  }
  return {
    ...record,
    status: row.status === 'failed' ? 'failed' : 'pending',
    waitingForReplay: row.waitingForReplay,
    mistakes: [],
    positives: [],
    buildNotes: '',
    laneNotes: '',
    fightNotes: '',
    habit: '',
  };
}
