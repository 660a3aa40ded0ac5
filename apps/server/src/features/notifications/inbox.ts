import {
  INBOX_SIZE,
  PREF_OF_KIND,
  type Inbox,
  type PushAlert,
} from '@gma/contract';
import {and, desc, eq, gt, inArray, lt, type SQL} from 'drizzle-orm';
import {DAY_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import {users} from '../auth/tables';
import {follows} from '../friends/tables';
import {games} from '../matches/tables';
import {DEFAULT_PREFS, isQuietHour} from './prefs';
import {
  mentions,
  notifications,
  pushPrefs,
  type Content,
  type NotificationRow,
} from './tables';
import {burstBody, friendContent, type FriendLine} from './wording';

const KEPT_MS = 90 * DAY_MS;

/** A notification as things stand now, not as they stood when it was written. */
interface Entry extends NotificationRow {
  content: Content;
  isWanted: boolean;
  isQuiet: boolean;
}

export interface TimedAlert {
  alert: PushAlert;
  createdAt: Date;
  expiresAt: Date;
}

export async function readInbox(ctx: Context, userId: string): Promise<Inbox> {
  const newest = ctx.db
    .select({id: notifications.id})
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.place))
    .limit(INBOX_SIZE);
  const entries = await entriesWhere(ctx, inArray(notifications.id, newest));
  return {
    notifications: entries.map(({id, kind, content, read, createdAt}) => ({
      ...content,
      id,
      kind,
      read,
      createdAt: createdAt.toISOString(),
    })),
    unread: entries.filter(entry => !entry.read).length,
    alerts: alertsAmong(entries, ctx.clock.now()).map(timed => timed.alert),
  };
}

/** What may interrupt these users now. Every channel asks at the moment that it sends. */
export async function alertsFor(
  ctx: Context,
  userIds: string[],
): Promise<TimedAlert[]> {
  const now = ctx.clock.now();
  const isFresh = and(
    inArray(notifications.userId, userIds),
    gt(notifications.expiresAt, now),
  );
  return alertsAmong(await entriesWhere(ctx, isFresh), now);
}

export async function dropOldNotifications(ctx: Context): Promise<void> {
  await ctx.db
    .delete(notifications)
    .where(lt(notifications.createdAt, ctx.clock.after(-KEPT_MS)));
}

/** One alert for each burst: its newest. Once that is read, the burst has been seen. */
function alertsAmong(entries: Entry[], now: Date): TimedAlert[] {
  const live = entries.filter(entry => entry.isWanted && entry.expiresAt > now);
  return [...grouped(live, entry => entry.burstId).values()]
    .filter(([newest]) => !newest.read)
    .map(([{id, kind, userId, burstId, content, ...newest}, ...older]) => ({
      createdAt: newest.createdAt,
      expiresAt: newest.expiresAt,
      alert: {
        ...content,
        body: burstBody(content.body, older.filter(each => !each.read).length),
        id,
        kind,
        userId,
        collapseId: burstId,
        silent: newest.isQuiet,
      },
    }));
}

async function entriesWhere(
  {db, clock}: Context,
  condition: SQL | undefined,
): Promise<Entry[]> {
  const rows = await db
    .select({row: notifications, timeZone: users.timeZone, prefs: pushPrefs})
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(pushPrefs, eq(pushPrefs.userId, notifications.userId))
    .where(condition)
    .orderBy(desc(notifications.place));
  const friendLines = await friendLinesOf(
    db,
    rows.filter(({row}) => !row.content).map(({row}) => row.id),
  );
  return rows.flatMap(({row, timeZone, prefs: stored}) => {
    const prefs = stored ?? DEFAULT_PREFS;
    const lines = friendLines.get(row.id);
    const content = lines ? friendContent(lines) : row.content;
    if (!content) {
      return [];
    }
    return {
      ...row,
      content,
      isWanted:
        prefs[PREF_OF_KIND[row.kind]] &&
        (lines?.some(line => line.notify) ?? true),
      isQuiet: prefs.quietHours && isQuietHour(clock.now(), timeZone),
    };
  });
}

async function friendLinesOf(
  db: Db,
  notificationIds: string[],
): Promise<Map<string, Some<FriendLine & {notify: boolean}>>> {
  if (notificationIds.length === 0) {
    return new Map();
  }
  const lines = await db
    .select({
      notificationId: mentions.notificationId,
      notify: follows.notify,
      name: users.displayName,
      accountId: users.accountId,
      matchId: games.matchId,
      hero: games.hero,
      result: games.result,
      kills: games.kills,
      deaths: games.deaths,
      assists: games.assists,
    })
    .from(mentions)
    .innerJoin(
      follows,
      and(
        eq(follows.userId, mentions.userId),
        eq(follows.friendId, mentions.friendId),
      ),
    )
    .innerJoin(users, eq(users.id, mentions.friendId))
    .innerJoin(
      games,
      and(eq(games.userId, users.id), eq(games.matchId, mentions.matchId)),
    )
    .where(inArray(mentions.notificationId, notificationIds))
    .orderBy(games.player);
  return grouped(lines, line => line.notificationId);
}

type Some<Item> = [Item, ...Item[]];

function grouped<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, Some<Item>> {
  const groups = new Map<string, Some<Item>>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) {
      group.push(item);
    } else {
      groups.set(keyOf(item), [item]);
    }
  }
  return groups;
}
