import {at} from '@gma/analysis';
import type {Inbox, PushAlert} from '@gma/contract';
import {sayBurstBody} from '@gma/wording';
import {lt} from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import {DAY_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {freshEntries, newestEntries, type Entry} from './entries';
import {isQuietHour} from './prefs';
import {notifications} from './tables';

const KEPT_MS = 90 * DAY_MS;

interface TimedAlert {
  alert: PushAlert;
  createdAt: Date;
  expiresAt: Date;
}

export async function readInbox(ctx: Context, userId: string): Promise<Inbox> {
  const entries = await newestEntries(ctx, userId);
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
  return alertsAmong(await freshEntries(ctx, userIds), ctx.clock.now());
}

export async function dropOldNotifications(ctx: Context): Promise<void> {
  await ctx.db
    .delete(notifications)
    .where(lt(notifications.createdAt, ctx.clock.after(-KEPT_MS)));
}

/** One alert for each burst: its newest. Once that is read, the burst has been seen. */
function alertsAmong(entries: Entry[], now: Date): TimedAlert[] {
  const live = entries.filter(entry => entry.isWanted && entry.expiresAt > now);
  return Object.values(groupBy(live, entry => entry.burstId)).flatMap(burst => {
    const newest = at(burst, 0);
    if (newest.read) {
      return [];
    }
    const {id, kind, userId, burstId, content, quietHoursZone: zone} = newest;
    const others = burst.filter(entry => !entry.read).length - 1;
    return {
      createdAt: newest.createdAt,
      expiresAt: newest.expiresAt,
      alert: {
        ...content,
        body: sayBurstBody(content.body, others),
        id,
        kind,
        userId,
        collapseId: burstId,
        silent: zone !== null && isQuietHour(now, zone),
      },
    };
  });
}
