import type {Benchmarks} from '@gma/analysis';
import {json, pgTable, primaryKey, smallint, text} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

/** A row for each set of fitted tables, so that a release with new ones starts from them. */
export const benchmarks = pgTable('benchmarks', {
  /** The hash of the fitted tables that `data` grew from. */
  fit: text().primaryKey(),
  dueAt: instant().notNull(),
  /** Null until a match has been learnt from. */
  data: json().$type<Benchmarks>(),
});

/** The matches that a row of `benchmarks` has seen. They outlast the match, which can be imported again. */
export const learntMatches = pgTable(
  'learnt_matches',
  {fit: text().notNull(), matchId: wideId().notNull()},
  table => [
    primaryKey({
      name: 'learnt_matches_key',
      columns: [table.fit, table.matchId],
    }),
  ],
);

/** A reply of `GET /stats`, ready to send. It goes when the user's games change. */
export const statsViews = pgTable(
  'stats_views',
  {
    userId: ownerId(),
    windowGames: smallint().notNull(),
    /** The bracket and the benchmarks that it compares with. With any others it is made again. */
    peers: text().notNull(),
    view: text().notNull(),
  },
  table => [
    primaryKey({
      name: 'stats_views_key',
      columns: [table.userId, table.windowGames],
    }),
  ],
);
