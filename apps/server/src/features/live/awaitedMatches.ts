import {and, eq} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {isDue} from '../../core/jobs';
import {lockUsers} from '../auth/userLocks';
import {requestHistoryCheck} from '../import/historyChecks';
import {games} from '../matches/tables';
import {awaitedMatches} from './tables';

/** The waits after each history check. From then on the ordinary poll is as quick. */
const WAITS_MS = [0.5, 1, 2, 4].map(minutes => minutes * MINUTE_MS);
const LONGEST_WAIT_MS = Math.max(...WAITS_MS);

/** Looks for a match that has just ended: now, and again until it is imported. */
export async function awaitMatch(
  ctx: Context,
  userId: string,
  matchId: number,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    const [user] = await lockUsers(tx, [userId]);
    if (!user || user.isImportOnHold) {
      return;
    }
    const [waiting] = await tx
      .update(awaitedMatches)
      .set({matchId})
      .where(
        and(eq(awaitedMatches.userId, userId), eq(awaitedMatches.checks, 1)),
      )
      .returning();
    // A check was made just now: a feed that keeps ending games must not drain the source's budget.
    if (!waiting) {
      await checkFor(ctx, tx, {userId, matchId, checks: 0});
    }
  });
}

export async function checkAwaitedMatches(ctx: Context): Promise<void> {
  const due = isDue(awaitedMatches.nextCheckAt, ctx.clock, LONGEST_WAIT_MS);
  for (const {userId} of await ctx.db
    .select()
    .from(awaitedMatches)
    .where(due)) {
    await ctx.db.transaction(async tx => {
      await lockUsers(tx, [userId]);
      const [awaited] = await tx
        .delete(awaitedMatches)
        .where(and(eq(awaitedMatches.userId, userId), due))
        .returning();
      if (awaited) {
        await checkFor(ctx, tx, awaited);
      }
    });
  }
}

async function checkFor(
  ctx: Context,
  tx: Tx,
  {userId, matchId, checks}: {userId: string; matchId: number; checks: number},
): Promise<void> {
  const imported = and(eq(games.userId, userId), eq(games.matchId, matchId));
  if ((await tx.$count(games, imported)) > 0) {
    return;
  }
  await requestHistoryCheck(ctx, tx, userId);
  const waitMs = WAITS_MS[checks];
  if (waitMs !== undefined) {
    const next = {
      matchId,
      checks: checks + 1,
      nextCheckAt: ctx.clock.after(waitMs),
    };
    await tx
      .insert(awaitedMatches)
      .values({userId, ...next})
      .onConflictDoUpdate({target: awaitedMatches.userId, set: next});
  }
}
