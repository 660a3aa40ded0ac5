import {statsOf, type ScoredGame} from '@gma/analysis';
import {Stats, StatsQuery} from '@gma/contract';
import {eq, sql} from 'drizzle-orm';
import {perServer} from '../../core/context';
import type {Feature} from '../../core/feature';
import {NEWEST_FIRST} from '../matches/queries';
import {studySettings} from '../matches/study';
import {games} from '../matches/tables';
import {
  followBenchmarks,
  learnFromMatches,
  startNightlyRefresh,
} from './benchmarks';

type WindowRow = Omit<ScoredGame, 'durationSec'> & {duration_sec: number};

/** The window as one value: decoding it costs far less than a hundred rows do. */
const windowQuery = perServer(({db}) => {
  const {hero, position, queue, durationSec, lobby, result} = games;
  const {kills, deaths, assists, gpm, imp} = games;
  const newest = db
    .select({
      hero,
      position,
      queue,
      durationSec,
      lobby,
      result,
      kills,
      deaths,
      assists,
      gpm,
      imp,
    })
    .from(games)
    .where(eq(games.userId, sql.placeholder('userId')))
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('window'))
    .as('newest');
  return db
    .select({rows: sql<WindowRow[] | null>`json_agg(newest)`})
    .from(newest)
    .prepare('stats_window');
});

export const statsFeature: Feature = {
  name: 'stats',
  start: followBenchmarks,
  jobs: [learnFromMatches],
  sweeps: [startNightlyRefresh],
  routes(api, ctx) {
    api.get(
      '/stats',
      {
        schema: {
          summary:
            'Figures over the last 25, 50 or 100 games, against the bracket',
          querystring: StatsQuery,
          response: {200: Stats},
        },
      },
      async ({caller, query: {window}}) => {
        const [found] = await windowQuery(ctx).execute({
          userId: caller.id,
          window,
        });
        const played = (found?.rows ?? []).map(row =>
          Object.assign(row, {durationSec: row.duration_sec}),
        );
        const {benchmarks} = studySettings(ctx);
        return {window, ...statsOf(played, caller.bracket, benchmarks)};
      },
    );
  },
};
