import {MatchPage, MAX_MATCH_PAGE} from '@gma/contract';
import {queryOptions} from '@tanstack/react-query';
import {queryClient, request} from '@core/api';
import type {MatchCache} from '@core/storage/keptQueries';
import {withNewest, withOlder} from '../services/matchCache';

function fetchPage(cursor?: string): Promise<MatchPage> {
  const from = cursor ? `&cursor=${encodeURIComponent(cursor)}` : '';
  return request(MatchPage, 'GET', `/matches?limit=${MAX_MATCH_PAGE}${from}`);
}

/** A refetch reads only the first page, however many are held. */
export const matchListQuery = queryOptions({
  queryKey: ['matches', 'list'],
  queryFn: async ({client, queryKey}) => {
    const page = await fetchPage();
    return withNewest(client.getQueryData<MatchCache>(queryKey), page);
  },
  structuralSharing: false,
});

/** A scroll and a search can ask for one page at once, so it is read as a query, which they share. */
export async function loadOlderMatches(cursor: string): Promise<void> {
  const isNext = (cache?: MatchCache): cache is MatchCache =>
    cache?.cursor === cursor && !cache.complete;
  if (!isNext(queryClient.getQueryData(matchListQuery.queryKey))) {
    return;
  }
  const page = await queryClient.fetchQuery({
    queryKey: ['matches', 'page', cursor],
    queryFn: () => fetchPage(cursor),
    staleTime: 0,
    gcTime: 0,
  });
  queryClient.setQueryData(matchListQuery.queryKey, cache =>
    isNext(cache) ? withOlder(cache, page) : undefined,
  );
}
