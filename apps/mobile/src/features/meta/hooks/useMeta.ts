import {Meta} from '@gma/contract';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryClient, request} from '@core/api';
import {PENDING_POLL_MS} from '../components/DataNote';

const keyOf = (bracket: number | null | undefined): unknown[] => [
  'meta',
  'bracket',
  bracket,
];

/** A bracket's tier list, read again on each return to the tab. Null is the player's own bracket, and undefined one not yet known. */
export function useMeta(
  bracket: number | null | undefined,
): UseQueryResult<Meta> {
  const own = queryClient.getQueryState<Meta>(keyOf(null));
  return useQuery({
    queryKey: keyOf(bracket),
    queryFn: () =>
      request(Meta, 'GET', bracket ? `/meta?bracket=${bracket}` : '/meta'),
    // Chosen by name, the player's own bracket is the list that is already saved.
    initialData: own?.data?.bracket === bracket ? own?.data : undefined,
    initialDataUpdatedAt: own?.dataUpdatedAt,
    enabled: useIsFocused() && bracket !== undefined,
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.data?.source === 'pending' && PENDING_POLL_MS,
  });
}
