import {eq, inArray} from 'drizzle-orm';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import type {MatchStream, StreamPage} from '../../core/matchSource';
import {users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {requestHistoryCheck} from './historyChecks';
import {noteOutage} from './noteOutage';
import {pollPlan} from './pollPlan';
import {storeMatches} from './storeMatches';
import {matchStreamCursor, imports} from './tables';

/** Further behind than this, or stuck for this long, the stream skips ahead and leaves the gap to polls. */
const LONGEST_LAG_MS = HOUR_MS;
/** For this long after a page, the next is taken to be on its way. */
const LEASE_MS = MINUTE_MS;
/** A short page has reached the newest games, so the next waits for more to end. */
const SHORT_PAGE_WAIT_MS = 6 * SECOND_MS;
/** In sequence numbers: some minutes of matches. A position that gives nothing and is this far from the newest is wrong. */
const LOST_DISTANCE = 10_000;

type Cursor = typeof matchStreamCursor.$inferSelect;

/** Stores the followed players' games from one page of Steam's stream of all matches, then queues the next. */
export const readMatchStream: Job<{waitMs?: number}> = {
  name: 'import.feed',
  concurrency: 1,
  key: () => '',
  async run(ctx, {waitMs}) {
    if (waitMs) {
      await ctx.pause(waitMs);
    }
    const {stream} = ctx.source;
    const [cursor] = await ctx.db.select().from(matchStreamCursor);
    if (!stream || !cursor) {
      return;
    }
    // After an outage, the next sweep tries again.
    const page = await nextPage(ctx, stream, cursor).catch(error =>
      noteOutage(ctx, error),
    );
    if (!page) {
      return;
    }
    await storeFollowed(ctx, page);

    const goesOn = page.next !== cursor.position;
    await ctx.db.transaction(async tx => {
      const moved = await tx
        .update(matchStreamCursor)
        .set({
          position: page.next,
          pages: cursor.pages + 1,
          readAt: ctx.clock.after(goesOn ? LEASE_MS : 0),
        })
        // Of two processes that read one page, only one goes on.
        .where(eq(matchStreamCursor.pages, cursor.pages))
        .returning();
      if (goesOn && moved.length > 0) {
        await ctx.jobs.enqueue(tx, readMatchStream, [
          {waitMs: page.isFull ? 0 : SHORT_PAGE_WAIT_MS},
        ]);
      }
    });
  },
};

/** Starts the stream once there are too many players to poll, and restarts it whenever it has stopped. */
export async function followMatchStream(ctx: Context): Promise<void> {
  if (!(await pollPlan(ctx)).stream) {
    return;
  }
  await ctx.db
    .insert(matchStreamCursor)
    .values({readAt: ctx.clock.now()})
    .onConflictDoNothing();
  const isIdle = isDue(matchStreamCursor.readAt, ctx.clock, LEASE_MS);
  if (await ctx.db.$count(matchStreamCursor, isIdle)) {
    await ctx.jobs.enqueue(ctx.db, readMatchStream, [{}]);
  }
}

/** The page at the cursor. It leads on to the newest games if the stream is stuck, lost or far behind. */
async function nextPage(
  ctx: Context,
  stream: MatchStream,
  {position, readAt}: Cursor,
): Promise<StreamPage> {
  const from = position ?? (await stream.end());
  const longAgo = ctx.clock.after(-LONGEST_LAG_MS);
  const page = await stream.page(from).catch(error => {
    if (readAt > longAgo) {
      throw error;
    }
    return noteOutage(ctx, error);
  });
  const skipTo = (next: number): StreamPage => {
    ctx.log.warn(
      {from, to: next},
      'The match stream skips to the newest games',
    );
    return {games: page?.games ?? [], next, isFull: true};
  };
  if (!page) {
    return skipTo(await stream.end());
  }
  if (page.next === from) {
    const end = await stream.end();
    return Math.abs(end - from) > LOST_DISTANCE ? skipTo(end) : page;
  }
  const isFarBehind =
    page.isFull &&
    page.games.length > 0 &&
    page.games.every(game => game.endedAt * SECOND_MS < longAgo.getTime());
  return isFarBehind ? skipTo(Math.max(page.next, await stream.end())) : page;
}

async function storeFollowed(ctx: Context, {games}: StreamPage): Promise<void> {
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
  // The stream names only players whose match data is public.
  for (const {userId} of seen.filter(user => user.isPrivate)) {
    await ctx.db.transaction(async tx => {
      const [user] = await lockUsers(tx, [userId]);
      await (user && requestHistoryCheck(ctx, tx, userId));
    });
  }
}
