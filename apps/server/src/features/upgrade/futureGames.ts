import {and, eq, gt, inArray, sql} from 'drizzle-orm';
import type {Context} from '../../core/context';
import {latestRealStart} from '../../core/matchSource';
import {matchDataServer, steamApi} from '../../core/upstream';
import {lockUsers} from '../auth/userLocks';
import {goals} from '../goals/tables';
import {imports} from '../import/tables';
import {gamesRestudied} from '../matches/hooks';
import {games, matches} from '../matches/tables';
import {reviews} from '../reviews/tables';

/** Up to 0.2.0, a game that an upstream dated in the future was stored, and then stayed the newest for good. */
export async function dropFutureGames(ctx: Context): Promise<void> {
  // Sample games and files follow the local clock, which can have been set forward.
  if (!matchDataServer(ctx) && !steamApi(ctx)) {
    return;
  }
  const latest = latestRealStart(ctx.clock);
  const misdated = await ctx.db
    .selectDistinct({id: matches.id})
    .from(matches)
    .innerJoin(games, eq(games.matchId, matches.id))
    .where(and(gt(matches.endedAt, latest), gt(games.startedAt, latest)));
  for (const {id} of misdated) {
    await dropMatch(ctx, id, latest);
  }
}

function dropMatch(ctx: Context, matchId: number, latest: Date): Promise<void> {
  return ctx.db.transaction(async tx => {
    const isOfMatch = eq(games.matchId, matchId);
    const holders = await tx
      .select({id: games.userId})
      .from(games)
      .where(isOfMatch);
    const users = await lockUsers(
      tx,
      holders.map(({id}) => id),
    );
    await tx.delete(reviews).where(eq(reviews.matchId, matchId));
    // Another process may have dropped it while this one waited for the lock.
    const dropped = await tx
      .delete(games)
      .where(isOfMatch)
      .returning({userId: games.userId});
    const userIds = dropped.map(({userId}) => userId);
    await tx.delete(matches).where(eq(matches.id, matchId));
    await tx
      .update(imports)
      .set({imported: sql`${imports.imported} - 1`})
      .where(inArray(imports.userId, userIds));
    await tx
      .update(goals)
      .set({metAt: null})
      .where(and(inArray(goals.userId, userIds), gt(goals.metAt, latest)));
    for (const user of users) {
      await gamesRestudied.run(ctx, tx, {user});
    }
  });
}
