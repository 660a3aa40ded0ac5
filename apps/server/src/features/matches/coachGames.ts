import {
  COACHED_GAMES,
  RECENT_GAMES,
  setOwnBaselines,
  type CoachGame,
  type GameSummary,
} from '@gma/analysis';
import {sql} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {COUNTS} from './queries';
import {games} from './tables';

interface Span {
  userId: string;
  from: Date;
  until: Date;
}

type StoredGame = Omit<CoachGame, 'habits' | 'abandoned'> & {
  summary: GameSummary;
};

const COLUMNS = sql`
  ${games.matchId} as "matchId", ${games.durationSec} as "durationSec",
  (extract(epoch from ${games.startedAt}) * 1000)::bigint as "startedAt",
  ${games.queue}, ${games.kind}, ${games.result}, ${games.hero}, ${games.position}, ${games.kills}, ${games.deaths},
  ${games.assists}, ${games.gpm}, ${games.imp}, ${games.lobby}, ${games.summary}`;
const NEWEST_FIRST = sql`order by ${games.startedAt} desc, ${games.matchId} desc`;
/** A user's games as one value, which decodes far faster than as many rows. */
const AS_LIST = sql`coalesce(json_agg(game order by "startedAt" desc, "matchId" desc), '[]') as list`;

function toCoachGames(list: StoredGame[] = []): CoachGame[] {
  return setOwnBaselines(list.map(game => Object.assign(game, game.summary)));
}

export async function latestGames(
  db: Db,
  userId: string,
): Promise<CoachGame[]> {
  const {rows} = await db.execute<{list: StoredGame[]}>(sql`
    select ${AS_LIST} from (
      select ${COLUMNS} from ${games} where ${games.userId} = ${userId} and ${COUNTS}
      ${NEWEST_FIRST} limit ${COACHED_GAMES}
    ) game`);
  return toCoachGames(rows[0]?.list);
}

export async function oneGame(
  db: Db,
  userId: string,
  matchId: number,
): Promise<CoachGame | undefined> {
  const {rows} = await db.execute<{list: StoredGame[]}>(sql`
    select ${AS_LIST} from (
      select ${COLUMNS} from ${games} where ${games.userId} = ${userId} and ${games.matchId} = ${matchId}
    ) game`);
  return toCoachGames(rows[0]?.list)[0];
}

/** For each span, in order: its games and the twenty before it. */
export async function gamesAround(
  db: Db,
  spans: readonly Span[],
): Promise<CoachGame[][]> {
  const own = sql`select ${COLUMNS} from ${games} where ${games.userId} = span."userId" and ${COUNTS}`;
  // PostgreSQL knows that ordinality is in order, so it sorts none of these large lists.
  const {rows} = await db.execute<{list: StoredGame[]}>(sql`
    select (
      select ${AS_LIST} from (
        (${own} and ${games.startedAt} >= span.from and ${games.startedAt} < span.until)
        union all
        (${own} and ${games.startedAt} < span.from ${NEWEST_FIRST} limit ${RECENT_GAMES})
      ) game
    ) as list
    from rows from (
      json_to_recordset(${JSON.stringify(spans)}::text::json)
        as ("userId" uuid, "from" timestamptz, until timestamptz)
    ) with ordinality as span
    order by span.ordinality`);
  return rows.map(({list}) => toCoachGames(list));
}
