import type {ReviewContent, ReviewStatus} from '@gma/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  json,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import {ownerId} from '../auth/tables';
import {matches} from '../matches/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    matchId: wideId()
      .notNull()
      .references(() => matches.id),
    status: text().$type<ReviewStatus>().notNull(),
    /** Start of the UTC month in whose free quota it holds a place. Null for a subscriber's, a failed one, and a game that does not count. */
    quotaMonth: instant(),
    /** While pending: when it is written at the latest, replay or not. */
    dueAt: instant(),
    waitingForReplay: boolean().notNull(),
    error: text(),
    /** An outdated one can have an older shape: read it through `readReview` or `ownReview`. */
    content: json().$type<ReviewContent>(),
    /** The `ANALYSIS_VERSION` that wrote `content`. Null up to 0.2.0, and once its match has been replaced. */
    analysisVersion: smallint(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('reviews_one_per_game').on(table.userId, table.matchId),
    index('reviews_match').on(table.matchId),
    index('reviews_quota').on(table.userId, table.quotaMonth),
    index('reviews_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;
