import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {send, readAgain} from '@core/api';
import {inboxQuery} from '@shared/queries/inbox';

/** Marks the given notifications as read, or all of them. */
export function useMarkRead(): UseMutationResult<
  unknown,
  Error,
  string[] | undefined
> {
  return useMutation({
    mutationFn: ids => send('POST', '/notifications/read', {ids}),
    onSuccess: () => readAgain(inboxQuery.queryKey),
  });
}
