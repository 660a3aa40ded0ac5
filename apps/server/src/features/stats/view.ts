import {statsOf, type ScoredGame} from '@gma/analysis';
import {Stats, type Result, type StatsWindow} from '@gma/contract';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Tx} from '../../core/database';
import type {Caller} from '../../core/http';
import {lockCaller} from '../auth/userLocks';
import {onGamesChanged} from '../import/gamesChanged';
import {currentBenchmarks} from '../matches/benchmarks';
import {COUNTS, NEWEST_FIRST, ROW_COLUMNS} from '../matches/queries';
import {games} from '../matches/tables';
import {statsViews} from './tables';

const storedView = perServer(({db}) =>
  db
    .select({view: statsViews.view})
    .from(statsViews)
    .where(
      and(
        eq(statsViews.userId, sql.placeholder('userId')),
        eq(statsViews.windowGames, sql.placeholder('windowGames')),
        eq(statsViews.peers, sql.placeholder('peers')),
      ),
    )
    .prepare('stats_view'),
);

/** The reply of `GET /stats` as JSON. The first read after a change makes it. */
export async function readStats(
  ctx: Context,
  {id: userId, bracket}: Caller,
  windowGames: StatsWindow,
): Promise<string> {
  const {tables, hash} = currentBenchmarks(ctx);
  const peers = `${bracket}/${hash}`;
  const [stored] = await storedView(ctx).execute({userId, windowGames, peers});
  return (
    stored?.view ??
    ctx.db.transaction(async tx => {
      // Without the lock, an import could drop the views just before this one is stored.
      await lockCaller(tx, userId);
      const played = await newestGames(tx, userId, windowGames);
      const stats = statsOf(played, bracket, tables);
      const view = JSON.stringify(Stats.parse({window: windowGames, ...stats}));
      await tx
        .insert(statsViews)
        .values({userId, windowGames, peers, view})
        .onConflictDoUpdate({
          target: [statsViews.userId, statsViews.windowGames],
          set: {peers, view},
        });
      return view;
    })
  );
}

export const dropOutdatedStats = onGamesChanged(async (tx, userIds) => {
  await tx.delete(statsViews).where(inArray(statsViews.userId, userIds));
});

function newestGames(
  tx: Tx,
  userId: string,
  count: number,
): Promise<ScoredGame[]> {
  return tx
    .select({
      ...ROW_COLUMNS,
      result: sql<Result>`${games.result}`,
      lobby: games.lobby,
    })
    .from(games)
    .where(and(eq(games.userId, userId), COUNTS))
    .orderBy(...NEWEST_FIRST)
    .limit(count);
}
