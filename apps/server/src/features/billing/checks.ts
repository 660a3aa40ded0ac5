import {and, eq, gt, min} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {isDue, type Job, type Sweep} from '../../core/jobs';
import {storesOf} from '../../core/stores';
import {recordStoreAnswer, recordStoreOutage} from './subscriptions';
import {subscriptions, type SubscriptionId} from './tables';
import {ROUTINE_CHECK_MS} from './expiry';

const alarmOf = perServer((): {timer?: NodeJS.Timeout} => ({}));

export const checkSubscription: Job<SubscriptionId> = {
  name: 'billing.check',
  concurrency: 4,
  key: ({store, key}) => `${store}:${key}`,
  async run(ctx, id) {
    const readAt = ctx.clock.now();
    const state = await (
      await storesOf(ctx)
    )
      .get(id.store)
      ?.read(id.key)
      .catch(err => ctx.log.warn({err}, 'Could not check a subscription'));
    await (state
      ? recordStoreAnswer(ctx, {...id, state, readAt})
      : recordStoreOutage(ctx, id));
    await setAlarm(ctx);
  },
};

export const startDueChecks: Sweep = async ctx => {
  // The alarm first, so that nothing falls due unseen between the two.
  await setAlarm(ctx);
  const due = await ctx.db
    .select({store: subscriptions.store, key: subscriptions.key})
    .from(subscriptions)
    .where(isDue(subscriptions.checkAt, ctx.clock, ROUTINE_CHECK_MS));
  await ctx.jobs.enqueue(ctx.db, checkSubscription, due);
};

/** Sweeps are a minute apart. This runs one more at the moment when the next plan is due. */
export async function setAlarm(ctx: Context): Promise<void> {
  const [next] = await ctx.db
    .select({at: min(subscriptions.checkAt)})
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.active, true),
        gt(subscriptions.checkAt, ctx.clock.now()),
      ),
    );
  clearAlarm(ctx);
  if (next?.at && !ctx.closing.aborted) {
    alarmOf(ctx).timer = setTimeout(
      () =>
        startDueChecks(ctx).catch(err =>
          ctx.log.warn({err}, 'Could not start subscription checks'),
        ),
      Math.min(next.at.getTime() - ctx.clock.now().getTime(), ROUTINE_CHECK_MS),
    );
  }
}

export function clearAlarm(ctx: Context): void {
  clearTimeout(alarmOf(ctx).timer);
}
