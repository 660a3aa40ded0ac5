import {pgTable, primaryKey, smallint, text} from 'drizzle-orm/pg-core';
import {wideId} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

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
