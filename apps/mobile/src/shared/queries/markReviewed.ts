import type {MatchPage} from '@gma/contract';
import type {InfiniteData} from '@tanstack/react-query';
import {queryClient} from '@core/api';
import {MATCH_HISTORY_KEY, MATCH_LIST_KEY} from './keys';

/** Marks a game's row in the pages already read, since reading a long history again takes seconds. */
export function markReviewed(matchId: number): void {
  for (const queryKey of [MATCH_LIST_KEY, MATCH_HISTORY_KEY]) {
    const {data, dataUpdatedAt} =
      queryClient.getQueryState<InfiniteData<MatchPage>>(queryKey) ?? {};
    if (
      data?.pages.some(page =>
        page.matches.some(row => row.id === matchId && !row.reviewed),
      )
    ) {
      const pages = data.pages.map(page => ({
        ...page,
        matches: page.matches.map(row =>
          row.id === matchId ? {...row, reviewed: true} : row,
        ),
      }));
      queryClient.setQueryData(
        queryKey,
        {...data, pages},
        {updatedAt: dataUpdatedAt},
      );
    }
  }
}
