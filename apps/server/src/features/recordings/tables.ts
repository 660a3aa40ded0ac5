import type {Recording} from '@gma/contract';
import {json, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

/** What one user's own game showed them. It usually arrives before its match, so it refers to none. */
export const recordings = pgTable(
  'recordings',
  {
    userId: ownerId(),
    matchId: wideId().notNull(),
    data: json().$type<Recording>().notNull(),
    receivedAt: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'recordings_key',
      columns: [table.userId, table.matchId],
    }),
  ],
);
