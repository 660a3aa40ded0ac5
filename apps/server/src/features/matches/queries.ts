import {COUNTED_KINDS, type MatchRow} from '@gma/contract';
import {
  and,
  desc,
  eq,
  inArray,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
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
  kind: games.kind,
  durationSec: games.durationSec,
  startedAt: games.startedAt,
};

/** Every stat, score, focus and goal reads only these games. All of them have a result. */
export const COUNTS = inArray(games.kind, COUNTED_KINDS);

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

/** `startedAt` is ISO. */
export function isBefore(
  startedAt: string | Placeholder,
  matchId: number | Placeholder,
): SQL {
  return sql`(${games.startedAt}, ${games.matchId}) < (${startedAt}::text::timestamptz, ${matchId}::bigint)`;
}
