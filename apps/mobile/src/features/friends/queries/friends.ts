import {
  Friend,
  FriendGame,
  FriendList,
  parsePlayerId,
  TeammateList,
} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryClient, readAgain, request, send} from '@core/api';
import {inboxQuery} from '@shared/queries/inbox';
import {untilRead} from '@shared/queries/untilRead';
import {isGone} from '@shared/utils/isGone';

// Nothing announces a muted friend's new game, so each visit reads the list again.
export const friendsQuery = queryOptions({
  queryKey: ['friends', 'list'],
  queryFn: () => request(FriendList, 'GET', '/friends'),
  staleTime: 0,
  refetchInterval: untilRead,
});

export const teammatesQuery = queryOptions({
  queryKey: ['friends', 'teammates'],
  queryFn: () => request(TeammateList, 'GET', '/friends/teammates'),
});

export function useFriendGame(
  playerId: string,
  matchId: number,
): UseQueryResult<FriendGame> {
  return useQuery({
    queryKey: ['friends', 'game', playerId, matchId],
    queryFn: () =>
      request(
        FriendGame,
        'GET',
        `/friends/${playerId}/matches/${matchId}`,
      ).catch(error => {
        // The row or card that led here is outdated.
        if (isGone(error)) {
          readAgain(inboxQuery.queryKey);
          readAgain(friendsQuery.queryKey);
        }
        throw error;
      }),
    // The friend can have gone private since the last visit.
    staleTime: 0,
  });
}

function useFriendsChange<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn,
    // So that two quick taps on a switch arrive in their order.
    scope: {id: 'friends'},
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['friends']}),
    // The change may have arrived and its reply been lost, or the friend may have left.
    onError: () => readAgain(['friends']),
  });
}

/** Takes what the player typed or pasted, however long. */
export function useFollow(): UseMutationResult<unknown, Error, string> {
  return useFriendsChange(async typed =>
    request(Friend, 'POST', '/friends', {playerId: parsePlayerId(typed)}),
  );
}

/** A friend who is gone already counts as removed. */
export function useUnfollow(): UseMutationResult<unknown, Error, string> {
  return useFriendsChange(playerId =>
    send('DELETE', `/friends/${playerId}`).catch(error => {
      if (!isGone(error)) {
        throw error;
      }
    }),
  );
}

export function useFriendNotify(
  playerId: string,
): UseMutationResult<unknown, Error, boolean> {
  return useFriendsChange(notify =>
    send('PATCH', `/friends/${playerId}`, {notify}),
  );
}
