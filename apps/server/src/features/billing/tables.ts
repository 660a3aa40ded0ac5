import type {BillingPeriod, PaidPlan, StoreName} from '@gma/contract';
import {boolean, index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {instant} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

/** A row ties a store's subscription to one user. It goes with them, which releases the purchase. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<StoreName>().notNull(),
    key: text().notNull(),
    userId: ownerId(),
    plan: text().$type<PaidPlan>().notNull(),
    period: text().$type<BillingPeriod>().notNull(),
    active: boolean().notNull(),
    trial: boolean().notNull(),
    renews: boolean().notNull(),
    /** Another took its place, so it never gives a plan again. */
    replaced: boolean().notNull(),
    expiresAt: instant().notNull(),
    /** When the store was asked for what this row says. */
    readAt: instant().notNull(),
    /** When to ask again. */
    checkAt: instant(),
    /** Only for a limited test purchase: when an app last presented it. */
    testClaimedAt: instant(),
  },
  table => [
    primaryKey({columns: [table.store, table.key]}),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_due').on(table.checkAt),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type SubscriptionId = Pick<SubscriptionRow, 'store' | 'key'>;

/** Store notifications that have been acted on. */
export const storeNotices = pgTable(
  'store_notices',
  {
    store: text().$type<StoreName>().notNull(),
    id: text().notNull(),
    receivedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.store, table.id]}),
    index('store_notices_age').on(table.receivedAt),
  ],
);
