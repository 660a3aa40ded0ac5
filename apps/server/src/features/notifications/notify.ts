import {randomUUID} from 'node:crypto';
import type {NotificationKind} from '@gma/contract';
import {and, between, eq, gt, inArray} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {planDeliveries} from './deliveries';
import {announceInboxes} from './openApps';
import {wanting} from './prefs';
import {notifications, type Content} from './tables';

/** Notifications of one kind that follow an unread one this soon share its alert. */
const BURST_MS = 5 * MINUTE_MS;
/** A statement takes at most 65,535 values, and a bus message 8,000 bytes. */
const USERS_AT_ONCE = 150;

interface News {
  kind: NotificationKind;
  cause: string;
  content: Content | null;
  expiresAt: Date;
}

/**
 * Stores one piece of news for each user who wants it, and starts its delivery, all in the transaction
 * of its cause. Returns every such user's notification, also where an earlier call had stored it.
 */
export async function notify(
  ctx: Context,
  tx: Tx,
  userIds: string[],
  news: News,
): Promise<{id: string; userId: string}[]> {
  const stored = [];
  for (const some of inBatches(userIds)) {
    const wanters = await wanting(tx, news.kind, some);
    if (wanters.length > 0) {
      stored.push(...(await store(ctx, tx, wanters, news)));
    }
  }
  return stored;
}

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({length: Math.ceil(items.length / USERS_AT_ONCE)}, (_, n) =>
    items.slice(n * USERS_AT_ONCE, (n + 1) * USERS_AT_ONCE),
  );
}

async function store(
  ctx: Context,
  tx: Tx,
  userIds: string[],
  news: News,
): Promise<{id: string; userId: string}[]> {
  const createdAt = ctx.clock.now();
  const bursts = await openBursts(ctx, tx, userIds, news.kind);
  const rows = userIds.map(userId => {
    const id = randomUUID();
    return {...news, id, userId, burstId: bursts.get(userId) ?? id, createdAt};
  });
  const stored = await tx
    .insert(notifications)
    .values(rows)
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.kind, notifications.cause],
      set: {cause: news.cause},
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
