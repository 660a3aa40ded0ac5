import {MatchPage, MAX_MATCH_PAGE} from '@gma/contract';
import {infiniteQueryOptions} from '@tanstack/react-query';
import {request} from '@core/api';
import {MATCH_HISTORY_KEY, MATCH_LIST_KEY} from '@shared/queries/keys';

/** The newest games, as far back as the player has scrolled. */
export const matchListQuery = infiniteQueryOptions({
  queryKey: MATCH_LIST_KEY,
  queryFn: ({pageParam: cursor}) =>
    request(
      MatchPage,
      'GET',
      `/matches?limit=${MAX_MATCH_PAGE}${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
    ),
  initialPageParam: '',
  getNextPageParam: page => page.nextCursor,
});

/**
 * Every game, for a search or a filter. A refetch reads each page that a query holds, so these are
 * kept apart from the list, where a new game must not wait for them.
 */
export const matchHistoryQuery = infiniteQueryOptions({
  ...matchListQuery,
  queryKey: MATCH_HISTORY_KEY,
  staleTime: Infinity,
});
