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
  },
  table => [index('sessions_user').on(table.userId)],
);

/** They exist before their user does, so they cannot cascade. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  challenge: text().notNull(),
  accountId: wideId().notNull(),
  expiresAt: instant().notNull(),
});
