import {Plan, type Entitlement} from '@gma/contract';
import {and, desc, eq} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Db, Tx} from '../../core/database';
import {signedOut} from '../../core/http';
import {storesOf} from '../../core/stores';
import {users} from '../auth/tables';
import {legalLinksOf} from './legalLinks';
import {subscriptions, type SubscriptionRow} from './tables';

/** The active subscription with the highest plan, or else the last that ended. */
async function leadingSubscription(
  db: Db,
  userId: string,
): Promise<SubscriptionRow | undefined> {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(
      and(eq(subscriptions.userId, userId), eq(subscriptions.replaced, false)),
    )
    .orderBy(desc(subscriptions.expiresAt));
  const rank = (row: SubscriptionRow): number =>
    Plan.options.indexOf(planFrom(row));
  return rows.sort((a, b) => rank(b) - rank(a))[0];
}

function planFrom(row: SubscriptionRow | undefined): Plan {
  return row?.active ? row.plan : 'free';
}

/** Writes the plan that every other feature reads. The user must be locked. */
export async function grantPlan(tx: Tx, userId: string): Promise<void> {
  const plan = planFrom(await leadingSubscription(tx, userId));
  await tx
    .update(users)
    .set({plan, trialUsed: true})
    .where(eq(users.id, userId));
}

export async function describeEntitlement(
  ctx: Context,
  userId: string,
): Promise<Entitlement> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw signedOut();
  }
  const row = await leadingSubscription(ctx.db, userId);
  return {
    plan: user.plan,
    trialUsed: user.trialUsed,
    accountToken: userId,
    stores: [...(await storesOf(ctx)).keys()],
    ...legalLinksOf(ctx),
    // Local mode can set a plan that no subscription explains.
    subscription:
      row && planFrom(row) === user.plan
        ? {
            store: row.store,
            plan: row.plan,
            period: row.period,
            active: row.active,
            trial: row.trial,
            renews: row.renews,
            expiresAt: row.expiresAt.toISOString(),
          }
        : null,
  };
}
