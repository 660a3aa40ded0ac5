import type {Feature} from '../../core/feature';
import {dropFutureGames} from './futureGames';
import {refetchMatch, startRefetching} from './refetch';
import {restudyGames, startRestudying} from './restudy';

/** Brings what an older release stored up to date, in the background. With nothing outdated it costs a few index reads a minute. */
export const upgradeFeature: Feature = {
  name: 'upgrade',
  jobs: [restudyGames, refetchMatch],
  sweeps: [dropFutureGames, startRestudying, startRefetching],
};
