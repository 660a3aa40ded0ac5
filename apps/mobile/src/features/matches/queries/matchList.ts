import {MatchPage, MAX_MATCH_PAGE} from '@gma/contract';
import {queryOptions} from '@tanstack/react-query';
import {queryClient, request} from '@core/api';
import {withNewest, withOlder, type MatchCache} from '../services/matchCache';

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

export async function loadOlderMatches(cursor: string): Promise<void> {
  const page = await fetchPage(cursor);
  queryClient.setQueryData(matchListQuery.queryKey, cache =>
    cache?.cursor === cursor ? withOlder(cache, page) : undefined,
  );
}
