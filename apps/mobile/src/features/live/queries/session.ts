import {CurrentLiveSession, LiveSession, type LiveChoices} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {queryClient, request, send} from '@core/api';

export const liveSessionQuery = queryOptions({
  queryKey: ['live'],
  queryFn: () => request(CurrentLiveSession, 'GET', '/live'),
  staleTime: 0,
});

export function useNewCode(): UseMutationResult<LiveSession, Error, void> {
  return useMutation({
    mutationFn: () => request(LiveSession, 'POST', '/live/pair'),
    onSuccess: session =>
      queryClient.setQueryData(liveSessionQuery.queryKey, {session}),
  });
}

export function useUnpair(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => send('DELETE', '/live/pair'),
    onSuccess: () =>
      queryClient.setQueryData(liveSessionQuery.queryKey, {session: null}),
  });
}

export interface Choosing {
  choices: LiveChoices;
  choose(change: Partial<LiveChoices>): void;
  error: Error | null;
}

/** A tap shows at once, and the next builds on it, while the backend takes them in order. */
export function useChoosing(stored: LiveChoices): Choosing {
  const save = useMutation({
    scope: {id: 'liveChoices'},
    mutationFn: (next: LiveChoices) => send('PUT', '/live/choices', next),
  });
  const choices = save.isPending ? save.variables : stored;
  return {
    choices,
    choose: change => save.mutate({...choices, ...change}),
    error: save.error,
  };
}
