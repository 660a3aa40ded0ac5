import {and, eq} from 'drizzle-orm';
import moment from 'moment';
import type {Db} from '../../core/database';
import type {UserRow} from '../auth/tables';
import {reviews} from './tables';

export interface Quota {
  month: Date;
  used: number;
  resetAt: Date;
}

/** Counted from the reviews themselves, so there is no counter to reset or to drift. Those of a deleted account count too. */
export async function quotaOf(
  db: Db,
  {id, carriedMonth, carriedReviews}: UserRow,
  now: Date,
): Promise<Quota> {
  const start = moment.utc(now).startOf('month');
  const month = start.toDate();
  const carried = start.isSame(carriedMonth) ? carriedReviews : 0;
  return {
    month,
    used:
      carried +
      (await db.$count(
        reviews,
        and(eq(reviews.userId, id), eq(reviews.quotaMonth, month)),
      )),
    resetAt: start.add(1, 'month').toDate(),
  };
}
