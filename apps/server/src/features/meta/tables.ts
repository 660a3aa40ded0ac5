import {json, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../../core/database/columns';

/** The last good reply of each thing that is read from the match-data server on a schedule. */
export const cachedReplies = pgTable('feeds', {
  name: text().primaryKey(),
  triedAt: instant().notNull(),
  fetchedAt: instant(),
  data: json(),
});

export interface HeroCount {
  heroId: number;
  /** Herald first. */
  picks: number[];
  wins: number[];
}

/** The last counts seen on each patch: the server itself keeps only a rolling week. */
export const heroSnapshots = pgTable('hero_snapshots', {
  patch: text().primaryKey(),
  counts: json().$type<HeroCount[]>().notNull(),
});
