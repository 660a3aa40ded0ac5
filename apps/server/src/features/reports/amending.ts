import {at, reviewWeek} from '@gma/analysis';
import {sayWeek} from '@gma/wording';
import {and, eq, or} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import type {Job} from '../../core/jobs';
import {lockUsers} from '../auth/userLocks';
import {gamesAround} from '../matches/coachGames';
import {goalLivesOf} from '../goals/queries';
import {gamesImported, timelineArrived} from '../import/hooks';
import {currentBenchmarks} from '../matches/benchmarks';
import {gameRecorded} from '../matches/hooks';
import type {GameRow} from '../matches/tables';
import {spanOf} from './closeWeeks';
import {followGrade} from './changedGrade';
import {reportAmended} from './hooks';
import {coversSome, handsOverAfterSome, reports} from './tables';

/** Rewrites a report whose week gained a game or a replay. */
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
        {
          userId,
          from: report.weekFrom,
          until: new Date(report.focus?.until ?? report.weekUntil),
        },
      ]);
      const record = {
        games: at(games, 0),
        goals: (await goalLivesOf(tx, [userId]))(userId),
        bracket: user.bracket,
        benchmarks: currentBenchmarks(ctx).tables,
      };
      const content = sayWeek(reviewWeek(record, spanOf(report), report.focus));
      const nextFocus = await followGrade(
        ctx,
        tx,
        report,
        content,
        record.games,
      );
      await tx.update(reports).set({content, nextFocus}).where(isReport);
      await reportAmended.run(ctx, tx, {...report, content, nextFocus});
    }),
};

async function amendFor(
  ctx: Context,
  tx: Tx,
  userId: string,
  games: GameRow[],
): Promise<void> {
  const times = games.map(game => game.startedAt);
  const outdated = await tx
    .select({userId: reports.userId, reportId: reports.id})
    .from(reports)
    .where(
      and(
        eq(reports.userId, userId),
        or(coversSome(times), handsOverAfterSome(times)),
      ),
    );
  await ctx.jobs.enqueue(tx, amendReport, outdated);
}

export const amendForLateGames = gamesImported.subscribe(
  (ctx, tx, {user, games}) => amendFor(ctx, tx, user.id, games),
);

export const amendForLateRecording = gameRecorded.subscribe(
  (ctx, tx, {user, game}) => amendFor(ctx, tx, user.id, [game]),
);

export const amendForLateReplay = timelineArrived.subscribe(
  async (ctx, tx, {games}) => {
    for (const game of games) {
      await amendFor(ctx, tx, game.userId, [game]);
    }
  },
);
