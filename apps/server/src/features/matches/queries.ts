import type {GameSummary} from '@gma/analysis';
import type {MatchRow} from '@gma/contract';
import {and, desc, eq, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {Db} from '../../core/database';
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

export function isGame(
  userId: string | Placeholder,
  matchId: number | Placeholder,
): SQL | undefined {
  return and(eq(games.userId, userId), eq(games.matchId, matchId));
}

export function toMatchRow(
  row: Omit<MatchRow, 'startedAt'> & {startedAt: Date},
): MatchRow {
  return {...row, startedAt: row.startedAt.toISOString()};
}

/** The games played just before one, newest first. */
export async function summariesBefore(
  db: Db,
  game: {userId: string; startedAt: Date; matchId: number},
  limit: number,
): Promise<GameSummary[]> {
  const rows = await db
    .select({summary: games.summary})
    .from(games)
    .where(
      and(
        eq(games.userId, game.userId),
        isBefore(game.startedAt.toISOString(), game.matchId),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map(row => row.summary);
}

/** `startedAt` is ISO. */
export function isBefore(
  startedAt: string | Placeholder,
  matchId: number | Placeholder,
): SQL {
  return sql`(${games.startedAt}, ${games.matchId}) < (${startedAt}::text::timestamptz, ${matchId}::bigint)`;
}
