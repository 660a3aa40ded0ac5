import {and, eq, gte, inArray, lte, sql} from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {isDue, type Job} from '../../core/jobs';
import {durations} from '../../core/metrics';
import {push} from './devices';
import {alertsFor} from './inbox';
import {deliveries, devices} from './tables';

/** A round is one job with its quick retries. The waits between rounds double from the first to the longest. */
const MAX_ROUNDS = 12;
const FIRST_WAIT_MS = 30 * SECOND_MS;
const LONGEST_WAIT_MS = HOUR_MS;
/** APNs's clock and ours can differ by this much. */
const CLOCK_SLACK_MS = MINUTE_MS;

const delays = durations(
  'gma_notification_delay_seconds',
  'From storing a notification until APNs accepts its alert',
  ['kind'],
);

/** Sends a burst's newest state to one device. The row stays until that has worked, so a crash loses nothing. */
export const deliver: Job<{deliveryId: string}> = {
  name: 'notifications.deliver',
  concurrency: 16,
  key: ({deliveryId}) => deliveryId,
  async run(ctx, {deliveryId}) {
    const {db, clock, log} = ctx;
    const {gateway} = push(ctx);
    const isThis = eq(deliveries.id, deliveryId);
    const [found] = await db
      .select({delivery: deliveries, device: devices})
      .from(deliveries)
      .innerJoin(devices, eq(devices.id, deliveries.deviceId))
      .where(isThis);
    if (!found || !gateway) {
      return;
    }
    const {delivery, device} = found;
    const due = (await alertsFor(ctx, [device.userId])).find(
      ({alert}) => alert.collapseId === delivery.burstId,
    );
    const outcome =
      due &&
      (await gateway.send({
        deviceToken: device.token,
        alert: {...due.alert, silent: due.alert.silent || delivery.isUpdate},
        lifeMs: due.expiresAt.getTime() - clock.now().getTime(),
      }));

    if (due && outcome?.type === 'sent' && !delivery.isUpdate) {
      const delayMs = clock.now().getTime() - due.createdAt.getTime();
      delays(ctx).observe({kind: due.alert.kind}, delayMs / SECOND_MS);
    }
    if (outcome?.type === 'refused') {
      log.warn({reason: outcome.reason}, 'APNs refused a notification');
    } else if (outcome?.type === 'deadToken') {
      await dropToken(ctx, device.token, outcome.since);
    } else {
      const settled = await db
        .delete(deliveries)
        .where(and(isThis, eq(deliveries.revision, delivery.revision)))
        .returning({id: deliveries.id});
      if (outcome && settled.length === 0) {
        await db.update(deliveries).set({isUpdate: true}).where(isThis);
      }
    }
  },
};

/** A burst's first notification goes out at once. The rest wait for a sweep, and go as one silent update. */
export async function planDeliveries(
  ctx: Context,
  tx: Tx,
  added: {id: string; userId: string; burstId: string}[],
): Promise<void> {
  if (!push(ctx).gateway) {
    return;
  }
  const phones = await tx
    .select({id: devices.id, userId: devices.userId})
    .from(devices)
    .where(
      inArray(
        devices.userId,
        added.map(each => each.userId),
      ),
    )
    .for('key share');
  const phonesOf = groupBy(phones, phone => phone.userId);
  const rows = added.flatMap(({id, userId, burstId}) =>
    (phonesOf[userId] ?? []).map(phone => ({
      deviceId: phone.id,
      burstId,
      isUpdate: burstId !== id,
      dueAt: ctx.clock.after(FIRST_WAIT_MS),
    })),
  );
  if (rows.length === 0) {
    return;
  }
  const planned = await tx
    .insert(deliveries)
    .values(rows)
    .onConflictDoUpdate({
      target: [deliveries.deviceId, deliveries.burstId],
      set: {revision: sql`${deliveries.revision} + 1`},
    })
    .returning();
  await ctx.jobs.enqueue(
    tx,
    deliver,
    planned
      .filter(row => !row.isUpdate && row.revision === 0)
      .map(row => ({deliveryId: row.id})),
  );
}

export async function startDueDeliveries(ctx: Context): Promise<void> {
  const isWaiting = isDue(deliveries.dueAt, ctx.clock, LONGEST_WAIT_MS);
  const waitMs = sql`least(${FIRST_WAIT_MS} * power(2, ${deliveries.rounds} + 1), ${LONGEST_WAIT_MS})`;
  await ctx.db
    .delete(deliveries)
    .where(and(isWaiting, gte(deliveries.rounds, MAX_ROUNDS)));
  await ctx.db.transaction(async tx => {
    const unclaimed = tx
      .select({id: deliveries.id})
      .from(deliveries)
      .where(isWaiting)
      .for('no key update', {skipLocked: true});
    const started = await tx
      .update(deliveries)
      .set({
        rounds: sql`${deliveries.rounds} + 1`,
        dueAt: sql`${ctx.clock.now().toISOString()}::timestamptz + ${waitMs} * interval '1 millisecond'`,
      })
      .where(inArray(deliveries.id, unclaimed))
      .returning({deliveryId: deliveries.id});
    await ctx.jobs.enqueue(tx, deliver, started);
  });
}

/** A token that was registered again after it died is alive. */
async function dropToken(
  {db}: Context,
  token: string,
  deadSince: Date | null,
): Promise<void> {
  await db
    .delete(devices)
    .where(
      and(
        eq(devices.token, token),
        deadSince
          ? lte(
              devices.registeredAt,
              new Date(deadSince.getTime() + CLOCK_SLACK_MS),
            )
          : undefined,
      ),
    );
}
