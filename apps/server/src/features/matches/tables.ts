import type {
  Benchmarks,
  FirstFormatMatch,
  GameSummary,
  LobbyFigures,
} from '@gma/analysis';
import type {GameKind, Position, Queue, Result} from '@gma/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  customType,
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

const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** Each match once, however many users played it. */
export const matches = pgTable(
  'matches',
  {
    id: wideId().primaryKey(),
    endedAt: instant().notNull(),
    isScored: boolean().notNull(),
    hasTimeline: boolean().notNull(),
    /** Everyone whom the match names. */
    accountIds: wideId().array().notNull(),
    /** By player index. */
    ratings: json().$type<{position: Position; imp: number}[]>().notNull(),
    /** When to look for its timeline next; null once there is one, or no hope of one. */
    replayCheckAt: instant(),
    replayChecks: smallint().notNull().default(0),
    /** Read it as `STORED_MATCH`, and write it with `columnsOf`. */
    packed: bytes(),
    /** How releases up to 0.2.0 stored it. Converting every row at once would hold up an upgrade for hours. */
    json: json('data').$type<FirstFormatMatch>(),
    /** The `ANALYSIS_VERSION` of `ratings`. */
    analysisVersion: smallint().notNull().default(1),
    /** The newest `MATCH_FORMAT` for which its source was asked, whether or not the source still had it. */
    fetchedFormat: smallint().notNull().default(1),
    /** Set when fetching it again has failed. */
    refetchAfter: instant(),
  },
  table => [
    index('matches_accounts').using('gin', table.accountIds),
    index('matches_ended').on(table.endedAt),
    index('matches_by_format').on(table.fetchedFormat, table.endedAt),
    index('matches_replay_check')
      .on(table.replayCheckAt)
      .where(sql`${table.replayCheckAt} is not null`),
  ],
);

/** One user's part in one match. */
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
    kind: text().$type<GameKind>().notNull().default('normal'),
    /** Null for a game that was not scored. */
    result: text().$type<Result>(),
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
    /** The `ANALYSIS_VERSION` of `kind`, `position`, `imp`, `lobby` and `summary`. */
    analysisVersion: smallint().notNull().default(1),
  },
  table => [
    primaryKey({name: 'games_key', columns: [table.userId, table.matchId]}),
    index('games_in_order').on(table.userId, table.startedAt, table.matchId),
    index('games_by_version').on(table.analysisVersion, table.startedAt),
    index('games_match').on(table.matchId),
  ],
);
export type GameRow = typeof games.$inferSelect;

/** A row for each set of fitted tables, so that a release with new ones starts from them. */
export const benchmarks = pgTable('benchmarks', {
  /** The hash of the fitted tables that `data` grew from. */
  fit: text().primaryKey(),
  dueAt: instant().notNull(),
  /** Null until a match has been learnt from. */
  data: json().$type<Benchmarks>(),
});
