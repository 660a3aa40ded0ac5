import {
  ARCHON,
  buildsWithSkillOf,
  heroById,
  heroTablesPatches,
  kitMatchupsOf,
  kitOf,
  matchupsOf,
  patchAt,
} from '@gma/analysis';
import {FREE_META_HEROES, HeroInfo, Meta, MetaQuery} from '@gma/contract';
import {
  sayHeroBuild,
  sayHeroKit,
  sayHeroTablesSource,
  sayKitMatchup,
} from '@gma/wording';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {notFound} from '../../core/http';
import {heroCountsCache} from './heroCounts';
import {tierListOf} from './rates';

export {heroRates} from './rates';

export const metaFeature: Feature = {
  name: 'meta',
  jobs: [heroCountsCache.job],
  sweeps: [ctx => heroCountsCache.keepFresh(ctx)],
  routes(api, ctx) {
    api.get(
      '/meta',
      {
        schema: {
          summary:
            "A bracket's heroes by win rate; the top ten on the free plan",
          querystring: MetaQuery,
          response: {200: Meta},
        },
      },
      async ({caller, query}) => {
        const bracket = query.bracket ?? caller.bracket ?? ARCHON;
        const {data, ...status} = await heroCountsCache.read(ctx);
        const all = data ? tierListOf(data, bracket) : [];
        const heroes =
          caller.plan === 'free' ? all.slice(0, FREE_META_HEROES) : all;
        return {
          ...status,
          patch: data?.patch ?? patchAt(ctx.clock.now()).name,
          previousPatch: data?.previous?.patch ?? null,
          patchIsNew: data?.patchIsNew ?? false,
          bracket,
          heroes,
          lockedHeroes: all.length - heroes.length,
        };
      },
    );

    api.get(
      '/heroes/:id',
      {
        schema: {
          summary: 'Abilities and talents; builds and matchups for subscribers',
          params: z.object({id: z.coerce.number().int()}),
          response: {200: HeroInfo},
        },
      },
      async ({caller, params}) => {
        const hero = heroById(params.id);
        if (!hero) {
          throw notFound('hero');
        }
        const locked = caller.plan === 'free';
        const matchups = locked ? [] : matchupsOf(hero.id);
        const byKit = kitMatchupsOf(hero.id, matchups);
        return {
          heroId: hero.id,
          name: hero.name,
          imageUrl: hero.imageUrl,
          roles: [...hero.roles],
          ...sayHeroKit(kitOf(hero)),
          locked,
          builds: locked ? [] : buildsWithSkillOf(hero.id).map(sayHeroBuild),
          matchups,
          kitMatchups: {
            best: locked ? [] : byKit.best.map(sayKitMatchup),
            worst: locked ? [] : byKit.worst.map(sayKitMatchup),
          },
          source: sayHeroTablesSource(heroTablesPatches()),
        };
      },
    );
  },
};
