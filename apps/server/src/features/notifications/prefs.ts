import {
  PREF_OF_KIND,
  type NotificationKind,
  type PushPrefs,
  type PushPrefsChange,
} from '@gma/contract';
import {and, eq, inArray} from 'drizzle-orm';
import moment from 'moment-timezone';
import type {Db} from '../../core/database';
import {lockCaller} from '../auth/userLocks';
import {pushPrefs} from './tables';

const QUIET_FROM_HOUR = 23;
const QUIET_UNTIL_HOUR = 8;

export const DEFAULT_PREFS: PushPrefs = {
  reviewReady: true,
  weeklyReport: true,
  friendFinished: true,
  quietHours: true,
};

export function isQuietHour(now: Date, timeZone: string): boolean {
  const hour = moment.tz(now, timeZone).hour();
  return hour >= QUIET_FROM_HOUR || hour < QUIET_UNTIL_HOUR;
}

export async function prefsOf(db: Db, userId: string): Promise<PushPrefs> {
  const [stored] = await db
    .select()
    .from(pushPrefs)
    .where(eq(pushPrefs.userId, userId));
  return stored ?? DEFAULT_PREFS;
}

export function changePrefs(
  db: Db,
  userId: string,
  change: PushPrefsChange,
): Promise<PushPrefs> {
  return db.transaction(async tx => {
    await lockCaller(tx, userId);
    const row = {...change, userId};
    await tx
      .insert(pushPrefs)
      .values(row)
      .onConflictDoUpdate({target: pushPrefs.userId, set: row});
    return prefsOf(tx, userId);
  });
}

/** The news of those users who have not switched this kind off. */
export async function wantedAmong<News extends {userId: string}>(
  db: Db,
  kind: NotificationKind,
  news: News[],
): Promise<News[]> {
  const userIds = news.map(each => each.userId);
  const rows = await db
    .select({userId: pushPrefs.userId})
    .from(pushPrefs)
    .where(
      and(
        inArray(pushPrefs.userId, userIds),
        eq(pushPrefs[PREF_OF_KIND[kind]], false),
      ),
    );
  const switchedOff = new Set(rows.map(row => row.userId));
  return news.filter(each => !switchedOff.has(each.userId));
}
