import type {MatchPage, MatchRow} from '@gma/contract';
import {and, eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {badRequest} from '../../core/http';
import {imports} from '../import/tables';
import {isBefore, NEWEST_FIRST, ROW_COLUMNS} from './queries';
import {games} from './tables';

const CURSOR = /^(\d{1,13})-(\d{1,16})$/;
const BEFORE_ALL = {startedAt: 'infinity', matchId: 0};

/** One statement and one value: decoding it costs far less than the rows would. */
const pageQuery = perServer(({db}) => {
  const userId = sql.placeholder('userId');
  const {id, durationSec, startedAt, ...sameNames} = ROW_COLUMNS;
  const page = db
    .select({
      ...sameNames,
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
    .limit(sql.placeholder('limit'))
    .as('page');
  const privacy = db
    .select({isPrivate: imports.isPrivate})
    .from(imports)
    .where(eq(imports.userId, userId));
  return db
    .select({
      rows: sql<MatchRow[] | null>`json_agg(page)`,
      isPrivate: sql<boolean | null>`${privacy}`,
    })
    .from(page)
    .prepare('match_page');
});

export async function pageOfGames(
  ctx: Context,
  userId: string,
  limit: number,
  cursor: string | undefined,
): Promise<MatchPage> {
  const [found] = await pageQuery(ctx).execute({
    userId,
    limit: limit + 1,
    ...(cursor ? placeOf(cursor) : BEFORE_ALL),
  });
  const rows = found?.rows ?? [];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    matches: rows.slice(0, limit),
    nextCursor: last ? `${Date.parse(last.startedAt)}-${last.id}` : null,
    private: found?.isPrivate ?? false,
  };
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
