import type {GameSummary, LobbyFigures, Match} from '@gma/analysis';
import type {Position, Queue, Result} from '@gma/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

/** Each match once, however many users played it. */
export const matches = pgTable(
  'matches',
  {
    id: wideId().primaryKey(),
    endedAt: instant().notNull(),
    isScored: boolean().notNull(),
    hasTimeline: boolean().notNull(),
    /** Everyone whom `data` names. */
    accountIds: wideId().array().notNull(),
    /** By player index. */
    ratings: json().$type<{position: Position; imp: number}[]>().notNull(),
    /** When to look for its timeline next; null once there is one, or no hope of one. */
    replayCheckAt: instant(),
    replayChecks: smallint().notNull().default(0),
    /** Not jsonb: it is only ever read whole, and jsonb refuses some characters of players' names. */
    data: json().$type<Match>().notNull(),
  },
  table => [
    index('matches_accounts').using('gin', table.accountIds),
    index('matches_ended').on(table.endedAt),
    index('matches_replay_check')
      .on(table.replayCheckAt)
      .where(sql`${table.replayCheckAt} is not null`),
  ],
);

/** One user's part in one scored match. */
export const games = pgTable(
  'games',
  {
    userId: ownerId(),
    matchId: wideId()
      .notNull()
      .references(() => matches.id),
    /** Index into the match's players. */
    player: smallint().notNull(),
    startedAt: instant().notNull(),
    durationSec: integer().notNull(),
    queue: text().$type<Queue>().notNull(),
    result: text().$type<Result>().notNull(),
    hero: integer().notNull(),
    position: smallint().$type<Position>().notNull(),
    kills: integer().notNull(),
    deaths: integer().notNull(),
    assists: integer().notNull(),
    gpm: integer().notNull(),
    xpm: integer().notNull(),
    imp: smallint().notNull(),
    /** Kept here so that no comparison with the lobby has to read a whole match. */
    lobby: json().$type<LobbyFigures>(),
    /** Large: leave it out of list reads. Not jsonb, whose numbers cost the database much to write out. */
    summary: json().$type<GameSummary>().notNull(),
  },
  table => [
    primaryKey({name: 'games_key', columns: [table.userId, table.matchId]}),
    index('games_in_order').on(table.userId, table.startedAt, table.matchId),
    index('games_match').on(table.matchId),
  ],
);
export type GameRow = typeof games.$inferInsert;
