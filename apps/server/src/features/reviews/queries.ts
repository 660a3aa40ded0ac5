import type {Review} from '@gma/contract';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {reviews, type ReviewRow} from './tables';

const IS_OWN = and(
  eq(reviews.id, sql.placeholder('id')),
  eq(reviews.userId, sql.placeholder('userId')),
);

const ownQuery = perServer(({db}) =>
  db
    .select({
      ...getTableColumns(reviews),
      content: sql<string | null>`${reviews.content}::text`,
    })
    .from(reviews)
    .where(IS_OWN)
    .prepare('own_review'),
);

/** The Review as JSON. Throws a 404 unless it is this user's. */
export async function readReview(
  ctx: Context,
  userId: string,
  id: string,
): Promise<string> {
  const {content, ...row} = found(await ownQuery(ctx).execute({id, userId}));
  if (content === null) {
    return JSON.stringify(toReview({...row, content}));
  }
  const {error, createdAt} = row;
  const record = JSON.stringify({
    id: row.id,
    error,
    createdAt,
    status: 'ready',
  });
  // Joins two objects' fields without decoding the large one.
  return `${record.slice(0, -1)},${content.slice(1)}`;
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
