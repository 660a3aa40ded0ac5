import type {ListedMatch} from '@gma/contract';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useOffline} from '@core/connectivity';
import type {matchListQuery} from '../queries/matchList';

export interface MatchPages {
  matches: ListedMatch[];
  pageCount: number;
  /** The oldest game has been read. */
  complete: boolean;
  error: Error | null;
  retry: () => void;
}

/** Reads one page after another, until it holds `wantedPages` or there are no more. */
export function useMatchPages(
  query: typeof matchListQuery,
  wantedPages: number,
): MatchPages {
  const {
    data,
    error,
    hasNextPage,
    isFetching,
    fetchNextPage,
    isFetchNextPageError,
    refetch,
  } = useInfiniteQuery({...query, enabled: wantedPages > 0});
  const isOffline = useOffline();
  const pageCount = data?.pages.length ?? 0;
  const canReadOn = hasNextPage && !isFetching && !error && !isOffline;
  useEffect(() => {
    if (canReadOn && pageCount < wantedPages) {
      void fetchNextPage();
    }
  }, [canReadOn, pageCount, wantedPages, fetchNextPage]);

  return {
    matches: useMemo(
      () => data?.pages.flatMap(page => page.matches) ?? [],
      [data],
    ),
    pageCount,
    complete: pageCount > 0 && !hasNextPage,
    error: isFetching ? null : error,
    retry: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
