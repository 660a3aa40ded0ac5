import {and, eq, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Context} from '../../core/context';
import type {Db, Tx} from '../../core/database';
import type {SubscriptionState} from '../../core/stores';
import {lockUsers} from '../auth/userLocks';
import {grantPlan} from './entitlement';
import {
  subscriptions,
  type SubscriptionId,
  type SubscriptionRow,
} from './tables';
import {planStatusOf} from './expiry';

export interface StoreAnswer extends SubscriptionId {
  state: SubscriptionState;
  /** The time just before the store was asked. */
  readAt: Date;
}

/**
 * Stores what a store said, and returns the subscription's owner: the buyer if their account still
 * exists, else whoever holds it or the one that it replaces, else the claimant. With none, it stores nothing.
 */
export async function recordStoreAnswer(
  ctx: Context,
  answer: StoreAnswer,
  claimantId?: string,
): Promise<string | undefined> {
  const {store, state} = answer;
  const ownerId = await ctx.db.transaction(async tx => {
    const earlierId = state.replaces ? {store, key: state.replaces} : undefined;
    await lockSubscriptions(tx, earlierId ? [answer, earlierId] : [answer]);
    const stored = await findSubscription(tx, answer);
    // Only the app can take a test purchase's place back, or each renewal's notice would.
    if (state.isLimitedTest && !stored && !claimantId) {
      return undefined;
    }
    const earlier = earlierId && (await findSubscription(tx, earlierId));
    const candidates = [
      z.guid().safeParse(state.buyerId?.toLowerCase()).data,
      stored?.userId,
      earlier?.userId,
      claimantId,
    ].filter(id => id !== undefined);
    const existing = await lockUsers(tx, candidates);
    const userId = candidates.find(id => existing.some(user => user.id === id));
    const now = ctx.clock.now();
    if (!userId || (stored && isNewer(stored, answer, now))) {
      return userId;
    }

    const row = rowOf(answer, userId, now);
    if (state.isLimitedTest) {
      row.testClaimedAt =
        userId === claimantId ? now : (stored?.testClaimedAt ?? now);
    }
    if (earlierId) {
      await save(tx, earlier, retired({...row, ...earlierId}));
    }
    await save(tx, stored, stored?.replaced ? retired(row) : row);
    return userId;
  });
  if (ownerId && state.paid) {
    // The next check tries again.
    await state
      .acknowledge?.()
      .catch(err => ctx.log.warn({err}, 'Could not acknowledge a purchase'));
  }
  return ownerId;
}

/** The store gave no answer, so the last known plan stands until its date. */
export async function recordStoreOutage(
  ctx: Context,
  id: SubscriptionId,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    const stored = await lockWithOwner(tx, id);
    if (stored && !stored.replaced) {
      const status = planStatusOf(
        {...stored, paid: stored.active},
        ctx.clock.now(),
        true,
      );
      await save(tx, stored, {...stored, ...status});
    }
  });
}

/** Ends its plan, and forgets it. The app can present it again. */
export async function dropSubscription(
  ctx: Context,
  id: SubscriptionId,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    const stored = await lockWithOwner(tx, id);
    if (stored) {
      await tx.delete(subscriptions).where(matching(id));
      if (stored.active) {
        await grantPlan(tx, stored.userId);
      }
    }
  });
}

/** Undefined when it is not stored, or its owner has just been deleted. */
async function lockWithOwner(
  tx: Tx,
  id: SubscriptionId,
): Promise<SubscriptionRow | undefined> {
  await lockSubscriptions(tx, [id]);
  const stored = await findSubscription(tx, id);
  const [owner] = stored ? await lockUsers(tx, [stored.userId]) : [];
  return owner && stored;
}

async function findSubscription(
  db: Db,
  id: SubscriptionId,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db.select().from(subscriptions).where(matching(id));
  return row;
}

function matching({store, key}: SubscriptionId): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.key, key));
}

/** Before the users' locks: who the users are depends on rows that may not exist yet. */
async function lockSubscriptions(tx: Tx, ids: SubscriptionId[]): Promise<void> {
  for (const name of ids.map(({store, key}) => `${store}:${key}`).sort()) {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
    );
  }
}

/** A slow answer must not undo a later one. A `readAt` in the future means that the clock was set back, and is ignored. */
function isNewer(
  stored: SubscriptionRow,
  answer: StoreAnswer,
  now: Date,
): boolean {
  return stored.readAt > answer.readAt && stored.readAt <= now;
}

function rowOf(
  {store, key, readAt, state}: StoreAnswer,
  userId: string,
  now: Date,
): SubscriptionRow {
  const {plan, period, trial, renews, expiresAt, paid, acknowledge} = state;
  return {
    ...{store, key, readAt, userId, plan, period, trial, renews, expiresAt},
    ...planStatusOf(state, now, paid && acknowledge !== undefined),
    replaced: false,
    testClaimedAt: null,
  };
}

function retired(row: SubscriptionRow): SubscriptionRow {
  return {...row, replaced: true, active: false, checkAt: null};
}

/** Touches a user's plan only if this subscription gives it, or did until now. */
async function save(
  tx: Tx,
  before: SubscriptionRow | undefined,
  after: SubscriptionRow,
): Promise<void> {
  await tx
    .insert(subscriptions)
    .values(after)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.key],
      set: after,
    });
  const affected = [before, after].flatMap(row =>
    row?.active ? row.userId : [],
  );
  for (const userId of new Set(affected)) {
    await grantPlan(tx, userId);
  }
}
