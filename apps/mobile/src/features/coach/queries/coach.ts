import {Coach, GameFollowUp, type ReadyReview} from '@gma/contract';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {request} from '@core/api';

export const coachQuery = queryOptions({
  queryKey: ['coach'],
  queryFn: () => request(Coach, 'GET', '/coach'),
});

export function useFollowUp({
  matchId,
  habitKind,
}: ReadyReview): UseQueryResult<GameFollowUp> {
  return useQuery({
    queryKey: ['coach', 'game', matchId, habitKind],
    queryFn: () =>
      request(
        GameFollowUp,
        'GET',
        `/coach/games/${matchId}?habit=${habitKind}`,
      ),
  });
}
