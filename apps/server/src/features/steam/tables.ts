import {pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../../core/database/columns';

/** Hashes of the states and nonces that have signed someone in, kept until they would be refused as old. */
export const spentSignIns = pgTable('spent_sign_ins', {
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
