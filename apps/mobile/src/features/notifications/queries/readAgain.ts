import type {QueryFilters, QueryKey} from '@tanstack/react-query';
import {queryClient} from '@core/api';

/** The backend says that these have changed. */
export function readAgain(queryKey: QueryKey): void {
  void restart({queryKey});
}

/** New games or a new week change nearly all that the app shows. */
export function readEverythingAgain(): void {
  void restart({predicate: ({queryKey}) => queryKey[0] !== 'heroes'});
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
