import {
  holds,
  MATCH_FORMAT,
  UnusableMatchError,
  type Match,
} from '@gma/analysis';
import {and, desc, eq, isNotNull, isNull, lt, lte, or} from 'drizzle-orm';
import {DAY_MS} from '../../core/clock';
import type {Context, Job} from '../../core/context';
import {CallDeferredError} from '../../core/upstream';
import {noteOutage} from '../import/noteOutage';
import {imports} from '../import/tables';
import {matchRefetched} from '../matches/hooks';
import {replaceMatch} from '../matches/replaceMatch';
import {matches} from '../matches/tables';
import {nextUser} from './restudy';

/**
 * Fetches the newest match that an older reader stored, and then queues itself for the next.
 * It stops when the budget is spent or the source fails, and the sweep starts it again.
 */
export const refetchMatch: Job<unknown> = {
  name: 'upgrade.refetch',
  concurrency: 1,
  key: () => '',
  async run(ctx) {
    const matchId = await nextMatchId(ctx);
    if (matchId === undefined) {
      return;
    }
    const isThis = eq(matches.id, matchId);
    try {
      const fresh = await ctx.source
        .match({matchId}, 'backfill')
        .catch(error => {
          if (error instanceof UnusableMatchError) {
            return null;
          }
          throw error;
        });
      await ctx.db.transaction(async tx => {
        const replaced =
          fresh &&
          (await replaceMatch(ctx, tx, fresh, stored =>
            richerOf(fresh, stored),
          ));
        await tx
          .update(matches)
          .set({fetchedFormat: MATCH_FORMAT, refetchAfter: null})
          .where(isThis);
        if (replaced) {
          await matchRefetched.run(ctx, tx, {matchId, games: replaced.games});
        }
        await ctx.jobs.enqueue(tx, refetchMatch, [{}]);
      });
    } catch (error) {
      noteOutage(ctx, error);
      if (!(error instanceof CallDeferredError)) {
        // A match that always fails must not stand in the way of the rest.
        await ctx.db
          .update(matches)
          .set({refetchAfter: ctx.clock.after(DAY_MS)})
          .where(isThis);
      }
    }
  },
};

export async function startRefetching(ctx: Context): Promise<void> {
  if ((await nextMatchId(ctx)) !== undefined) {
    await ctx.jobs.enqueue(ctx.db, refetchMatch, [{}]);
  }
}

async function nextMatchId(ctx: Context): Promise<number | undefined> {
  const [next] = await ctx.db
    .select({id: matches.id})
    .from(matches)
    .where(
      and(
        lt(matches.fetchedFormat, MATCH_FORMAT),
        or(
          isNull(matches.refetchAfter),
          lte(matches.refetchAfter, ctx.clock.now()),
        ),
        // The wait for its replay will fetch it anyway.
        isNull(matches.replayCheckAt),
      ),
    )
    .orderBy(desc(matches.fetchedFormat), desc(matches.endedAt))
    .limit(1);
  return next && !(await mustWait(ctx)) ? next.id : undefined;
}

/** It waits until every game is studied again, and leaves a limited budget to players whose older games are still coming in. */
async function mustWait({db, source}: Context): Promise<boolean> {
  const isFillingIn = and(
    isNotNull(imports.backfillAt),
    eq(imports.isBackfillResting, false),
  );
  return (
    (await nextUser(db)) !== undefined ||
    (source.callsPerDay !== undefined &&
      (
        await db
          .select({id: imports.userId})
          .from(imports)
          .where(isFillingIn)
          .limit(1)
      ).length > 0)
  );
}

/** Sources drop the logs of old matches, and whole replays, so the stored timeline stays unless the fresh one has all of it. */
function richerOf(fresh: Match, stored: Match): Match {
  const kept = stored.timeline;
  const isPoorer =
    kept !== null &&
    (!holds(fresh.timeline, ...kept.dataKinds) ||
      (fresh.timeline?.sampleTimes.length ?? 0) < kept.sampleTimes.length);
  return isPoorer
    ? {...fresh, format: stored.format, timeline: kept, replayFault: null}
    : fresh;
}
