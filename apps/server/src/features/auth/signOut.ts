import {and, eq, inArray, isNull, lte} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import type {Context} from '../../core/context';
import type {Caller} from '../../core/http';
import {SESSION_ENDED} from '../../core/http/sockets';
import {signedOutEverywhere} from './hooks';
import {IDLE_LIMIT_MS} from './sessions';
import {sessions, signInCodes} from './tables';
import {lockCaller, lockUsers} from './userLocks';

const USERS_AT_ONCE = 100;

/** A session's push token goes with its row, and its sockets close on `SESSION_ENDED`. */
export async function closeSession(
  ctx: Context,
  {id: userId, sessionId}: Caller,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    await lockUsers(tx, [userId]);
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
    await ctx.bus.publish(tx, SESSION_ENDED, userId);
  });
}

export async function closeAllSessions(
  ctx: Context,
  userId: string,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    const {accountId} = await lockCaller(tx, userId);
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    // A code that is not yet redeemed would open a new session.
    await tx.delete(signInCodes).where(eq(signInCodes.accountId, accountId));
    await signedOutEverywhere.run(ctx, tx, {userId});
    await ctx.bus.publish(tx, SESSION_ENDED, userId);
  });
}

export async function closeIdleSessions(ctx: Context): Promise<void> {
  const {db, clock} = ctx;
  // 0.2.0 did not record use, so its sessions' idle time starts at the upgrade.
  await db
    .update(sessions)
    .set({usedAt: clock.now()})
    .where(
      inArray(
        sessions.id,
        db
          .select({id: sessions.id})
          .from(sessions)
          .where(isNull(sessions.usedAt))
          .for('no key update', {skipLocked: true}),
      ),
    );

  const isIdle = lte(sessions.usedAt, clock.after(-IDLE_LIMIT_MS));
  const owners = await db
    .selectDistinct({id: sessions.userId})
    .from(sessions)
    .where(isIdle);
  for (const some of chunk(owners, USERS_AT_ONCE)) {
    await db.transaction(async tx => {
      const ids = some.map(owner => owner.id);
      for (const {id: userId} of await lockUsers(tx, ids)) {
        const isOwn = eq(sessions.userId, userId);
        await tx.delete(sessions).where(and(isOwn, isIdle));
        if ((await tx.$count(sessions, isOwn)) === 0) {
          await signedOutEverywhere.run(ctx, tx, {userId});
        }
        await ctx.bus.publish(tx, SESSION_ENDED, userId);
      }
    });
  }
}
