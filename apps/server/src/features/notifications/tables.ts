import type {Highlight} from '@gma/analysis';
import type {NotificationKind, NotificationTarget} from '@gma/contract';
import {
  bigserial,
  boolean,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, wideId} from '../../core/database/columns';
import {ownerId, sessions} from '../auth/tables';
import {follows} from '../friends/tables';

export interface Content {
  title: string;
  body: string;
  target: NotificationTarget;
}

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    /** The order of arrival, which the clock cannot be trusted to give. */
    place: bigserial({mode: 'number'}),
    userId: ownerId(),
    kind: text().$type<NotificationKind>().notNull(),
    /** Names the cause, such as a review's ID, so that no cause is told twice. */
    cause: text().notNull(),
    /** The ID of its burst's first notification, which may be its own. */
    burstId: uuid().notNull(),
    /** Null for a friend's game. That is worded when read, so nobody's name is stored in another's inbox. */
    content: json().$type<Content>(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** After this it stays in the inbox, but interrupts nobody. */
    expiresAt: instant().notNull(),
  },
  table => [
    unique('notifications_one_per_cause').on(
      table.userId,
      table.kind,
      table.cause,
    ),
    index('notifications_in_order').on(table.userId, table.place),
    index('notifications_fresh').on(table.userId, table.expiresAt),
    index('notifications_age').on(table.createdAt),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

/** A friend whom a notification names. The row goes with the follow, and so with either user. */
export const mentions = pgTable(
  'mentions',
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, {onDelete: 'cascade'}),
    userId: ownerId(),
    friendId: uuid().notNull(),
    matchId: wideId().notNull(),
    /** Null for an unremarkable game. */
    highlight: json().$type<Highlight>(),
  },
  table => [
    primaryKey({
      name: 'mentions_key',
      columns: [table.notificationId, table.friendId],
    }),
    foreignKey({
      name: 'mentions_follow',
      columns: [table.userId, table.friendId],
      foreignColumns: [follows.userId, follows.friendId],
    }).onDelete('cascade'),
    index('mentions_friend').on(table.friendId),
    index('mentions_user').on(table.userId, table.friendId),
  ],
);

/** A user without a row has everything switched on. */
export const pushPrefs = pgTable('push_prefs', {
  userId: ownerId().primaryKey(),
  reviewReady: boolean().notNull().default(true),
  weeklyReport: boolean().notNull().default(true),
  friendFinished: boolean().notNull().default(true),
  quietHours: boolean().notNull().default(true),
});

/** An iPhone's APNs token. It ends with the session that registered it. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    sessionId: uuid()
      .notNull()
      .unique('devices_one_per_session')
      .references(() => sessions.id, {onDelete: 'cascade'}),
    token: text().notNull().unique('devices_token_unique'),
    registeredAt: instant().notNull(),
  },
  table => [index('devices_user').on(table.userId)],
);

/** A burst whose newest state one device has yet to get. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, {onDelete: 'cascade'}),
    burstId: uuid().notNull(),
    /** Rises when the burst grows, so that a send in flight does not settle what it lacked. */
    revision: integer().notNull().default(0),
    /** The device has had an earlier state, which this one replaces without a sound. */
    isUpdate: boolean().notNull(),
    rounds: smallint().notNull().default(0),
    dueAt: instant().notNull(),
  },
  table => [
    unique('deliveries_one_per_burst').on(table.deviceId, table.burstId),
    index('deliveries_due').on(table.dueAt),
  ],
);
