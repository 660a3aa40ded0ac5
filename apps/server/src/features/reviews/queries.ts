import type {Review} from '@gma/contract';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {reviews, type ReviewRow} from './tables';

/** Throws a 404 unless the review is this user's. */
export async function ownReview(
  db: Db,
  userId: string,
  id: string,
): Promise<ReviewRow> {
  const [review] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, id), eq(reviews.userId, userId)));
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
