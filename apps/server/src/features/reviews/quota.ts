import {and, eq} from 'drizzle-orm';
import moment from 'moment';
import type {Db} from '../../core/database';
import {reviews} from './tables';

export interface Quota {
  month: Date;
  used: number;
  resetAt: Date;
}

/** Counted from the reviews themselves, so there is no counter to reset or to drift. */
export async function quotaOf(
  db: Db,
  userId: string,
  now: Date,
): Promise<Quota> {
  const start = moment.utc(now).startOf('month');
  const month = start.toDate();
  return {
    month,
    used: await db.$count(
      reviews,
      and(eq(reviews.userId, userId), eq(reviews.quotaMonth, month)),
    ),
    resetAt: start.add(1, 'month').toDate(),
  };
}
