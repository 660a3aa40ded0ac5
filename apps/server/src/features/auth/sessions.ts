import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {eq, sql} from 'drizzle-orm';
import {DAY_MS, SECOND_MS} from '../../core/clock';
import {perServer, type Context} from '../../core/context';
import {signedOut, type Caller} from '../../core/http';
import {hashOf, newSecret} from '../../core/secrets';
import {carryOverDeletion} from './deletedPlayers';
import {userSignedIn} from './hooks';
import {sessions, users} from './tables';
import {readProfile, setTimeZone, shownName} from './users';

/** Players leave the game for months and come back, and local mode's clock is moved by as much. */
export const IDLE_LIMIT_MS = 365 * DAY_MS;
const RECORD_USE_EVERY_MS = DAY_MS;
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
      usedAt: sessions.usedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller'),
);

/** Null for an unknown token, and for a session that has been idle too long. */
export async function findCaller(
  ctx: Context,
  token: string,
): Promise<Caller | null> {
  const [found] = await callerQuery(ctx).execute({tokenHash: hashOf(token)});
  if (!found) {
    return null;
  }
  const {usedAt, ...caller} = found;
  const now = ctx.clock.now();
  // Below zero when the clock was set back. The later time then stays, so that setting it forward again ends nothing.
  const idleMs = usedAt ? now.getTime() - usedAt.getTime() : 0;
  if (idleMs >= IDLE_LIMIT_MS) {
    return null;
  }
  if (idleMs >= RECORD_USE_EVERY_MS) {
    await ctx.db
      .update(sessions)
      .set({usedAt: now})
      .where(eq(sessions.id, caller.sessionId))
      // A database that cannot be written to can still answer the request.
      .catch(err => ctx.log.warn({err}, "Could not record a session's use"));
  }
  return caller;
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
      usedAt: createdAt,
    });
    await carryOverDeletion(ctx, tx, user);
    await userSignedIn.run(ctx, tx, {user, sessionId});
    return user.id;
  });
  return {token, userId};
}
