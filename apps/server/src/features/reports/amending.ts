import {at, reviewWeek} from '@gma/analysis';
import {sayWeek} from '@gma/wording';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import type {Job} from '../../core/jobs';
import {lockUsers} from '../auth/userLocks';
import {gamesAround} from '../matches/coachGames';
import {goalLivesOf} from '../goals/queries';
import {gamesImported, timelineArrived} from '../import/hooks';
import {currentBenchmarks} from '../matches/benchmarks';
import type {GameRow} from '../matches/tables';
import {spanOf} from './closeWeeks';
import {reportAmended} from './hooks';
import {coversSome, reports} from './tables';

/** Rewrites a report whose week gained a game or a replay. The focus that followed from it stands. */
export const amendReport: Job<{userId: string; reportId: string}> = {
  name: 'reports.amend',
  concurrency: 2,
  key: ({reportId}) => reportId,
  run: (ctx, {userId, reportId}) =>
    ctx.db.transaction(async tx => {
      const [user] = await lockUsers(tx, [userId]);
      const isReport = eq(reports.id, reportId);
      const [report] = await tx.select().from(reports).where(isReport);
      if (!user || !report) {
        return;
      }
      const games = await gamesAround(tx, [
        {userId, from: report.weekFrom, until: report.weekUntil},
      ]);
      const record = {
        games: at(games, 0),
        goals: (await goalLivesOf(tx, [userId]))(userId),
        bracket: user.bracket,
        benchmarks: currentBenchmarks(ctx).tables,
      };
      const content = sayWeek(reviewWeek(record, spanOf(report), report.focus));
      await tx.update(reports).set({content}).where(isReport);
      await reportAmended.run(ctx, tx, {...report, content});
    }),
};

async function amendFor(
  ctx: Context,
  tx: Tx,
  userId: string,
  games: GameRow[],
): Promise<void> {
  const outdated = await tx
    .select({userId: reports.userId, reportId: reports.id})
    .from(reports)
    .where(
      and(
        eq(reports.userId, userId),
        coversSome(games.map(game => game.startedAt)),
      ),
    );
  await ctx.jobs.enqueue(tx, amendReport, outdated);
}

export const amendForLateGames = gamesImported.subscribe(
  (ctx, tx, {user, games}) => amendFor(ctx, tx, user.id, games),
);

export const amendForLateReplay = timelineArrived.subscribe(
  async (ctx, tx, {games}) => {
    for (const game of games) {
      await amendFor(ctx, tx, game.userId, [game]);
    }
  },
);
