import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {eq, sql} from 'drizzle-orm';
import {SECOND_MS} from '../../core/clock';
import {perServer, type Context} from '../../core/context';
import {signedOut, type Caller} from '../../core/http';
import {SESSION_ENDED} from '../../core/http/sockets';
import {hashOf, newSecret} from '../../core/secrets';
import {userSignedIn} from './hooks';
import {sessions, users} from './tables';
import {lockUsers} from './userLocks';
import {readProfile, setTimeZone, shownName} from './users';

/** A slow source must not hold up a sign-in: the first import reads the profile again. */
const PROFILE_WAIT_MS = 3 * SECOND_MS;

const callerQuery = perServer(({db}) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      accountId: users.accountId,
      plan: users.plan,
      bracket: users.bracket,
      timeZone: users.timeZone,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller'),
);

export async function findCaller(
  ctx: Context,
  token: string,
): Promise<Caller | null> {
  const [caller] = await callerQuery(ctx).execute({tokenHash: hashOf(token)});
  return caller ?? null;
}

/** The account has been proven by now. The first sign-in creates its user. */
export async function openSession(
  ctx: Context,
  accountId: number,
  timeZone: string | null,
): Promise<{token: string; userId: string}> {
  const profile = await Promise.race([
    readProfile(ctx, accountId, 'waiting'),
    sleep(PROFILE_WAIT_MS, {}, {ref: false}),
  ]);
  const token = newSecret();
  const createdAt = ctx.clock.now();
  const userId = await ctx.db.transaction(async tx => {
    const [stored] = await tx
      .insert(users)
      .values({
        accountId,
        displayName: shownName('', accountId),
        timeZone: timeZone ?? undefined,
        createdAt,
        ...profile,
      })
      .onConflictDoUpdate({
        target: users.accountId,
        set: {createdAt: sql`${users.createdAt}`, ...profile},
      })
      .returning();
    if (!stored) {
      throw signedOut();
    }
    const user = await setTimeZone(
      ctx,
      tx,
      stored,
      timeZone ?? stored.timeZone,
    );
    const sessionId = randomUUID();
    await tx.insert(sessions).values({
      id: sessionId,
      userId: user.id,
      tokenHash: hashOf(token),
      createdAt,
    });
    await userSignedIn.run(ctx, tx, {user, sessionId});
    return user.id;
  });
  return {token, userId};
}

export async function closeSession(
  ctx: Context,
  {id: userId, sessionId}: Caller,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    await lockUsers(tx, [userId]);
    await ctx.bus.publish(tx, SESSION_ENDED, userId);
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
  });
}
