import {and, eq, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Context} from '../../core/context';
import type {Db, Tx} from '../../core/database';
import type {Standing} from '../../core/stores';
import {lockUsers} from '../auth/userLocks';
import {grantPlan} from './entitlement';
import {
  subscriptions,
  type SubscriptionId,
  type SubscriptionRow,
} from './tables';
import {termsOf} from './terms';

export interface Reading extends SubscriptionId {
  standing: Standing;
  /** Taken before the store was asked. */
  readAt: Date;
}

/**
 * Stores what a store said, and returns the subscription's owner: the buyer if their account still
 * exists, else whoever holds it or the one that it replaces, else the claimant. With none, it stores nothing.
 */
export async function recordReading(
  ctx: Context,
  reading: Reading,
  claimantId?: string,
): Promise<string | undefined> {
  const {store, standing} = reading;
  const ownerId = await ctx.db.transaction(async tx => {
    const earlierId = standing.replaces
      ? {store, key: standing.replaces}
      : undefined;
    await lockSubscriptions(tx, earlierId ? [reading, earlierId] : [reading]);
    const held = await findSubscription(tx, reading);
    const earlier = earlierId && (await findSubscription(tx, earlierId));
    const candidates = [
      z.guid().safeParse(standing.buyerId?.toLowerCase()).data,
      held?.userId,
      earlier?.userId,
      claimantId,
    ].filter(id => id !== undefined);
    const existing = await lockUsers(tx, candidates);
    const userId = candidates.find(id => existing.some(user => user.id === id));
    const now = ctx.clock.now();
    if (!userId || (held && isNewer(held, reading, now))) {
      return userId;
    }

    const row = rowOf(reading, userId, now);
    if (earlierId) {
      await save(tx, earlier, retired({...row, ...earlierId}));
    }
    await save(tx, held, held?.replaced ? retired(row) : row);
    return userId;
  });
  if (ownerId && standing.paid) {
    // The next check tries again.
    await standing
      .acknowledge?.()
      .catch(err => ctx.log.warn({err}, 'Could not acknowledge a purchase'));
  }
  return ownerId;
}

/** The store gave no answer, so the last known plan stands for as long as its terms allow. */
export async function recordSilence(
  ctx: Context,
  id: SubscriptionId,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    await lockSubscriptions(tx, [id]);
    const held = await findSubscription(tx, id);
    if (held && !held.replaced && (await lockUsers(tx, [held.userId])).length) {
      const terms = termsOf(
        {...held, paid: held.active},
        ctx.clock.now(),
        true,
      );
      await save(tx, held, {...held, ...terms});
    }
  });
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

/** A slow answer must not undo a later one. A row from the future only means that the clock was set back. */
function isNewer(held: SubscriptionRow, reading: Reading, now: Date): boolean {
  return held.readAt > reading.readAt && held.readAt <= now;
}

function rowOf(
  {store, key, readAt, standing}: Reading,
  userId: string,
  now: Date,
): SubscriptionRow {
  const {plan, period, trial, renews, expiresAt, paid, acknowledge} = standing;
  return {
    ...{store, key, readAt, userId, plan, period, trial, renews, expiresAt},
    ...termsOf(standing, now, paid && acknowledge !== undefined),
    replaced: false,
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
