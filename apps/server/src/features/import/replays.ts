import type {Match} from '@gma/analysis';
import {and, eq, inArray} from 'drizzle-orm';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isDue, type Job} from '../../core/jobs';
import {users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {isGame} from '../matches/queries';
import {isReplayExpected} from '../matches/replayLife';
import {accountsIn, prepareStudies} from '../matches/study';
import {games, matches} from '../matches/tables';
import {timelineArrived} from './hooks';
import {noteOutage} from './noteOutage';
import {gameRowOf, matchRowOf} from './rows';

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
    // The first check follows the import, which has just fetched the match.
    const match =
      stored.checks > 0
        ? await ctx.source
            .match({matchId}, urgency)
            .catch(error => noteOutage(ctx, error))
        : null;
    if (match?.timeline) {
      await takeTimeline(ctx, match);
    } else if (isExpected && checks % 2 === 0) {
      await ctx.source.requestParse?.(matchId, urgency).catch(async error => {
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

export async function startDueReplayChecks(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({matchId: matches.id})
    .from(matches)
    .where(isDue(matches.replayCheckAt, ctx.clock, LONGEST_WAIT_MS));
  await ctx.jobs.enqueue(ctx.db, checkReplay, due);
}

/** Replaces a stored scoreboard with the parsed match, and studies it again for all of its users. */
export async function takeTimeline(ctx: Context, parsed: Match): Promise<void> {
  const study = (await prepareStudies(ctx, ctx.db, [parsed]))(parsed);
  await ctx.db.transaction(async tx => {
    const isThis = eq(games.matchId, parsed.id);
    // Also those who do not hold it yet: their import may be storing it just now.
    const players = await tx
      .select({id: users.id})
      .from(users)
      .where(inArray(users.accountId, accountsIn(parsed)))
      .union(tx.select({id: games.userId}).from(games).where(isThis));
    const present = await lockUsers(
      tx,
      players.map(player => player.id),
    );
    const [stored] = await tx
      .select({data: matches.data})
      .from(matches)
      .where(and(eq(matches.id, parsed.id), eq(matches.hasTimeline, false)))
      .for('no key update');
    if (!stored || parsed.winner === null) {
      return;
    }
    const match = keepingHidden(stored.data, parsed);
    await tx
      .update(matches)
      .set(matchRowOf(ctx, match, study))
      .where(eq(matches.id, match.id));
    const seats = await tx
      .select({
        userId: games.userId,
        player: games.player,
        bracket: users.bracket,
      })
      .from(games)
      .innerJoin(users, eq(users.id, games.userId))
      .where(isThis);
    const updated = seats
      .filter(seat => present.some(user => user.id === seat.userId))
      .flatMap(seat => gameRowOf(ctx, seat, match, study, seat.player) ?? []);
    for (const game of updated) {
      await tx.update(games).set(game).where(isGame(game.userId, match.id));
    }
    await timelineArrived.run(ctx, tx, {match, games: updated});
  });
}

/** A player who is hidden in the stored copy may have had their data deleted, and must not come back. */
function keepingHidden(stored: Match, parsed: Match): Match {
  return {
    ...parsed,
    players: parsed.players.map((player, index) =>
      stored.players[index]?.accountId === null
        ? {...player, accountId: null, name: null}
        : player,
    ),
  };
}
