import {Stats, StatsQuery} from '@gma/contract';
import type {Feature} from '../../core/feature';
import {sendJson} from '../../core/http';
import {
  planFirstRefresh,
  learnFromMatches,
  startNightlyRefresh,
} from './benchmarks';
import {dropOutdatedStats, readStats} from './view';

export const statsFeature: Feature = {
  name: 'stats',
  start: planFirstRefresh,
  jobs: [learnFromMatches],
  sweeps: [startNightlyRefresh],
  hooks: dropOutdatedStats,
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
      async ({caller, query}, reply) =>
        sendJson(reply, await readStats(ctx, caller, query.window)),
    );
  },
};
