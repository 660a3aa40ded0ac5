import {PushSettings, type PushPrefsChange} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryClient, readAgain, request} from '@core/api';
import {push, type PushPermission} from '@core/push';
import {untilRead} from '@shared/queries/untilRead';

const settingsQuery = queryOptions({
  queryKey: ['notifications', 'settings'],
  queryFn: () => request(PushSettings, 'GET', '/notifications/settings'),
  refetchInterval: untilRead,
});

const mutationKey = ['notifications', 'settings'];

/** What the backend holds, with the changes that are on their way to it. */
export function usePushSettings(): UseQueryResult<PushSettings> {
  const changes = useMutationState({
    filters: {mutationKey, status: 'pending'},
    select: ({state}) => state.variables,
  });
  return useQuery({
    ...settingsQuery,
    select: (held): PushSettings => Object.assign({}, held, ...changes),
  });
}

export function usePrefsChange(): UseMutationResult<
  PushSettings,
  Error,
  PushPrefsChange
> {
  const {queryKey} = settingsQuery;
  return useMutation({
    mutationKey,
    mutationFn: push.setPrefs,
    scope: {id: 'pushPrefs'},
    async onSuccess(held) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, held);
    },
    // The change may have arrived, and only its reply been lost.
    onError: () => readAgain(queryKey),
  });
}

/** Read again whenever the app comes back, since it can be changed in the system's settings. */
const permissionQuery = queryOptions({
  queryKey: ['notifications', 'permission'],
  queryFn: push.checkPermission,
  staleTime: 0,
});

export function usePushPermission(): PushPermission | undefined {
  return useQuery(permissionQuery).data;
}

export function usePermissionRequest(): UseMutationResult<
  PushPermission,
  Error,
  void
> {
  return useMutation({
    mutationFn: push.requestPermission,
    onSuccess: answer =>
      queryClient.setQueryData(permissionQuery.queryKey, answer),
  });
}
