import type {StoreName, StoreProduct, StorePurchase} from '@gma/contract';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../../core/context';
import {ApiError} from '../../core/http';
import {localReceipt, storesOf, type Store} from '../../core/stores';
import {setAlarm} from './checks';
import {describeEntitlement} from './entitlement';
import {recordStoreAnswer} from './subscriptions';
import {subscriptions} from './tables';
import {dropSurplusTestPurchases} from './testPurchases';

export async function requireStore(
  ctx: Context,
  name: StoreName,
): Promise<Store> {
  const store = (await storesOf(ctx)).get(name);
  if (!store) {
    throw new ApiError(
      400,
      'store_off',
      'This server does not take purchases from that store.',
    );
  }
  return store;
}

/** Turns a store's failure into a reply that says to try again. */
export async function askStore<Answer>(
  ctx: Context,
  question: Promise<Answer> | undefined,
): Promise<Answer | undefined> {
  return question?.catch(err => {
    ctx.log.warn({err}, 'A store could not be reached');
    throw new ApiError(
      503,
      'store_unreachable',
      'The store cannot be reached. Try again later.',
    );
  });
}

/** A purchase and a restore are the same: the store is asked what the proof is worth now. */
export async function claimPurchase(
  ctx: Context,
  userId: string,
  {store: name, proof}: StorePurchase,
  replaces?: string,
): Promise<void> {
  const store = await requireStore(ctx, name);
  const key = await askStore(ctx, store.keyOf(proof));
  const readAt = ctx.clock.now();
  const state = key && (await askStore(ctx, store.read(key)));
  if (!key || !state) {
    throw new ApiError(
      400,
      'purchase_unverified',
      'The store did not confirm this purchase.',
    );
  }
  const ownerId = await recordStoreAnswer(
    ctx,
    {store: name, key, readAt, state: {replaces, ...state}},
    userId,
  );
  if (state.isLimitedTest) {
    await dropSurplusTestPurchases(ctx);
  }
  await setAlarm(ctx);
  if (ownerId !== userId) {
    throw new ApiError(
      409,
      'purchase_taken',
      'This subscription belongs to another Match Coach account. Sign in to that one, or delete its data and then restore here.',
    );
  }
}

/** Local mode's purchase: a trial for a new subscriber, and in place of any earlier one. */
export async function buyLocally(
  ctx: Context,
  userId: string,
  product: StoreProduct,
): Promise<StorePurchase> {
  const {trialUsed} = await describeEntitlement(ctx, userId);
  const [current] = await ctx.db
    .select({key: subscriptions.key})
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.userId, userId),
        eq(subscriptions.store, 'local'),
        eq(subscriptions.active, true),
      ),
    );
  const purchase: StorePurchase = {
    store: 'local',
    proof: localReceipt(product, !trialUsed, ctx.clock.now()),
  };
  await claimPurchase(ctx, userId, purchase, current?.key);
  return purchase;
}
