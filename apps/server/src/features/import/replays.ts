import type {Match} from '@gma/analysis';
import {and, eq} from 'drizzle-orm';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import {users} from '../auth/tables';
import {replaceMatch} from '../matches/replaceMatch';
import {isReplayExpected} from '../matches/replayLife';
import {games, matches} from '../matches/tables';
import {timelineArrived} from './hooks';
import {noteOutage} from './noteOutage';

const LONGEST_WAIT_MS = 12 * HOUR_MS;

/**
 * Checks for a scoreboard's timeline, and every other time asks for a parse, which costs ten calls.
 * The waits double from a minute until the replay has expired; a waiting player starts them afresh.
 */
export const checkReplay: Job<{matchId: number; isAwaited?: boolean}> = {
  name: 'import.replay',
  concurrency: 4,
  key: ({matchId, isAwaited = false}) => `${matchId}/${isAwaited}`,
  async run(ctx, {matchId, isAwaited}) {
    const isUnparsed = and(
      eq(matches.id, matchId),
      eq(matches.hasTimeline, false),
    );
    const [stored] = await ctx.db
      .select({
        endedAt: matches.endedAt,
        hasTimeline: matches.hasTimeline,
        checks: matches.replayChecks,
      })
      .from(matches)
      .where(isUnparsed);
    if (!stored) {
      return;
    }
    const isExpected = isReplayExpected(ctx, stored);
    const checks = isAwaited ? 0 : stored.checks;
    const waitMs = Math.min(MINUTE_MS * 2 ** checks, LONGEST_WAIT_MS);
    await ctx.db
      .update(matches)
      .set({
        replayChecks: checks + 1,
        replayCheckAt: isExpected ? ctx.clock.after(waitMs) : null,
      })
      .where(isUnparsed);

    const urgency = isAwaited ? 'waiting' : 'poll';
    const forAccount = await payingPlayer(ctx, matchId);
    // The first check follows the import, which has just fetched the match.
    const match =
      stored.checks > 0
        ? await ctx.source
            .match({matchId, forAccount}, urgency)
            .catch(error => noteOutage(ctx, error))
        : null;
    if (match?.timeline || match?.replayFault) {
      await takeTimeline(ctx, match);
    } else if (isExpected && checks % 2 === 0) {
      await ctx.source
        .requestParse?.(matchId, urgency, forAccount)
        .catch(async error => {
          noteOutage(ctx, error);
          // The replay is expiring, so a request that never arrived does not count.
          await ctx.db
            .update(matches)
            .set({replayChecks: checks})
            .where(isUnparsed);
        });
    }
  },
};

/** Whose share of the day's calls pays for a match's replay: the first of the users who played it. */
async function payingPlayer(
  {db}: Context,
  matchId: number,
): Promise<number | undefined> {
  const [first] = await db
    .select({accountId: users.accountId})
    .from(games)
    .innerJoin(users, eq(users.id, games.userId))
    .where(eq(games.matchId, matchId))
    .orderBy(games.player)
    .limit(1);
  return first?.accountId;
}

export async function startDueReplayChecks(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({matchId: matches.id})
    .from(matches)
    .where(isDue(matches.replayCheckAt, ctx.clock, LONGEST_WAIT_MS));
  await ctx.jobs.enqueue(ctx.db, checkReplay, due);
}

/** Replaces a stored scoreboard with the parsed match. One whose replay was set aside still ends the wait for it. */
export async function takeTimeline(ctx: Context, parsed: Match): Promise<void> {
  await ctx.db.transaction(async tx => {
    const replaced = await replaceMatch(ctx, tx, parsed, stored =>
      stored.timeline || (stored.replayFault && !parsed.timeline)
        ? null
        : parsed,
    );
    if (replaced) {
      await timelineArrived.run(ctx, tx, replaced);
    }
  });
}
