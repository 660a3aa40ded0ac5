import {MatchDetail, MatchId, MatchPage, MatchPageQuery} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {sendJson} from '../../core/http';
import {matchDetail} from './detail';
import {pageOfGames} from './page';

/** The user's games as the app shows them, with the state of their import and reviews. */
export const historyFeature: Feature = {
  name: 'history',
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
      async ({caller, query: {limit, cursor}}, reply) =>
        sendJson(reply, await pageOfGames(ctx, caller.id, limit, cursor)),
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
  },
};
