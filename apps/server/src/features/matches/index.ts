import {HEROES} from '@gma/analysis';
import {
  HeroCatalog,
  MatchDetail,
  MatchId,
  MatchPage,
  MatchPageQuery,
} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {importStatus} from '../import/status';
import {matchDetail} from './detail';
import {forgetPlayer} from './forgetPlayer';
import {storeLobbies} from './lobbies';
import {pageOfGames} from './queries';

export const matchesFeature: Feature = {
  name: 'matches',
  hooks: [storeLobbies, forgetPlayer],
  routes(api, ctx) {
    api.get(
      '/matches',
      {
        schema: {
          summary: "The user's games, newest first",
          querystring: MatchPageQuery,
          response: {200: MatchPage},
        },
      },
      async ({caller, query}) => {
        const [page, status] = await Promise.all([
          pageOfGames(ctx.db, caller.id, query.limit, query.cursor),
          importStatus(ctx, caller.id),
        ]);
        return {...page, private: status.private};
      },
    );

    api.get(
      '/matches/:id',
      {
        schema: {
          summary: 'Scoreboard, items and skills of one game',
          params: z.object({id: z.coerce.number().pipe(MatchId)}),
          response: {200: MatchDetail},
        },
      },
      ({caller, params}) => matchDetail(ctx, caller.id, params.id),
    );

    api.get(
      '/heroes',
      {
        schema: {
          summary: 'Name and picture of every hero',
          response: {200: HeroCatalog},
        },
      },
      async () => ({heroes: [...HEROES]}),
    );
  },
};
