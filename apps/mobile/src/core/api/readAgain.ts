import type {QueryFilters, QueryKey} from '@tanstack/react-query';
import {queryClient} from '../query/queryClient';

/** The backend says that these have changed. */
export function readAgain(queryKey: QueryKey): void {
  void restart({queryKey});
}

/** New games, a new week or a new plan change nearly all that the app shows. `source` is the query that told of it. */
export function readEverythingAgain(source?: QueryKey): void {
  void restart({
    predicate: ({queryKey: [resource]}) =>
      resource !== 'heroes' && resource !== source?.[0],
  });
}

/** A query's very first read is not restarted by invalidation, and may have left before the change. */
async function restart(filters: QueryFilters): Promise<void> {
  const firstReads = queryClient
    .getQueryCache()
    .findAll({...filters, fetchStatus: 'fetching'})
    .filter(query => query.state.data === undefined);
  void queryClient.invalidateQueries(filters);
  for (const {promise, queryKey} of firstReads) {
    await Promise.allSettled([promise]);
    void queryClient.invalidateQueries({queryKey, exact: true});
  }
}
