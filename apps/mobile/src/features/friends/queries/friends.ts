import {Friend, FriendGame, FriendList, TeammateList} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryClient, request, send} from '@core/api';

// A muted friend's new game is announced by nothing, so each visit reads again.
export const friendsQuery = queryOptions({
  queryKey: ['friends', 'list'],
  queryFn: () => request(FriendList, 'GET', '/friends'),
  staleTime: 0,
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
      request(FriendGame, 'GET', `/friends/${playerId}/matches/${matchId}`),
  });
}

function useFriendsChange<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['friends']}),
  });
}

export function useFollow(): UseMutationResult<unknown, Error, string> {
  return useFriendsChange(playerId =>
    request(Friend, 'POST', '/friends', {playerId}),
  );
}

export function useUnfollow(): UseMutationResult<unknown, Error, string> {
  return useFriendsChange(playerId => send('DELETE', `/friends/${playerId}`));
}

export function useFriendNotify(
  playerId: string,
): UseMutationResult<unknown, Error, boolean> {
  return useFriendsChange(notify =>
    send('PATCH', `/friends/${playerId}`, {notify}),
  );
}
