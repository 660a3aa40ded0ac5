import {desc, isNotNull} from 'drizzle-orm';
import type {Sweep} from '../../core/jobs';
import {dropSubscription} from './subscriptions';
import {subscriptions} from './tables';

/**
 * App Review buys in Apple's sandbox, for no money, and so does every TestFlight tester. Only the
 * newest few count: a reviewer's always works, and a public beta is no way to a free plan.
 */
export const MOST_TEST_PURCHASES = 5;

export const dropSurplusTestPurchases: Sweep = async ctx => {
  const surplus = await ctx.db
    .select()
    .from(subscriptions)
    .where(isNotNull(subscriptions.testClaimedAt))
    .orderBy(desc(subscriptions.testClaimedAt))
    .offset(MOST_TEST_PURCHASES);
  for (const subscription of surplus) {
    await dropSubscription(ctx, subscription);
  }
};
