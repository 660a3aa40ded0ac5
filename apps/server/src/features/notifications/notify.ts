import {randomUUID} from 'node:crypto';
import type {NotificationKind} from '@gma/contract';
import {and, between, eq, gt, inArray, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {planDeliveries} from './deliveries';
import {announceInboxes} from './openApps';
import {wantedAmong} from './prefs';
import {notifications, type Content} from './tables';

/** Notifications of one kind that follow an unread one this soon share its alert. */
const BURST_MS = 5 * MINUTE_MS;
/** A statement takes at most 65,535 values. */
export const ROWS_AT_ONCE = 1000;

interface News {
  userId: string;
  cause: string;
  content: Content | null;
  expiresAt: Date;
}

/**
 * Stores one notification for each user who wants this kind, and starts its delivery, all in the transaction
 * of its cause. Returns every such user's notification, also where an earlier call had stored it.
 */
export async function notify(
  ctx: Context,
  tx: Tx,
  kind: NotificationKind,
  news: News[],
): Promise<{id: string; userId: string}[]> {
  const stored = [];
  for (const some of chunk(news, ROWS_AT_ONCE)) {
    const wanted = await wantedAmong(tx, kind, some);
    if (wanted.length > 0) {
      stored.push(...(await store(ctx, tx, kind, wanted)));
    }
  }
  return stored;
}

/** Brings a notification up to date with its cause, where there is one. It keeps its ID, so it alerts nobody again. */
export async function reword(
  ctx: Context,
  tx: Tx,
  kind: NotificationKind,
  {userId, cause, content}: Omit<News, 'expiresAt'>,
): Promise<void> {
  const changed = await tx
    .update(notifications)
    .set({content})
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.kind, kind),
        eq(notifications.cause, cause),
      ),
    )
    .returning({userId: notifications.userId});
  await announceInboxes(
    ctx,
    tx,
    changed.map(row => row.userId),
  );
}

async function store(
  ctx: Context,
  tx: Tx,
  kind: NotificationKind,
  news: News[],
): Promise<{id: string; userId: string}[]> {
  const createdAt = ctx.clock.now();
  const userIds = news.map(each => each.userId);
  const bursts = await openBursts(ctx, tx, userIds, kind);
  const rows = news.map(each => {
    const id = randomUUID();
    const burstId = bursts.get(each.userId) ?? id;
    return {...each, id, kind, burstId, createdAt};
  });
  const stored = await tx
    .insert(notifications)
    .values(rows)
    // An update that changes nothing, so that the earlier row is returned.
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.kind, notifications.cause],
      set: {cause: sql`excluded.cause`},
    })
    .returning({id: notifications.id, userId: notifications.userId});
  const storedIds = new Set(stored.map(row => row.id));
  await planDeliveries(
    ctx,
    tx,
    rows.filter(row => storedIds.has(row.id)),
  );
  await announceInboxes(ctx, tx, userIds);
  return stored;
}

/** By user. */
async function openBursts(
  {clock}: Context,
  tx: Tx,
  userIds: string[],
  kind: NotificationKind,
): Promise<Map<string, string>> {
  const firsts = await tx
    .select({userId: notifications.userId, id: notifications.id})
    .from(notifications)
    .where(
      and(
        inArray(notifications.userId, userIds),
        eq(notifications.kind, kind),
        eq(notifications.burstId, notifications.id),
        eq(notifications.read, false),
        between(notifications.createdAt, clock.after(-BURST_MS), clock.now()),
        gt(notifications.expiresAt, clock.now()),
      ),
    );
  return new Map(firsts.map(({userId, id}) => [userId, id]));
}
