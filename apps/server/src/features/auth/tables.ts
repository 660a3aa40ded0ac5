import type {Plan} from '@gma/contract';
import {
  boolean,
  index,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  accountId: wideId().notNull().unique('users_account_id_unique'),
  displayName: text().notNull(),
  avatarUrl: text().notNull().default(''),
  bracket: smallint(),
  simulated: boolean().notNull().default(false),
  profileReadAt: instant(),
  plan: text().$type<Plan>().notNull().default('free'),
  trialUsed: boolean().notNull().default(false),
  timeZone: text().notNull().default('UTC'),
  createdAt: instant().notNull(),
  /** They deleted an earlier account, and have not yet asked for their matches again. */
  isImportOnHold: boolean().notNull().default(false),
  /** Free reviews that their deleted account used in `carriedMonth`. */
  carriedReviews: smallint().notNull().default(0),
  carriedMonth: instant(),
});
export type UserRow = typeof users.$inferSelect;

/** The column that makes a row a user's own: it goes when they do. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder type cannot be written briefly
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: instant().notNull(),
    /** Written once a day at most. Null in a session from 0.2.0, until the first sweep. */
    usedAt: instant(),
  },
  table => [
    index('sessions_user').on(table.userId),
    index('sessions_used').on(table.usedAt),
  ],
);

/** They exist before their user does, so they cannot cascade. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  challenge: text().notNull(),
  accountId: wideId().notNull(),
  expiresAt: instant().notNull(),
});

/** All that outlives a deleted account. */
export const deletedPlayers = pgTable('deleted_players', {
  /** A keyed hash of the account ID. */
  playerHash: text().primaryKey(),
  quotaMonth: instant().notNull(),
  reviewsUsed: smallint().notNull(),
  expiresAt: instant().notNull(),
});

/** One row, written at the first start: the key of those hashes. */
export const deletionKey = pgTable('deletion_key', {
  isOnly: boolean().primaryKey().default(true),
  key: text().notNull(),
});
