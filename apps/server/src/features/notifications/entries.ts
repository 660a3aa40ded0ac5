import {INBOX_SIZE, PREF_OF_KIND, type Result} from '@gma/contract';
import {and, desc, eq, gt, inArray, sql, type SQL} from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import {users} from '../auth/tables';
import {follows} from '../friends/tables';
import {imports} from '../import/tables';
import {games} from '../matches/tables';
import {DEFAULT_PREFS} from './prefs';
import {
  mentions,
  notifications,
  pushPrefs,
  type Content,
  type NotificationRow,
} from './tables';
import {friendContent, type FriendLine} from './content';

/** A notification as things stand now, not as they stood when it was written. */
export interface Entry extends NotificationRow {
  content: Content;
  isWanted: boolean;
  /** Null for a user who keeps no quiet hours. */
  quietHoursZone: string | null;
}

/** The inbox, newest first. */
export function newestEntries(ctx: Context, userId: string): Promise<Entry[]> {
  const newest = ctx.db
    .select({id: notifications.id})
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.place))
    .limit(INBOX_SIZE);
  return entriesWhere(ctx.db, inArray(notifications.id, newest));
}

/** Those that have not expired, newest first. */
export function freshEntries(
  {db, clock}: Context,
  userIds: string[],
): Promise<Entry[]> {
  return entriesWhere(
    db,
    and(
      inArray(notifications.userId, userIds),
      gt(notifications.expiresAt, clock.now()),
    ),
  );
}

async function entriesWhere(
  db: Db,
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
    const lines = friendLines[row.id];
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
      quietHoursZone: prefs.quietHours ? timeZone : null,
    };
  });
}

/** By notification. A friend is left out for as long as their match data is private. */
async function friendLinesOf(
  db: Db,
  notificationIds: string[],
): Promise<Record<string, (FriendLine & {notify: boolean})[]>> {
  if (notificationIds.length === 0) {
    return {};
  }
  const lines = await db
    .select({
      notificationId: mentions.notificationId,
      highlight: mentions.highlight,
      notify: follows.notify,
      name: users.displayName,
      accountId: users.accountId,
      matchId: games.matchId,
      hero: games.hero,
      // A game without a result is never announced.
      result: sql<Result>`${games.result}`,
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
    .innerJoin(imports, eq(imports.userId, users.id))
    .where(
      and(
        inArray(mentions.notificationId, notificationIds),
        eq(imports.isPrivate, false),
      ),
    )
    .orderBy(games.player);
  return groupBy(lines, line => line.notificationId);
}
