import {Goal, GoalList, type GoalChange, type GoalInput} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {queryClient, request, send} from '@core/api';

export const goalsQuery = queryOptions({
  queryKey: ['goals'],
  queryFn: async () => (await request(GoalList, 'GET', '/goals')).goals,
});

export const goalCalls = {
  create: (goal: GoalInput) => request(Goal, 'POST', '/goals', goal),
  change: (id: string, change: GoalChange) =>
    request(Goal, 'PATCH', `/goals/${id}`, change),
  tick: (id: string, matchId: number, passed: boolean) =>
    request(Goal, 'PUT', `/goals/${id}/games/${matchId}`, {passed}),
  remove: (id: string) => send('DELETE', `/goals/${id}`),
};

/** Runs one of `goalCalls`. It ends once the goals and the score show the change. */
export function useGoalChange(): UseMutationResult<
  unknown,
  Error,
  () => Promise<unknown>
> {
  return useMutation({
    mutationFn: call => call(),
    onSuccess: () =>
      queryClient.invalidateQueries({
        predicate: ({queryKey: [resource]}) =>
          resource === 'goals' || resource === 'coach',
      }),
  });
}
