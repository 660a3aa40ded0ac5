import {and, eq} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import {users} from '../auth/tables';
import {lockUsers} from '../auth/users';
import {importFinished} from './hooks';
import {importGames} from './importGames';
import {imports} from './tables';

/** How soon an import goes on after an outage. */
export const RETRY_MS = MINUTE_MS;

/** Stores one page of older games, then queues the next, so that long histories take turns. */
export const backfill: Job<{userId: string}> = {
  name: 'import.backfill',
  concurrency: 2,
  key: ({userId}) => userId,
  async run(ctx, {userId}) {
    const [state] = await ctx.db
      .select({accountId: users.accountId, cursor: imports.backfillCursor})
      .from(imports)
      .innerJoin(users, eq(users.id, imports.userId))
      .where(eq(imports.userId, userId));
    if (!state?.cursor) {
      return;
    }
    const {accountId, cursor} = state;
    const page = await ctx.source.history(accountId, cursor, 'backfill');
    const run = {
      userId,
      accountId,
      stage: 'backfill',
      urgency: 'backfill',
    } as const;
    if (page !== 'private' && !(await importGames(ctx, run, page.games))) {
      throw new Error('The match source failed during a backfill');
    }
    const next = page === 'private' ? null : page.nextCursor;

    await ctx.db.transaction(async tx => {
      const [user] = await lockUsers(tx, [userId]);
      const moved = await tx
        .update(imports)
        .set({
          backfillCursor: next,
          backfillAt: next ? ctx.clock.after(RETRY_MS) : null,
        })
        .where(
          and(eq(imports.userId, userId), eq(imports.backfillCursor, cursor)),
        )
        .returning({userId: imports.userId});
      if (next) {
        await ctx.jobs.enqueue(tx, backfill, moved);
      } else if (user && moved.length > 0) {
        await importFinished.run(ctx, tx, {user, stage: 'backfill'});
      }
    });
  },
};

export async function resumeBackfills(ctx: Context): Promise<void> {
  const stalled = await ctx.db
    .select({userId: imports.userId})
    .from(imports)
    .where(isDue(imports.backfillAt, ctx.clock, RETRY_MS));
  await ctx.jobs.enqueue(ctx.db, backfill, stalled);
}
