import {Review} from '@gma/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryClient, request} from '@core/api';
import {useSocketConnected} from '@features/notifications/services/socketStatus';
import {matchDetailKey, REVIEW_REQUEST, reviewKey} from '@shared/queries/keys';
import {markReviewed} from '@shared/queries/markReviewed';
import {meQuery} from '@shared/queries/me';

const ANALYSIS_POLL_MS = 700;
const REPLAY_POLL_MS = 15_000;

/** The socket says when a pending review is done. Only without it is there any polling. */
export function useReview(reviewId: string): UseQueryResult<Review> {
  const isConnected = useSocketConnected();
  return useQuery({
    queryKey: reviewKey(reviewId),
    queryFn: async () =>
      noteStatus(await request(Review, 'GET', `/reviews/${reviewId}`)),
    refetchInterval: ({state: {data}}) => {
      if (isConnected || data?.status !== 'pending') {
        return false;
      }
      return data.waitingForReplay ? REPLAY_POLL_MS : ANALYSIS_POLL_MS;
    },
  });
}

/** Asks for a match's review, or tries a failed one again. */
export function useReviewRequest(): UseMutationResult<Review, Error, number> {
  return useMutation({
    ...REVIEW_REQUEST,
    mutationFn: async matchId =>
      noteStatus(await request(Review, 'POST', '/reviews', {matchId})),
    onSuccess(review) {
      const queryKey = reviewKey(review.id);
      queryClient.setQueryData(queryKey, review);
      // The socket's word that it is done can overtake this reply.
      if (review.status === 'pending') {
        void queryClient.invalidateQueries({queryKey});
      }
    },
  });
}

/** A change of status also changes the quota, and the match's button. */
function noteStatus(review: Review): Review {
  const before = queryClient.getQueryData<Review>(reviewKey(review.id));
  if (before?.status !== review.status) {
    void queryClient.invalidateQueries(meQuery);
    void queryClient.invalidateQueries({
      queryKey: matchDetailKey(review.matchId),
    });
  }
  if (review.status === 'ready' && before?.status !== 'ready') {
    markReviewed(review.matchId);
  }
  return review;
}
