import {and, eq, isNull, or} from 'drizzle-orm';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import {users} from '../auth/tables';
import {lackedGames, takeGames} from './importGames';
import {LONGEST_ASIDE_MS, noteMisses} from './setAside';
import {imports, setAsideGames} from './tables';

/** Tries a user's set-aside games again. */
export const retrySetAside: Job<{userId: string}> = {
  name: 'import.retry',
  concurrency: 1,
  key: ({userId}) => userId,
  async run(ctx, {userId}) {
    for (const {accountId, entry, stage} of await dueGames(ctx, userId)) {
      const urgency = stage === 'backfill' ? stage : 'poll';
      const run = {userId, accountId, stage, urgency} as const;
      const {missing} = await lackedGames(ctx, userId, [entry]);
      if (missing.length === 0) {
        await noteMisses(ctx, run, [entry], []);
      } else if (!(await takeGames(ctx, run, missing))) {
        return;
      }
    }
  },
};

export async function startDueRetries(ctx: Context): Promise<void> {
  const userIds = new Set((await dueGames(ctx)).map(row => row.userId));
  await ctx.jobs.enqueue(
    ctx.db,
    retrySetAside,
    [...userIds].map(userId => ({userId})),
  );
}

async function dueGames(
  {db, clock}: Context,
  userId?: string,
): Promise<(typeof setAsideGames.$inferSelect & {accountId: number})[]> {
  const rows = await db
    .select({game: setAsideGames, accountId: users.accountId})
    .from(setAsideGames)
    .innerJoin(users, eq(users.id, setAsideGames.userId))
    .innerJoin(imports, eq(imports.userId, users.id))
    .where(
      and(
        or(
          isDue(setAsideGames.retryAt, clock, LONGEST_ASIDE_MS),
          // 0.2.0 also gave up games that were only missing.
          and(
            isNull(setAsideGames.retryAt),
            eq(setAsideGames.isUnusable, false),
          ),
        ),
        eq(imports.isPrivate, false),
        userId ? eq(users.id, userId) : undefined,
      ),
    );
  return rows.map(({game, accountId}) => ({...game, accountId}));
}
