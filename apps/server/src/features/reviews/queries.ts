import type {Review} from '@gma/contract';
import {and, eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {notFound} from '../../core/http';
import {lockCaller} from '../auth/userLocks';
import {isOutdated, upToDate} from './content';
import {reviews, type ReviewRow} from './tables';

const IS_OWN = and(
  eq(reviews.id, sql.placeholder('id')),
  eq(reviews.userId, sql.placeholder('userId')),
);

const ownQuery = perServer(({db}) =>
  db.select().from(reviews).where(IS_OWN).prepare('own_review'),
);

/** Throws a 404 unless it is this user's. */
export async function readReview(
  ctx: Context,
  userId: string,
  id: string,
): Promise<ReviewRow> {
  const row = found(await ownQuery(ctx).execute({id, userId}));
  return isOutdated(row)
    ? ctx.db.transaction(async tx => {
        await lockCaller(tx, userId);
        return ownReview(ctx, tx, userId, id);
      })
    : row;
}

/** As `readReview`, within a transaction that has locked the user. */
export async function ownReview(
  ctx: Context,
  tx: Tx,
  userId: string,
  id: string,
): Promise<ReviewRow> {
  const rows = await tx
    .select()
    .from(reviews)
    .where(IS_OWN)
    .execute({id, userId});
  return upToDate(ctx, tx, found(rows));
}

function found<Row>([review]: Row[]): Row {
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
