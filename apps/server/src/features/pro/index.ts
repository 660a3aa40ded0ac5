import {ProKind, ProList} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {ApiError} from '../../core/http';
import {liveGamesCache, watchLiveGames} from './liveGames';
import {leaguesCache, playersCache, teamsCache} from './scene';

const CACHES = {
  league: leaguesCache,
  team: teamsCache,
  player: playersCache,
  liveGame: liveGamesCache,
};

/** The tabs' names serve as well as the kinds. */
const BY_TAB = new Map<unknown, ProKind>([
  ['leagues', 'league'],
  ['teams', 'team'],
  ['players', 'player'],
  ['live', 'liveGame'],
]);
const Kind = z.preprocess(name => BY_TAB.get(name) ?? name, ProKind);

export const proFeature: Feature = {
  name: 'pro',
  jobs: Object.values(CACHES).map(cache => cache.job),
  sweeps: Object.values(CACHES).map(cache => ctx => cache.keepFresh(ctx)),
  routes(api, ctx) {
    api.get(
      '/pro/:kind',
      {
        schema: {
          summary: 'Leagues, teams, players or live games, for subscribers',
          params: z.object({kind: Kind}),
          response: {200: ProList},
        },
      },
      async ({caller, params: {kind}}) => {
        if (caller.plan === 'free') {
          throw new ApiError(
            403,
            'plan_required',
            'The pro scene is part of Pro and Ultimate.',
          );
        }
        if (kind === 'liveGame') {
          return watchLiveGames(ctx);
        }
        const {data, ...status} = await CACHES[kind].read(ctx);
        return {...status, entities: data ?? []};
      },
    );
  },
};
