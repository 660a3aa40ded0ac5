import {boolean, index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {ownerId} from '../auth/tables';

/** One user follows another. The row goes when either of them does. */
export const follows = pgTable(
  'follows',
  {
    userId: ownerId(),
    friendId: ownerId(),
    notify: boolean().notNull().default(true),
  },
  table => [
    primaryKey({name: 'follows_key', columns: [table.userId, table.friendId]}),
    index('follows_friend').on(table.friendId),
  ],
);
