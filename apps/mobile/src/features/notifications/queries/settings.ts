import {PushSettings, type PushPrefsChange} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import {queryClient, request} from '@core/api';
import {push, type PushPermission} from '@core/push';

export const pushSettingsQuery = queryOptions({
  queryKey: ['notifications', 'settings'],
  queryFn: () => request(PushSettings, 'GET', '/notifications/settings'),
});

/** The switch moves at once, and moves back if the backend cannot be told. */
export function usePrefsChange(): UseMutationResult<
  PushSettings,
  Error,
  PushPrefsChange
> {
  const {queryKey} = pushSettingsQuery;
  const show = (change: PushPrefsChange): unknown =>
    queryClient.setQueryData(queryKey, now => now && {...now, ...change});
  return useMutation({
    mutationFn: push.setPrefs,
    scope: {id: 'pushPrefs'},
    async onMutate(change) {
      await queryClient.cancelQueries({queryKey});
      show(change);
    },
    onError: (_error, change) => show(mapValues(change, isOn => !isOn)),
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
