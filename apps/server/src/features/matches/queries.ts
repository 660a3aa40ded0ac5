import type {GameSummary} from '@gma/analysis';
import type {MatchPage, MatchRow} from '@gma/contract';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {badRequest} from '../../core/http';
import {games} from './tables';

export const NEWEST_FIRST = [desc(games.startedAt), desc(games.matchId)];

export const ROW_COLUMNS = {
  id: games.matchId,
  hero: games.hero,
  position: games.position,
  kills: games.kills,
  deaths: games.deaths,
  assists: games.assists,
  gpm: games.gpm,
  xpm: games.xpm,
  imp: games.imp,
  result: games.result,
  queue: games.queue,
  durationSec: games.durationSec,
  startedAt: games.startedAt,
};

interface Place {
  startedAt: Date;
  matchId: number;
}

const CURSOR = /^(\d{1,13})-(\d{1,16})$/;

export function isGame(userId: string, matchId: number): SQL | undefined {
  return and(eq(games.userId, userId), eq(games.matchId, matchId));
}

export function toMatchRow(
  row: Omit<MatchRow, 'startedAt'> & {startedAt: Date},
): MatchRow {
  return {...row, startedAt: row.startedAt.toISOString()};
}

export async function pageOfGames(
  db: Db,
  userId: string,
  limit: number,
  cursor: string | undefined,
): Promise<Omit<MatchPage, 'private'>> {
  const rows = await db
    .select(ROW_COLUMNS)
    .from(games)
    .where(
      and(
        eq(games.userId, userId),
        cursor ? isBefore(placeOf(cursor)) : undefined,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    matches: rows.slice(0, limit).map(toMatchRow),
    nextCursor: last ? `${last.startedAt.getTime()}-${last.id}` : null,
  };
}

/** The games played just before one, newest first. */
export async function summariesBefore(
  db: Db,
  game: Place & {userId: string},
  limit: number,
): Promise<GameSummary[]> {
  const rows = await db
    .select({summary: games.summary})
    .from(games)
    .where(and(eq(games.userId, game.userId), isBefore(game)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map(row => row.summary);
}

function isBefore({startedAt, matchId}: Place): SQL {
  return sql`(${games.startedAt}, ${games.matchId}) < (${startedAt.toISOString()}::timestamptz, ${matchId}::bigint)`;
}

function placeOf(cursor: string): Place {
  const [, startedAt, matchId] = CURSOR.exec(cursor) ?? [];
  if (!startedAt) {
    throw badRequest('cursor: expected the nextCursor of an earlier page');
  }
  return {startedAt: new Date(Number(startedAt)), matchId: Number(matchId)};
}
