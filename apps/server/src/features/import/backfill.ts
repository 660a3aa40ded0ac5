import {and, eq} from 'drizzle-orm';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import {users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {importFinished} from './hooks';
import {importGames} from './importGames';
import {noteOutage} from './noteOutage';
import {imports, type ImportRow} from './tables';

/** How soon an import goes on after an outage. */
export const RETRY_MS = MINUTE_MS;
/** No stat, score or pattern reads further back. Each older game costs a call, so those come a page at a time. */
const PROMPT_GAMES = 500;
const REST_MS = 4 * HOUR_MS;
/** Longer than a page takes from the slowest source, so that no sweep starts it twice. */
const PAGE_LEASE_MS = 30 * MINUTE_MS;

/** Stores one page of older games, then queues the next, so that long histories take turns. */
export const backfill: Job<{userId: string}> = {
  name: 'import.backfill',
  concurrency: 2,
  key: ({userId}) => userId,
  async run(ctx, {userId}) {
    const [state] = await ctx.db
      .select({
        accountId: users.accountId,
        cursor: imports.backfillCursor,
        imported: imports.imported,
      })
      .from(imports)
      .innerJoin(users, eq(users.id, imports.userId))
      .where(eq(imports.userId, userId));
    if (!state?.cursor) {
      return;
    }
    const {cursor} = state;
    const isAtCursor = and(
      eq(imports.userId, userId),
      eq(imports.backfillCursor, cursor),
    );
    await ctx.db
      .update(imports)
      .set({backfillAt: ctx.clock.after(PAGE_LEASE_MS)})
      .where(isAtCursor);
    const outcome = await readPage(ctx, {...state, userId, cursor});

    await ctx.db.transaction(async tx => {
      const [user] = await lockUsers(tx, [userId]);
      const [moved] = await tx
        .update(imports)
        .set(outcome)
        .where(isAtCursor)
        .returning();
      if (!user || !moved || moved.backfillCursor === cursor) {
        return;
      }
      if (moved.backfillCursor && !moved.isBackfillResting) {
        await ctx.jobs.enqueue(tx, backfill, [{userId}]);
      } else {
        await importFinished.run(ctx, tx, {user, stage: 'backfill'});
      }
    });
  },
};

/** Returns what the page changes in the user's import. */
async function readPage(
  ctx: Context,
  state: {userId: string; accountId: number; cursor: string; imported: number},
): Promise<Partial<ImportRow>> {
  const {userId, accountId, cursor, imported} = state;
  const page = await ctx.source
    .history(accountId, cursor, 'backfill')
    .catch(error => noteOutage(ctx, error));
  if (page === 'private') {
    return {backfillCursor: null, backfillAt: null};
  }
  const run = {
    userId,
    accountId,
    stage: 'backfill',
    urgency: 'backfill',
  } as const;
  const taken = page && (await importGames(ctx, run, page.games));
  if (!page || !taken?.isComplete) {
    return {backfillAt: ctx.clock.after(RETRY_MS)};
  }
  const isBackfillResting =
    ctx.source.callsPerDay !== undefined &&
    taken.wanted.length > 0 &&
    imported + taken.wanted.length >= PROMPT_GAMES;
  return {
    backfillCursor: page.nextCursor,
    isBackfillResting,
    backfillAt: page.nextCursor
      ? ctx.clock.after(isBackfillResting ? REST_MS : RETRY_MS)
      : null,
  };
}

export async function resumeBackfills(ctx: Context): Promise<void> {
  const stalled = await ctx.db
    .select({userId: imports.userId})
    .from(imports)
    .where(isDue(imports.backfillAt, ctx.clock, REST_MS));
  await ctx.jobs.enqueue(ctx.db, backfill, stalled);
}
