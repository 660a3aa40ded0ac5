import type {FocusPlan} from '@gma/analysis';
import type {NextFocus, WeekInReview} from '@gma/contract';
import {and, gt, lte, or, sql, type SQL} from 'drizzle-orm';
import {boolean, date, json, pgTable, unique, uuid} from 'drizzle-orm/pg-core';
import {DAY_MS} from '../../core/clock';
import {instant} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    weekStart: date().notNull(),
    /** It covers the games that began from the first of these and before the second. */
    weekFrom: instant().notNull(),
    weekUntil: instant().notNull(),
    /** Built at the first import, for a week before the player signed up. */
    isFromHistory: boolean().notNull().default(false),
    /** The focus that the week was played under. */
    focus: json().$type<FocusPlan>(),
    content: json().$type<WeekInReview>().notNull(),
    nextFocus: json().$type<NextFocus>(),
  },
  table => [unique('reports_one_per_week').on(table.userId, table.weekStart)],
);
export type ReportRow = typeof reports.$inferSelect;

/** The reports whose week holds any of these times. */
export function coversSome(times: Date[]): SQL | undefined {
  return or(
    ...times.map(time =>
      and(lte(reports.weekFrom, time), gt(reports.weekUntil, time)),
    ),
  );
}

/** The reports whose focus was still on screen at any of these times, on the Monday after their week. */
export function handsOverAfterSome(times: Date[]): SQL | undefined {
  return or(
    ...times.map(time =>
      and(
        lte(reports.weekUntil, time),
        gt(reports.weekUntil, new Date(Number(time) - DAY_MS)),
        sql`(${reports.focus} ->> 'until')::bigint > ${Number(time)}`,
      ),
    ),
  );
}
