import {ProKind, ProList} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {ApiError} from '../../core/http';
import {liveFeed, watchLiveGames} from './liveGames';
import {leagueFeed, playerFeed, teamFeed} from './scene';

const FEEDS = {
  league: leagueFeed,
  team: teamFeed,
  player: playerFeed,
  liveGame: liveFeed,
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
  jobs: Object.values(FEEDS).map(feed => feed.job),
  sweeps: Object.values(FEEDS).map(feed => ctx => feed.keepFresh(ctx)),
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
        const {data, ...status} = await FEEDS[kind].read(ctx);
        return {...status, entities: data ?? []};
      },
    );
  },
};
