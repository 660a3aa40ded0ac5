import type {FollowedGame} from '@gma/analysis';
import type {LiveChoices, LiveSession} from '@gma/contract';
import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

export const liveSessions = pgTable(
  'live_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId().unique('live_sessions_user_unique'),
    pairCode: text().notNull(),
    /** Null once the code is used. */
    codeExpiresAt: instant(),
    /** Of the paired companion's token. */
    tokenHash: text().unique('live_sessions_token_hash_unique'),
    state: text().$type<LiveSession['state']>().notNull(),
    /** Trails the feed by a few seconds while nothing but the clock changes. */
    lastEventAt: instant(),
    /** Counts the games, so that a phone can tell one from the next. */
    gameNumber: integer().notNull().default(0),
    /** The latest game. It outlasts a visit to the menu, as a player can reconnect. */
    game: json().$type<FollowedGame>(),
    choices: json().$type<LiveChoices>().notNull(),
  },
  table => [
    uniqueIndex('live_sessions_open_code')
      .on(table.pairCode)
      .where(sql`${table.codeExpiresAt} is not null`),
  ],
);
export type LiveSessionRow = typeof liveSessions.$inferSelect;

/** The match that a user has just played, until it is imported. */
export const awaitedMatches = pgTable(
  'awaited_matches',
  {
    userId: ownerId().primaryKey(),
    matchId: wideId().notNull(),
    checks: smallint('looks').notNull(),
    nextCheckAt: instant('next_look_at').notNull(),
  },
  table => [index('awaited_matches_due').on(table.nextCheckAt)],
);

/** Wrong pair codes in one period: by the hash of an address, and in all. */
export const pairGuesses = pgTable(
  'pair_guesses',
  {
    guesser: text().notNull(),
    period: integer().notNull(),
    count: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'pair_guesses_key',
      columns: [table.guesser, table.period],
    }),
  ],
);
