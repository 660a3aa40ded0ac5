import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import type {HistoryEntry, Population} from '../../core/matchSource';
import type {Spending} from '../../core/upstream';
import {ownerId} from '../auth/tables';

/** One row for each user whose import has started. A check is one reading of the newest page of their history. */
export const imports = pgTable(
  'imports',
  {
    userId: ownerId().primaryKey(),
    /** A check is running while more were asked for than are done. */
    checksAsked: integer('looks_asked').notNull().default(1),
    checksDone: integer('looks_done').notNull().default(0),
    /** Start of the last complete check. Null before the first, and while the profile is private. */
    checkedAt: instant('looked_at'),
    nextPollAt: instant('next_look_at').notNull(),
    isPrivate: boolean().notNull().default(false),
    sourceDown: boolean().notNull().default(false),
    imported: integer().notNull().default(0),
    /** Games that the running check has yet to store. */
    remaining: integer().notNull().default(0),
    revision: text(),
    backfillCursor: text(),
    /** When to restart a backfill that has stopped. Null when there is none. */
    backfillAt: instant(),
    isBackfillResting: boolean().notNull().default(false),
  },
  table => [
    index('imports_next_look').on(table.nextPollAt),
    index('imports_backfill')
      .on(table.backfillAt)
      .where(sql`${table.backfillAt} is not null`),
  ],
);
export type ImportRow = typeof imports.$inferSelect;

/** Games that a history lists but the source did not deliver. */
export const setAsideGames = pgTable(
  'set_aside_games',
  {
    userId: ownerId(),
    matchId: wideId().notNull(),
    entry: jsonb().$type<HistoryEntry>().notNull(),
    stage: text().$type<'first' | 'backfill' | 'poll'>().notNull(),
    /** The call failed. Otherwise the source answered, without a game to store. */
    hasFailed: boolean().notNull(),
    /** The source has the game, but it cannot be coached. Only such a game is ever given up. */
    isUnusable: boolean().notNull().default(false),
    tries: integer().notNull(),
    /** Null once it is given up. */
    retryAt: instant(),
  },
  table => [
    primaryKey({
      name: 'set_aside_games_key',
      columns: [table.userId, table.matchId],
    }),
    index('set_aside_games_retry').on(table.retryAt),
  ],
);

/** One row, once Steam's stream of all matches is followed. */
export const matchStreamCursor = pgTable('feed_cursor', {
  isOnly: boolean().primaryKey().default(true),
  position: wideId(),
  pages: wideId().notNull().default(0),
  readAt: instant().notNull(),
});

/** One row, written at the first start. */
export const databaseClaim = pgTable('database_claim', {
  population: text().$type<Population>().primaryKey(),
});

/** One row for each upstream's budget, and one for each counter of players' shares in it. */
export const upstreamSpending = pgTable('upstream_spending', {
  upstream: text().primaryKey(),
  spending: jsonb().$type<Spending>().notNull(),
});
