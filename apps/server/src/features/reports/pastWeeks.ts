import {randomUUID} from 'node:crypto';
import {reviewWeek} from '@gma/analysis';
import {sayWeek} from '@gma/wording';
import {eq} from 'drizzle-orm';
import {coachingOf} from '../coach/view';
import {endOfWeek, mondayOf, weeksAfter} from '../coach/weeks';
import {importFinished} from '../import/hooks';
import {currentBenchmarks} from '../matches/benchmarks';
import {latestGames} from '../matches/coachGames';
import {spanOf} from './closeWeeks';
import {reports} from './tables';

const MOST_PAST_WEEKS = 8;

/** A new account gets reports on its latest weeks with games. They had no focus, so they have no grade, and nobody is notified. */
export const buildPastReports = importFinished.subscribe(
  async (ctx, tx, {user, stage}) => {
    if (stage !== 'first') {
      return;
    }
    const {id: userId, bracket, timeZone} = user;
    const [earliest = await coachingOf(ctx, tx, user)] = await tx
      .select({weekStart: reports.weekStart, weekFrom: reports.weekFrom})
      .from(reports)
      .where(eq(reports.userId, userId))
      .orderBy(reports.weekStart)
      .limit(1);
    const games = await latestGames(tx, userId);
    const record = {
      games,
      goals: [],
      bracket,
      benchmarks: currentBenchmarks(ctx).tables,
    };
    const mondays = new Set(
      games.map(({startedAt}) => mondayOf(new Date(startedAt), timeZone)),
    );
    const rows = [...mondays]
      .filter(weekStart => weekStart < earliest.weekStart)
      .slice(0, MOST_PAST_WEEKS)
      .map(weekStart => {
        const week = {
          weekStart,
          weekFrom: endOfWeek(weeksAfter(weekStart, -1), timeZone),
          // The time zone may have changed since the first coached week began.
          weekUntil:
            weeksAfter(weekStart, 1) === earliest.weekStart
              ? earliest.weekFrom
              : endOfWeek(weekStart, timeZone),
        };
        const content = sayWeek(reviewWeek(record, spanOf(week), null));
        return {
          ...week,
          id: randomUUID(),
          userId,
          isFromHistory: true,
          content,
        };
      });
    if (rows.length > 0) {
      await tx.insert(reports).values(rows).onConflictDoNothing();
    }
  },
);
