import {HEROES} from '@gma/analysis';
import {HeroCatalog} from '@gma/contract';
import type {Feature} from '../../core/feature';
import {followBenchmarks} from './benchmarks';
import {forgetPlayer} from './forgetPlayer';

/** Stores and studies matches for the other features. */
export const matchesFeature: Feature = {
  name: 'matches',
  start: followBenchmarks,
  hooks: [forgetPlayer],
  routes(api) {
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
