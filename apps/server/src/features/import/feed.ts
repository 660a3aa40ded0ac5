import {eq, inArray} from 'drizzle-orm';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import type {FeedPage} from '../../core/matchSource';
import {users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {requestHistoryCheck} from './historyChecks';
import {pollPlan} from './pollPlan';
import {storeMatches} from './storeMatches';
import {feedCursor, imports} from './tables';

/** The feed reads little faster than games end. Further behind than this, it skips ahead and leaves the gap to polls. */
const LONGEST_LAG_MS = HOUR_MS;
/** For this long after a full page, the next is taken to be on its way. */
const LEASE_MS = MINUTE_MS;

/** Stores the followed players' games from one page of every finished game, then queues the next. */
export const readFeed: Job<object> = {
  name: 'import.feed',
  concurrency: 1,
  key: () => '',
  async run(ctx) {
    const {feed} = ctx.source;
    const [cursor] = await ctx.db.select().from(feedCursor);
    if (!feed || !cursor) {
      return;
    }
    const from = cursor.position ?? (await feed.end());
    const page = await feed.page(from);
    await storeFollowed(ctx, page);

    const lagsAt = ctx.clock.after(-LONGEST_LAG_MS).getTime() / SECOND_MS;
    const isFarBehind =
      page.hasMore && page.games.every(game => game.endedAt < lagsAt);
    const position = isFarBehind
      ? Math.max(page.next, await feed.end())
      : page.next;
    await ctx.db.transaction(async tx => {
      const moved = await tx
        .update(feedCursor)
        .set({
          position,
          pages: cursor.pages + 1,
          readAt: ctx.clock.after(page.hasMore ? LEASE_MS : 0),
        })
        // Of two processes that read one page, only one goes on.
        .where(eq(feedCursor.pages, cursor.pages))
        .returning();
      if (page.hasMore && moved.length > 0) {
        await ctx.jobs.enqueue(tx, readFeed, [{}]);
      }
    });
  },
};

export async function followFeed(ctx: Context): Promise<void> {
  if (!(await pollPlan(ctx)).feed) {
    return;
  }
  await ctx.db
    .insert(feedCursor)
    .values({readAt: ctx.clock.now()})
    .onConflictDoNothing();
  const isIdle = isDue(feedCursor.readAt, ctx.clock, LEASE_MS);
  if (await ctx.db.$count(feedCursor, isIdle)) {
    await ctx.jobs.enqueue(ctx.db, readFeed, [{}]);
  }
}

async function storeFollowed(ctx: Context, {games}: FeedPage): Promise<void> {
  const seen = await ctx.db
    .select({
      userId: users.id,
      accountId: users.accountId,
      isPrivate: imports.isPrivate,
    })
    .from(users)
    .innerJoin(imports, eq(imports.userId, users.id))
    .where(
      inArray(users.accountId, [
        ...new Set(games.flatMap(game => game.accountIds)),
      ]),
    );
  const followed = new Set(seen.map(user => user.accountId));
  await storeMatches(
    ctx,
    games
      .filter(game => game.accountIds.some(id => followed.has(id)))
      .flatMap(game => game.read() ?? []),
  );
  // The feed names only players whose match data is public.
  for (const {userId} of seen.filter(user => user.isPrivate)) {
    await ctx.db.transaction(async tx => {
      const [user] = await lockUsers(tx, [userId]);
      await (user && requestHistoryCheck(ctx, tx, userId));
    });
  }
}
