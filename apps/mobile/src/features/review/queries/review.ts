import {Review} from '@gma/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryClient, request} from '@core/api';
import {matchDetailKey} from '@features/matches/queries/matchDetail';
import {meQuery} from '@shared/queries/me';

const ANALYSIS_POLL_MS = 700;
const REPLAY_POLL_MS = 15_000;

const reviewKey = (reviewId: string): unknown[] => ['reviews', reviewId];

export function useReview(reviewId: string): UseQueryResult<Review> {
  return useQuery({
    queryKey: reviewKey(reviewId),
    queryFn: async () =>
      remember(await request(Review, 'GET', `/reviews/${reviewId}`)),
    refetchInterval: ({state: {data}}) => {
      if (data?.status !== 'pending') {
        return false;
      }
      return data.waitingForReplay ? REPLAY_POLL_MS : ANALYSIS_POLL_MS;
    },
  });
}

/** Asks for a match's review, or tries a failed one again. */
export function useReviewRequest(): UseMutationResult<Review, Error, number> {
  return useMutation({
    mutationFn: async matchId =>
      remember(await request(Review, 'POST', '/reviews', {matchId})),
  });
}

/** A change of status also changes the quota, and the match's button. */
function remember(review: Review): Review {
  const before = queryClient.getQueryData<Review>(reviewKey(review.id));
  queryClient.setQueryData(reviewKey(review.id), review);
  if (before?.status !== review.status) {
    void queryClient.invalidateQueries(meQuery);
    void queryClient.invalidateQueries({
      queryKey: matchDetailKey(review.matchId),
    });
  }
  return review;
}
