import type {MatchRow} from '@gma/contract';
import {and, eq, exists, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {badRequest} from '../../core/http';
import {imports} from '../import/tables';
import {isBefore, NEWEST_FIRST, ROW_COLUMNS} from '../matches/queries';
import {games, matches} from '../matches/tables';
import {reviews} from '../reviews/tables';

const CURSOR = /^(\d{1,13})-(\d{1,16})$/;
const BEFORE_ALL = {startedAt: 'infinity', matchId: 0};

/** One statement, which also writes the JSON. It reads one game too many, to learn whether any follow. */
const pageQuery = perServer(({db}) => {
  const userId = sql.placeholder('userId');
  const limit = sql`${sql.placeholder('limit')}::int`;
  const {id, durationSec, startedAt, ...sameNames} = ROW_COLUMNS;
  // Subqueries rather than joins, so that they are read for the page's rows alone.
  const replay = db
    .select({
      state: sql`case when ${matches.hasTimeline} then 'parsed' when ${matches.replayCheckAt} is null then 'none' else 'awaited' end`,
    })
    .from(matches)
    .where(eq(matches.id, id));
  const readyReview = db
    .select({id: reviews.id})
    .from(reviews)
    .where(
      and(
        eq(reviews.userId, games.userId),
        eq(reviews.matchId, id),
        eq(reviews.status, 'ready'),
      ),
    );
  const page = db
    .select({
      ...sameNames,
      replay: sql`${replay}`.as('replay'),
      reviewed: sql`${exists(readyReview)}`.as('reviewed'),
      id: sql`${id}`.as('id'),
      durationSec: sql`${durationSec}`.as('durationSec'),
      startedAt:
        sql`to_char(${startedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
          'startedAt',
        ),
    })
    .from(games)
    .where(
      and(
        eq(games.userId, userId),
        isBefore(sql.placeholder('startedAt'), sql.placeholder('matchId')),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('withNext'))
    .as('page');
  const privacy = db
    .select({isPrivate: imports.isPrivate})
    .from(imports)
    .where(eq(imports.userId, userId));
  return db
    .select({
      json: sql<
        string | null
      >`array_to_json((array_agg(page))[:${limit}])::text`,
      last: sql<MatchRow | null>`case when count(*) > ${limit} then to_json((array_agg(page))[${limit}]) end`,
      isPrivate: sql<boolean | null>`${privacy}`,
    })
    .from(page)
    .prepare('match_page');
});

/** A MatchPage as JSON. */
export async function pageOfGames(
  ctx: Context,
  userId: string,
  limit: number,
  cursor: string | undefined,
): Promise<string> {
  const [found] = await pageQuery(ctx).execute({
    userId,
    limit,
    withNext: limit + 1,
    ...(cursor ? placeOf(cursor) : BEFORE_ALL),
  });
  const {json, last, isPrivate} = found ?? {};
  const nextCursor = last ? `${Date.parse(last.startedAt)}-${last.id}` : null;
  return `{"matches":${json ?? '[]'},"nextCursor":${JSON.stringify(nextCursor)},"private":${isPrivate ?? false}}`;
}

function placeOf(cursor: string): typeof BEFORE_ALL {
  const [, startedAt, matchId] = CURSOR.exec(cursor) ?? [];
  if (!startedAt) {
    throw badRequest('cursor: expected the nextCursor of an earlier page');
  }
  return {
    startedAt: new Date(Number(startedAt)).toISOString(),
    matchId: Number(matchId),
  };
}
