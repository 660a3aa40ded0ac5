import type {FocusPlan} from '@gma/analysis';
import {
  boolean,
  date,
  index,
  json,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import {instant} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

/** One row for each user: their open week, its focus, and what the Coach tab shows. */
export const coachings = pgTable(
  'coachings',
  {
    userId: ownerId().primaryKey(),
    /** The Monday of the week that has no report yet. */
    weekStart: date().notNull(),
    /** Where the last report ended, so that no change of time zone drops a game or counts it twice. */
    weekFrom: instant().notNull(),
    /** A clock that is before this has been set back. */
    openedAt: instant().notNull(),
    reportCheckAt: instant().notNull(),
    /** The report is due, but the week's last games may not be in yet. */
    awaitsImport: boolean().notNull().default(false),
    focus: json().$type<FocusPlan>(),
    /** The reply of `GET /coach`, ready to send. Null once something in it has changed. */
    view: text(),
    /** The bracket that `view` was made for. */
    bracket: smallint(),
    hasNewGames: boolean().notNull().default(false),
  },
  table => [index('coachings_report_check').on(table.reportCheckAt)],
);
export type CoachingRow = typeof coachings.$inferSelect;
