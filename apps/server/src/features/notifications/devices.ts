import {and, eq, ne, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {signedOut, type Caller} from '../../core/http';
import {choosePushGateway} from '../../core/push';
import {sessions} from '../auth/tables';
import {lockCaller} from '../auth/userLocks';
import {devices} from './tables';

export const push = perServer(({config}) => ({
  gateway: choosePushGateway(config.env),
}));

/** A token belongs to the session that registered it last, and takes nothing along from an earlier one. */
export async function registerDevice(
  ctx: Context,
  {id: userId, sessionId}: Caller,
  token: string,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    await lockCaller(tx, userId);
    const [session] = await tx
      .select({id: sessions.id})
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) {
      throw signedOut();
    }
    // Two accounts can claim one token at once, and no row exists yet to lock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
    await tx
      .delete(devices)
      .where(and(eq(devices.token, token), ne(devices.sessionId, sessionId)));
    // Compared with APNs's own times, so it is the real clock's.
    const latest = {token, registeredAt: new Date()};
    await tx
      .insert(devices)
      .values({...latest, userId, sessionId})
      .onConflictDoUpdate({target: devices.sessionId, set: latest});
  });
}

export async function forgetDevice(
  {db}: Context,
  sessionId: string,
): Promise<void> {
  await db.delete(devices).where(eq(devices.sessionId, sessionId));
}

/** Whether APNs tells this session's phone of what it misses while the app is closed. */
export async function isPushedTo(
  ctx: Context,
  sessionId: string,
): Promise<boolean> {
  return (
    push(ctx).gateway !== null &&
    (await ctx.db.$count(devices, eq(devices.sessionId, sessionId))) > 0
  );
}
